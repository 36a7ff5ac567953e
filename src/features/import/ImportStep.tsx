import type { ReactNode } from 'react';

import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';

interface ImportStepProps {
  children: ReactNode;
  dialog?: ReactNode;
}

/** The screen and header around each step of an import. */
export function ImportStep({ children, dialog }: ImportStepProps): ReactNode {
  return (
    <Screen dialog={dialog}>
      <ScreenHeader title="Import data" backTitle="Close" />
      {children}
    </Screen>
  );
}
