import type { ReactNode } from 'react';

import { FatalErrorScreen } from './FatalErrorScreen';
import { useDatabaseStartup } from '../queries/useDatabaseStartup';

/** Renders `children` once the database is ready. Until then the native window's background shows. */
export function DatabaseLoader({ children }: { children: ReactNode }): ReactNode {
  const { data: result, error, refetch } = useDatabaseStartup();
  if (error !== null) {
    return (
      <FatalErrorScreen
        title="Couldn't open your data"
        message="It has been left exactly as it is. Check that your phone has free storage and try again. If the data is damaged, reinstall the app and import your last export."
        details={error.message}
        onRetry={() => void refetch()}
      />
    );
  }
  if (result?.status === 'newerVersion') {
    return (
      <FatalErrorScreen
        title="Update Watch Accuracy"
        message="Your data was saved by a newer version of the app. It has been left exactly as it is, and opens once you update."
      />
    );
  }
  return result && children;
}
