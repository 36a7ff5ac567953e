import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHookAsync } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { advanceTimersWithUdp } from './advanceTimersWithUdp';
import { createNtpServices } from './createNtpServices';
import { createTestClock } from './createTestClock';
import { createSeededDatabase } from './createTestDatabase';
import { createSettings } from './factories';
import { startNtpResponder } from './startNtpResponder';
import { createQueryClient } from '../../src/queries/createQueryClient';
import type { Services } from '../../src/services/Services';
import { ServicesContext } from '../../src/services/ServicesContext';
import { ReferenceTimeProvider } from '../../src/time/ReferenceTimeProvider';

/** Advances fake timers inside `act`. The test clock does not move. */
export function advanceTimers(durationMs: number) {
  return act(() => advanceTimersWithUdp(durationMs));
}

/** Lets a burst with one server run to its end, whether or not the server answers. */
export function finishBurst() {
  return advanceTimers(7500);
}

/**
 * Returns a device for tests of the reference time hooks, which need fake timers. Its wall clock is
 * 3 s slow, and its clocks, database and NTP server outlive each launch of the app.
 */
export async function createTestDevice({ autoSync = true, hasBootId = true } = {}) {
  const clock = createTestClock({ wallClockErrorMs: -3000, hasBootId });
  const responder = await startNtpResponder(clock);
  const database = await createSeededDatabase([], createSettings({ autoSync }));
  const listeners = new Set<() => void>();
  let isForeground = true;
  const lifecycle = {
    isForeground: () => isForeground,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  const services = { ...createNtpServices(clock, [responder]), database, lifecycle };

  return {
    clock,
    responder,
    database,

    /** Renders `useHook` under a new ReferenceTimeProvider and an empty query cache. */
    launchApp<Result, Props>(useHook: (props: Props) => Result, initialProps?: Props) {
      const queryClient = createQueryClient();
      const wrapper = ({ children }: PropsWithChildren) => (
        <ServicesContext value={services as Partial<Services> as Services}>
          <QueryClientProvider client={queryClient}>
            <ReferenceTimeProvider>{children}</ReferenceTimeProvider>
          </QueryClientProvider>
        </ServicesContext>
      );
      return renderHookAsync(useHook, { wrapper, initialProps });
    },

    setForeground(value: boolean) {
      isForeground = value;
      act(() => listeners.forEach(listener => listener()));
    },
  };
}
