import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { useExitBlocker } from './useExitBlocker';

interface DiscardGuard {
  /** The question, for the screen to render. */
  sheet: ReactElement;
  /** Goes back without the question, after a save. */
  leaveScreen(): void;
}

/** Asks before any navigation removes a screen that has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const blocker = useExitBlocker(hasChanges);
  return {
    sheet: (
      <ConfirmSheet
        isOpen={blocker.isBlocked}
        title="Discard your changes?"
        message="They haven’t been saved yet."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={blocker.resumeExit}
        onClose={blocker.cancelExit}
      />
    ),
    leaveScreen() {
      blocker.allowExit();
      navigation.goBack();
    },
  };
}
