import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { DoublePressGuard } from './DoublePressGuard';

interface ScreenProps {
  children: ReactNode;
  /** Covers `children`. */
  sheet?: ReactNode;
  /** Covers `children` and `sheet`. */
  dialog?: ReactNode;
}

/** The root of every stack screen. It hides whatever is covered from screen readers. */
export function Screen({ children, sheet, dialog }: ScreenProps): ReactNode {
  const styles = useStyles();
  return (
    // An iOS modal has other insets than the window, so each screen measures its own.
    <SafeAreaProvider style={styles.screen}>
      <View aria-hidden={Boolean(dialog)} collapsable={false} style={styles.layer}>
        <SafeAreaView style={styles.layer}>
          <View aria-hidden={Boolean(sheet)} collapsable={false} style={styles.layer}>
            {children}
          </View>
        </SafeAreaView>
        {sheet}
      </View>
      {dialog}
      <DoublePressGuard key={`${Boolean(sheet)} ${Boolean(dialog)}`} />
    </SafeAreaProvider>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  screen: { backgroundColor: colors.background },
  layer: { flex: 1 },
}));
