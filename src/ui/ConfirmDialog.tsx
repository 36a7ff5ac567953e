import type { ReactNode } from 'react';

import type { ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { SaveError } from './SaveError';
import type { DatabaseMutation } from '../queries/useDatabaseMutation';

interface ConfirmDialogProps {
  title: string;
  message: string;
  action: ButtonProps;
  /** The write that `action` starts. */
  mutation: Pick<DatabaseMutation, 'status' | 'reset'>;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before a database write, and reports its failure until it is cancelled. */
export function ConfirmDialog({
  action,
  mutation,
  onCancel,
  children,
  ...texts
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog
      actions={[{ ...action, isDisabled: mutation.status === 'pending' }]}
      onCancel={() => {
        // A write in progress cannot be cancelled.
        if (mutation.status !== 'pending') {
          mutation.reset();
          onCancel();
        }
      }}
      {...texts}
    >
      {children}
      {mutation.status === 'error' && <SaveError />}
    </Dialog>
  );
}
