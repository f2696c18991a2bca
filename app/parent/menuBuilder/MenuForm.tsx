import Bookmark from 'lucide-react-native/icons/bookmark';
import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import Eye from 'lucide-react-native/icons/eye';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { Button } from '../../ui/Button';
import { ButtonRow } from '../../ui/ButtonRow';
import { IconButton } from '../../ui/IconButton';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { composeMenu } from '../menus/composeMenu';
import { findContentError, hasFoods, NEW_DRAFT_ID } from '../menus/menuDraft';
import { saveMenu } from '../menus/savedMenus';
import { ALL_OUT_MESSAGE, useMenuSender } from '../menus/useMenuSender';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { useFamily } from '../settings/useFamily';
import { DraftActions } from './DraftActions';
import { MenuFields } from './MenuFields';
import { SavedMenuShortcuts } from './SavedMenuShortcuts';
import { SectionList } from './SectionList';
import type { DraftEditor } from './useDraftEditor';
import { useExitGuard } from './useExitGuard';

/** A longer nickname would make the fixed footer cover much of a small screen. */
const MAX_BUTTON_NICKNAME_LENGTH = 7;

interface Props {
  draftId: string;
  editor: DraftEditor;
  /** false while the food picker is shown, which handles Back itself. */
  isActive: boolean;
  onAddFoods(sectionId: string): void;
}

export function MenuForm({ draftId, editor, isActive, onAddFoods }: Props): ReactElement {
  const client = useParentClient();
  const navigation = useParentNavigation();
  const showBanner = useBanner();
  const { childNickname } = useFamily();
  const { draft, content, mealDay, isSaved } = editor;
  const isNew = draftId === NEW_DRAFT_ID;

  const saveAction = useAction(async (onSaved: (templateId: string) => void) => {
    const template = await saveMenu(client, draftId, draft);
    showBanner({ message: `Saved as “${template.title}”` });
    onSaved(template.id);
  }, 'The menu wasn’t saved. Please try again.');
  const exitGuard = useExitGuard({
    draftId,
    hasUnsavedChanges: isActive && (isNew ? editor.hasWriteFailed : !isSaved),
    onSave: (onSaved) => runIfValid(() => saveAction.run(onSaved)),
  });
  const sender = useMenuSender(() => {
    exitGuard.allowExit();
    navigation.popTo('Tabs', { screen: 'Home' });
  });

  function runIfValid(action: () => void): void {
    Keyboard.dismiss();
    const message = findContentError(content);
    if (message) showBanner({ message });
    else action();
  }

  function openPreview(): void {
    const menu = composeMenu(client.store, content, mealDay, client.services.clock.now());
    if (menu) navigation.navigate('MenuPreview', { menu });
    else showBanner({ message: ALL_OUT_MESSAGE });
  }

  const header = (
    <NavigationHeader
      title={isNew ? 'New menu' : 'Edit menu'}
      onClose={() => navigation.goBack()}
      trailing={<IconButton icon={Eye} label="Preview" onPress={() => runIfValid(openPreview)} />}
    />
  );
  const footer = (
    <ButtonRow>
      <Button
        label={isSaved ? 'Saved' : 'Save menu'}
        icon={isSaved ? BookmarkCheck : Bookmark}
        variant="secondary"
        isDisabled={isSaved}
        onPress={() =>
          runIfValid(() => saveAction.run((templateId) => navigation.setParams({ templateId })))
        }
      />
      <Button
        label={
          childNickname.length > MAX_BUTTON_NICKNAME_LENGTH ? 'Send' : `Send to ${childNickname}`
        }
        icon={Send}
        onPress={() => runIfValid(() => sender.sendContent(content, mealDay, draftId))}
      />
    </ButtonRow>
  );
  return (
    <Screen header={header} footer={footer}>
      {editor.hasWriteFailed && (
        <Notice message="Your last change couldn’t be saved. Check that this phone has free storage." />
      )}
      <MenuFields editor={editor} />
      <SectionList
        sections={draft.sections}
        updateDraft={editor.updateDraft}
        onAddFoods={onAddFoods}
      />
      {hasFoods(draft) && (
        <DraftActions
          editor={editor}
          canClear={isNew}
          onChooseOnPhone={() => runIfValid(() => sender.chooseOnPhone(content, mealDay, draftId))}
        />
      )}
      {isNew && !hasFoods(draft) && <SavedMenuShortcuts sender={sender} />}
      {sender.confirmationSheet}
      {exitGuard.confirmationSheet}
    </Screen>
  );
}
