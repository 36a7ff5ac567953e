import type { CompositeScreenProps } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type RootRoutes = {
  Tabs: undefined;
  /** Without a `watchId` the form adds a watch. */
  WatchForm: { watchId: string } | undefined;
  WatchDetail: { watchId: string };
  ArchivedWatches: undefined;
  Capture: { watchId: string };
  MeasureAll: undefined;
  SetWatch: undefined;
  Settings: undefined;
  Thresholds: undefined;
  Import: undefined;
};

export type TabRoutes = {
  Watches: undefined;
  Clock: undefined;
  Compare: undefined;
};

/** The stack inside the WatchDetail modal. */
export type WatchRoutes = {
  /** Without a `runId` it shows the current run. */
  RunDetail: { watchId: string; runId?: string };
  RunList: { watchId: string; selectedRunId?: string };
  RunForm: { watchId: string; runId: string };
  MeasurementEdit: { watchId: string; measurementId: string };
  Insights: { watchId: string };
};

export type RootScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<
  RootRoutes,
  Name
>;

export type WatchScreenProps<Name extends keyof WatchRoutes> = CompositeScreenProps<
  NativeStackScreenProps<WatchRoutes, Name>,
  RootScreenProps<'WatchDetail'>
>;

/** The type arguments for `useNavigation`. */
export type RootNavigation = RootScreenProps<keyof RootRoutes>['navigation'];
export type WatchNavigation = WatchScreenProps<keyof WatchRoutes>['navigation'];
