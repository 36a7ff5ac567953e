import type { MutationStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { SaveError } from './SaveError';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

interface FormScreenProps {
  title: string;
  onSave: () => Promise<unknown>;
  saveStatus: MutationStatus;
  dialog: ReactNode;
  children: ReactNode;
}

/** Save and its failure message are at the top, where the keyboard cannot cover them. */
export function FormScreen({
  title,
  onSave,
  saveStatus,
  dialog,
  children,
}: FormScreenProps): ReactNode {
  return (
    <Screen dialog={dialog}>
      <ScreenHeader
        title={title}
        backTitle="Cancel"
        action={{
          title: 'Save',
          onPress: () => void onSave(),
          isDisabled: saveStatus === 'pending',
        }}
      />
      {saveStatus === 'error' && <SaveError />}
      <ScrollContent>{children}</ScrollContent>
    </Screen>
  );
}
