import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { getDraftValue } from '../menus/menuDraft';
import { useExitBlocker } from '../navigation/useExitBlocker';
import { useParentClient } from '../ParentClientContext';

interface Options {
  draftId: string;
  hasUnsavedChanges: boolean;
  onSave(onSaved: () => void): void;
}

interface ExitGuard {
  /** Lets the next navigation through without a question. */
  allowExit(): void;
  confirmationSheet: ReactElement;
}

/** Asks to save or discard before Close, Android's Back or the swipe gesture leaves the builder. */
export function useExitGuard({ draftId, hasUnsavedChanges, onSave }: Options): ExitGuard {
  const { store } = useParentClient();
  const { isBlocked, resumeExit, cancelExit, allowExit } = useExitBlocker(hasUnsavedChanges);
  const discardAction = useAction(() =>
    store.write((transaction) => transaction.setValue(getDraftValue(draftId), null)),
  );

  function saveAndExit(): void {
    cancelExit();
    onSave(resumeExit);
  }

  function discardAndExit(): void {
    discardAction.run();
    resumeExit();
  }

  const footer = (
    <>
      <Button label="Save changes" onPress={saveAndExit} />
      <Button label="Discard changes" variant="destructive" onPress={discardAndExit} />
      <Button label="Keep editing" variant="text" onPress={cancelExit} />
    </>
  );
  return {
    allowExit,
    confirmationSheet: (
      <Sheet isOpen={isBlocked} title="Save your changes?" footer={footer} onClose={cancelExit}>
        <Text color="textSecondary">Your changes to this menu aren’t saved yet.</Text>
      </Sheet>
    ),
  };
}
