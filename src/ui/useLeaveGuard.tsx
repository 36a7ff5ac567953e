import {
  CommonActions,
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useRef, useState } from 'react';

import { Dialog } from './Dialog';

interface LeaveGuard {
  /** The question, for a Screen's `dialog` prop. Null unless the user is trying to leave. */
  dialog: ReactNode;
  /** Goes back, or dispatches `action`, without the question. Call it once the input is saved. */
  leaveScreen: (action?: NavigationAction) => void;
}

/** Asks before a button, Android's back button or iOS's dismiss gesture drops unsaved input. */
export function useLeaveGuard(
  hasUnsavedInput: boolean,
  title = 'Discard your changes?',
): LeaveGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeavingAllowed = useRef(false);

  // React Navigation does not prevent the same action twice.
  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    dialog: pendingAction && (
      <Dialog
        title={title}
        message="What you entered has not been saved."
        actions={[
          {
            title: 'Discard',
            variant: 'destructive',
            onPress: () => navigation.dispatch(pendingAction),
          },
        ]}
        cancelTitle="Keep editing"
        onCancel={() => setPendingAction(null)}
      />
    ),
    leaveScreen: (action = CommonActions.goBack()) => {
      isLeavingAllowed.current = true;
      navigation.dispatch(action);
    },
  };
}
