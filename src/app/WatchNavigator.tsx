import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { InsightsScreen } from '../features/insights/InsightsScreen';
import { RunDetailScreen } from '../features/watches/detail/RunDetailScreen';
import { RunFormScreen } from '../features/watches/detail/RunFormScreen';
import { RunListScreen } from '../features/watches/detail/RunListScreen';
import { MeasurementEditScreen } from '../features/watches/measurement/MeasurementEditScreen';
import type { RootScreenProps, WatchRoutes } from '../ui/routes';

const Stack = createNativeStackNavigator<WatchRoutes>();

/** The screens of one watch, inside the WatchDetail modal. */
export function WatchNavigator({ route: { params } }: RootScreenProps<'WatchDetail'>): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="RunDetail" component={RunDetailScreen} initialParams={params} />
      <Stack.Screen name="RunList" component={RunListScreen} />
      <Stack.Screen name="RunForm" component={RunFormScreen} />
      <Stack.Screen name="MeasurementEdit" component={MeasurementEditScreen} />
      <Stack.Screen name="Insights" component={InsightsScreen} />
    </Stack.Navigator>
  );
}
