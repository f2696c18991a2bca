import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useAction } from '../../ui/useAction';
import { getDraftValue } from '../menus/menuDraft';
import { useParentNavigation } from '../navigation/routes';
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
  const navigation = useParentNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isExitAllowedRef = useRef(false);
  const discardAction = useAction(() =>
    store.write((transaction) => transaction.setValue(getDraftValue(draftId), null)),
  );

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    if (isExitAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function resumeExit(): void {
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  function saveAndExit(): void {
    setBlockedAction(null);
    onSave(resumeExit);
  }

  function discardAndExit(): void {
    setBlockedAction(null);
    discardAction.run();
    resumeExit();
  }

  const footer = (
    <>
      <Button label="Save changes" onPress={saveAndExit} />
      <Button label="Discard changes" variant="destructive" onPress={discardAndExit} />
      <Button label="Keep editing" variant="text" onPress={() => setBlockedAction(null)} />
    </>
  );
  return {
    allowExit() {
      isExitAllowedRef.current = true;
    },
    confirmationSheet: (
      <Sheet
        isOpen={blockedAction !== null}
        title="Save your changes?"
        footer={footer}
        onClose={() => setBlockedAction(null)}
      >
        <Text color="textSecondary">Your changes to this menu aren’t saved yet.</Text>
      </Sheet>
    ),
  };
}
