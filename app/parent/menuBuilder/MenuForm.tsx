import Eye from 'lucide-react-native/icons/eye';
import type { ReactElement } from 'react';
import { Keyboard } from 'react-native';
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
import { DraftActions } from './DraftActions';
import { MenuFields } from './MenuFields';
import { MenuFooter } from './MenuFooter';
import { SavedMenuShortcuts } from './SavedMenuShortcuts';
import { SectionList } from './SectionList';
import type { DraftEditor } from './useDraftEditor';
import { useExitGuard } from './useExitGuard';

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
    <MenuFooter
      isSaved={isSaved}
      onSave={() =>
        runIfValid(() => saveAction.run((templateId) => navigation.setParams({ templateId })))
      }
      onSend={() => runIfValid(() => sender.sendContent(content, mealDay, draftId))}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {editor.hasWriteFailed && (
        <Notice
          message="Your last change couldn’t be saved. Check that this phone has free storage."
          isAnnounced
        />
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
