import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { v4 as createUuid } from 'uuid';
import { ActionSheet, type SheetAction } from '../../ui/ActionSheet';
import { useAction } from '../../ui/useAction';
import { useBanner } from '../../ui/useBanner';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';
import { createDraft } from './menuDraft';
import type { MenuTemplate } from './menuTemplates';
import { isSavedMenu, type ListedMenu, type RecentMenu } from './recentMenus';
import { deleteSavedMenu, duplicateSavedMenu, restoreSavedMenu, saveMenu } from './savedMenus';
import type { MenuSender } from './useMenuSender';

interface Props {
  /** undefined closes the sheet. */
  menu: ListedMenu | undefined;
  sender: MenuSender;
  onClose(): void;
}

export function MenuActionSheet({ menu, sender, onClose }: Props): ReactElement {
  const client = useParentClient();
  const navigation = useParentNavigation();
  const showBanner = useBanner();

  const restoreAction = useAction((template: MenuTemplate) => restoreSavedMenu(client, template));
  const deleteAction = useAction(async (template: MenuTemplate) => {
    await deleteSavedMenu(client, template.id);
    showBanner({
      message: `Deleted “${template.title}”`,
      onUndo: () => restoreAction.run(template),
    });
  });
  const duplicateAction = useAction(async (template: MenuTemplate) => {
    const copy = await duplicateSavedMenu(client, template);
    showBanner({ message: `Saved a copy as “${copy.title}”` });
  });
  const saveAction = useAction(async (recentMenu: RecentMenu) => {
    const title = recentMenu.hasDefaultTitle ? null : recentMenu.title;
    const template = await saveMenu(client, createUuid(), { ...createDraft(recentMenu), title });
    showBanner({ message: `Saved as “${template.title}”` });
  });

  function getActions(listedMenu: ListedMenu): SheetAction[] {
    const sendActions = [
      {
        label: 'Send for tomorrow',
        icon: Sunrise,
        onPress: () => sender.resendMenu(listedMenu, 'tomorrow'),
      },
      {
        label: 'Choose on this phone',
        icon: Smartphone,
        onPress: () => sender.chooseOnPhone(listedMenu, 'today'),
      },
    ];
    if (!isSavedMenu(listedMenu)) {
      const onPress = (): void => saveAction.run(listedMenu);
      return [{ label: 'Save menu', icon: Bookmark, onPress }, ...sendActions];
    }
    return [
      {
        label: 'Open and edit',
        icon: Pencil,
        onPress: () => navigation.navigate('MenuBuilder', { templateId: listedMenu.id }),
      },
      ...sendActions,
      { label: 'Duplicate', icon: Copy, onPress: () => duplicateAction.run(listedMenu) },
      {
        label: 'Delete',
        icon: Trash,
        isDestructive: true,
        onPress: () => deleteAction.run(listedMenu),
      },
    ];
  }

  return (
    <ActionSheet
      isOpen={menu !== undefined}
      title={menu?.title ?? ''}
      actions={menu ? getActions(menu) : []}
      onClose={onClose}
    />
  );
}
