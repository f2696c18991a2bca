import Send from 'lucide-react-native/icons/send';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../ui/IconButton';
import { MenuActionSheet } from './MenuActionSheet';
import { MenuRow } from './MenuRow';
import { isSavedMenu, type ListedMenu } from './recentMenus';
import type { MenuSender } from './useMenuSender';

interface Props {
  menus: ListedMenu[];
  sender: MenuSender;
  isExpanded?: boolean;
}

/** A row's button sends its menu for today. The rest of the row opens the menu's other actions. */
export function MenuList({ menus, sender, isExpanded }: Props): ReactElement {
  const [openMenuId, setOpenMenuId] = useState<string | null>(null);
  return (
    <>
      {menus.map((menu) => (
        <MenuRow
          key={menu.id}
          content={menu}
          isExpanded={isExpanded}
          category={isSavedMenu(menu) ? undefined : 'Recent'}
          onPress={() => setOpenMenuId(menu.id)}
        >
          <IconButton
            icon={Send}
            label={`Send ${menu.title}`}
            variant="secondary"
            onPress={() => sender.resendMenu(menu, 'today')}
          />
        </MenuRow>
      ))}
      <MenuActionSheet
        menu={menus.find((menu) => menu.id === openMenuId)}
        sender={sender}
        onClose={() => setOpenMenuId(null)}
      />
    </>
  );
}
