import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { FatalErrorScreen } from './FatalErrorScreen';

export function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <FatalErrorScreen
      title="Something went wrong"
      message="Everything that you saved is still there."
      details={String(error)}
      onRetry={resetErrorBoundary}
    />
  );
}
