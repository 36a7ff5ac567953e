import { QueryClientProvider } from '@tanstack/react-query';
import { renderHookAsync } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { createTestClock } from './createTestClock';
import { createTestPhone } from './createTestPhone';
import { createQueryClient } from '../../src/queries/createQueryClient';
import { ServicesContext } from '../../src/services/ServicesContext';
import { ReferenceTimeProvider } from '../../src/time/ReferenceTimeProvider';

/** Returns a test phone, with a wall clock that is 3 s slow, that runs one hook instead of App. */
export async function createHookTestPhone({ autoSync = true, hasBootId = true } = {}) {
  const clock = createTestClock({ wallClockErrorMs: -3000, hasBootId });
  const phone = await createTestPhone({ clock, settings: { autoSync } });

  return {
    ...phone,

    /** Renders `useHook` under a new ReferenceTimeProvider and an empty query cache. */
    launchApp<Result, Props>(useHook: (props: Props) => Result, initialProps?: Props) {
      const queryClient = createQueryClient();
      const wrapper = ({ children }: PropsWithChildren) => (
        <ServicesContext value={phone.services}>
          <QueryClientProvider client={queryClient}>
            <ReferenceTimeProvider>{children}</ReferenceTimeProvider>
          </QueryClientProvider>
        </ServicesContext>
      );
      return renderHookAsync(useHook, { wrapper, initialProps });
    },
  };
}
