import {
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Asks before a screen with unsaved changes is left. Spread `dialog` on a Dialog, and `leave` once saved. */
export function useLeaveGuard(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const isReleased = useRef(false);
  const [heldExit, holdExit] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data: { action } }) =>
    isReleased.current ? navigation.dispatch(action) : holdExit(action),
  );

  return {
    leave(exit: () => void) {
      // A slow save can outlast its screen, and `exit` would then close or replace another.
      if (navigation.isFocused()) {
        isReleased.current = true;
        exit();
      }
    },
    dialog: {
      visible: heldExit !== undefined,
      title: 'Leave without saving?',
      confirmLabel: 'Discard changes',
      cancelLabel: 'Keep editing',
      destructive: true,
      onConfirm: () => heldExit && navigation.dispatch(heldExit),
      onClose: () => holdExit(undefined),
    },
  };
}
