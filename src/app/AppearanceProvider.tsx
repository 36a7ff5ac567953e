import { ThemeProvider } from '@rneui/themed';
import { type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { Platform, StatusBar } from 'react-native';

import type { Appearance } from '../domain/types';
import { useServices } from '../services/ServicesContext';
import { THEMES } from '../ui/theme';

interface AppearanceProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

/** Applies `appearance` to the theme, the status bar and the system's own views. */
export function AppearanceProvider({ appearance, children }: AppearanceProviderProps): ReactNode {
  const { colorScheme } = useServices();
  const systemScheme = useSyncExternalStore(colorScheme.subscribe, colorScheme.getColorScheme);
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => {
    colorScheme.setAppearance(appearance);
  }, [colorScheme, appearance]);

  return (
    <ThemeProvider theme={THEMES[scheme]}>
      {/* iOS styles its status bar itself, which must be light above a sheet in either theme. */}
      {Platform.OS === 'android' && (
        <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      )}
      {children}
    </ThemeProvider>
  );
}
