import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs';
import { makeStyles } from '@rneui/themed';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ClockScreen } from '../features/clock/ClockScreen';
import { CompareScreen } from '../features/compare/CompareScreen';
import { WatchesScreen } from '../features/watches/WatchesScreen';
import { IconButton } from '../ui/IconButton';
import type { RootScreenProps, TabRoutes } from '../ui/routes';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, SPACING } from '../ui/theme';

const Tabs = createMaterialTopTabNavigator<TabRoutes>();

export function TabNavigator({ navigation }: RootScreenProps<'Tabs'>): ReactNode {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  return (
    <Screen>
      <View style={styles.header}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Watch Accuracy
        </Text>
        <IconButton
          Icon={SettingsIcon}
          accessibilityLabel="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <Tabs.Navigator
        initialLayout={{ width }}
        screenOptions={{ lazy: true, tabBarStyle: styles.tabBar, tabBarLabel: renderTabLabel }}
      >
        <Tabs.Screen name="Watches" component={WatchesScreen} />
        <Tabs.Screen name="Clock" component={ClockScreen} />
        <Tabs.Screen name="Compare" component={CompareScreen} />
      </Tabs.Navigator>
    </Screen>
  );
}

function renderTabLabel({ focused, children }: { focused: boolean; children: string }): ReactNode {
  return (
    <Text
      variant="label"
      color={focused ? 'text' : 'textMuted'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
    >
      {children}
    </Text>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 52,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  tabBar: {
    elevation: 0,
    boxShadow: 'none',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
