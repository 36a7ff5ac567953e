import type { ReactNode } from 'react';

import { ErrorBanner } from './ErrorBanner';

/** Reports a failed database write. */
export function SaveError(): ReactNode {
  return (
    <ErrorBanner>
      Couldn't save – nothing was changed. Check that your phone has free storage, then try again.
    </ErrorBanner>
  );
}
