import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmSheet } from '../../ui/ConfirmSheet';

interface DiscardGuard {
  /** The question, for the screen to render. */
  sheet: ReactElement;
  /** Goes back without the question, after a save. */
  leaveScreen(): void;
}

/** Asks before any navigation removes a screen that has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isSavedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isSavedRef.current) {
      navigation.dispatch(data.action);
    } else {
      Keyboard.dismiss();
      setBlockedAction(data.action);
    }
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    sheet: (
      <ConfirmSheet
        isOpen={blockedAction !== null}
        title="Discard your changes?"
        message="They haven’t been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardChanges}
        onClose={() => setBlockedAction(null)}
      />
    ),
    leaveScreen() {
      isSavedRef.current = true;
      navigation.goBack();
    },
  };
}
