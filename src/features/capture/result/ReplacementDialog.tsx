import type { ReactNode } from 'react';

import { Dialog } from '../../../ui/Dialog';

interface ReplacementDialogProps {
  onAnswer: (shouldReplacePrevious: boolean) => void;
  onCancel: () => void;
}

export function ReplacementDialog({ onAnswer, onCancel }: ReplacementDialogProps): ReactNode {
  return (
    <Dialog
      title="Replace previous?"
      message="You have only just measured this watch. Replace that measurement if it was a mistake."
      actions={[
        { title: 'Replace', onPress: () => onAnswer(true) },
        { title: 'Keep both', variant: 'secondary', onPress: () => onAnswer(false) },
      ]}
      onCancel={onCancel}
    />
  );
}
