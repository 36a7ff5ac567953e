import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { TabNavigator } from './TabNavigator';
import { WatchNavigator } from './WatchNavigator';
import { MeasureAllScreen } from '../features/capture/batch/MeasureAllScreen';
import { CaptureScreen } from '../features/capture/CaptureScreen';
import { SetWatchScreen } from '../features/clock/SetWatchScreen';
import { ImportScreen } from '../features/import/ImportScreen';
import { SettingsScreen } from '../features/settings/SettingsScreen';
import { ThresholdsScreen } from '../features/settings/ThresholdsScreen';
import { ArchivedWatchesScreen } from '../features/watches/ArchivedWatchesScreen';
import { WatchFormScreen } from '../features/watches/form/WatchFormScreen';
import type { RootRoutes } from '../ui/routes';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Group screenOptions={{ presentation: 'modal' }}>
        <Stack.Screen name="WatchForm" component={WatchFormScreen} />
        <Stack.Screen name="WatchDetail" component={WatchNavigator} />
        <Stack.Screen name="ArchivedWatches" component={ArchivedWatchesScreen} />
        <Stack.Screen name="SetWatch" component={SetWatchScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Thresholds" component={ThresholdsScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={{ presentation: 'fullScreenModal' }}>
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="MeasureAll" component={MeasureAllScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
