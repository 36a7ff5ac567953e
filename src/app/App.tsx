import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './AppearanceProvider';
import { CrashScreen } from './CrashScreen';
import { DatabaseLoader } from './DatabaseLoader';
import { Navigation } from './Navigation';
import { ReminderScheduler } from '../features/settings/ReminderScheduler';
import { createQueryClient } from '../queries/createQueryClient';
import { useSettings } from '../queries/useSettings';
import type { Services } from '../services/Services';
import { ServicesContext } from '../services/ServicesContext';
import { ReferenceTimeProvider } from '../time/ReferenceTimeProvider';
import { DateFormatterProvider } from '../ui/DateFormatterContext';

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <QueryClientProvider client={queryClient}>
              <ErrorBoundary FallbackComponent={CrashScreen}>
                <DatabaseLoader>
                  <LoadedApp />
                </DatabaseLoader>
              </ErrorBoundary>
            </QueryClientProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Everything that needs the stored settings. */
function LoadedApp(): ReactNode {
  return (
    <AppearanceProvider appearance={useSettings().appearance}>
      <ReferenceTimeProvider>
        <DateFormatterProvider>
          <ReminderScheduler />
          <Navigation />
        </DateFormatterProvider>
      </ReferenceTimeProvider>
    </AppearanceProvider>
  );
}
