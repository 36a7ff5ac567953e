import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { type ReactNode, useMemo } from 'react';

import { RootNavigator } from './RootNavigator';
import { useServices } from '../services/ServicesContext';
import type { RootRoutes, TabRoutes } from '../ui/routes';

/** The screens that the user watches for a long time without touching. */
const KEEP_AWAKE_ROUTE_NAMES: readonly (keyof RootRoutes | keyof TabRoutes)[] = [
  'Clock',
  'SetWatch',
  'Capture',
  'MeasureAll',
];

export function Navigation(): ReactNode {
  const { keepAwake } = useServices();
  const navigationRef = useNavigationContainerRef<RootRoutes & TabRoutes>();
  const navigationTheme = useNavigationTheme();

  function updateKeepAwake(): void {
    const routeName = navigationRef.getCurrentRoute()?.name;
    keepAwake.setEnabled(KEEP_AWAKE_ROUTE_NAMES.some(name => name === routeName));
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      onStateChange={updateKeepAwake}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { colors, mode } = useTheme().theme;
  return useMemo(
    () => ({
      dark: mode === 'dark',
      fonts: DefaultTheme.fonts,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.error,
      },
    }),
    [colors, mode],
  );
}
