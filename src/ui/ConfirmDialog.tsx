import type { MutationStatus } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { ButtonProps } from './Button';
import { Dialog } from './Dialog';
import { SaveError } from './SaveError';

interface ConfirmDialogProps {
  title: string;
  message: string;
  action: ButtonProps;
  /** The status of the write that `action` starts. */
  saveStatus: MutationStatus;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before a database write, and reports its failure. */
export function ConfirmDialog({
  action,
  saveStatus,
  children,
  ...props
}: ConfirmDialogProps): ReactNode {
  return (
    <Dialog actions={[{ ...action, isDisabled: saveStatus === 'pending' }]} {...props}>
      {children}
      {saveStatus === 'error' && <SaveError />}
    </Dialog>
  );
}
