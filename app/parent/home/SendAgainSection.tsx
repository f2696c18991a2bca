import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { Reader } from '../../storage/definitions';
import { useReader } from '../../storage/hooks';
import { getLocalDate } from '../../time/calendarDate';
import { Button } from '../../ui/Button';
import { SectionHeading } from '../../ui/SectionHeading';
import { composeMenu } from '../menus/composeMenu';
import { getDefaultSlot } from '../menus/menuDefaults';
import { MenuList } from '../menus/MenuList';
import { getRecentMenus, type ListedMenu } from '../menus/recentMenus';
import { getSavedMenus } from '../menus/savedMenus';
import { isAlreadySent } from '../menus/sendMenu';
import { getCurrentMenu } from '../menus/sentMenus';
import type { MenuSender } from '../menus/useMenuSender';
import { useParentNavigation } from '../navigation/routes';
import { useParentClient } from '../ParentClientContext';

const MAX_SAVED_MENU_COUNT = 8;

interface Props {
  sender: MenuSender;
  hasNewMenuButton: boolean;
}

/** Lists the saved menus, those for this time of day first, and then the recent ones. */
export function SendAgainSection({ sender, hasNewMenuButton }: Props): ReactElement | null {
  const { store, services } = useParentClient();
  const navigation = useParentNavigation();
  const reader = useReader(store);
  const now = services.clock.now();
  const slot = getDefaultSlot(now);
  const savedMenus = getSavedMenus(reader).sort(
    (left, right) => Number(right.slot === slot) - Number(left.slot === slot),
  );
  const menus = [
    ...savedMenus.slice(0, MAX_SAVED_MENU_COUNT),
    ...getRecentMenus(reader, getLocalDate(now)),
  ].filter((menu) => !isCurrentMenu(reader, menu, now));

  const newMenuButton = hasNewMenuButton ? (
    <Button
      label="New menu"
      icon={Plus}
      variant={menus.length > 0 ? 'text' : 'secondary'}
      isCompact
      onPress={() => navigation.navigate('MenuBuilder', {})}
    />
  ) : null;
  if (menus.length === 0) return newMenuButton;
  return (
    <>
      <SectionHeading title="Send again" trailing={newMenuButton} />
      <MenuList menus={menus} sender={sender} />
      {savedMenus.length > MAX_SAVED_MENU_COUNT && (
        <Button
          label="All saved menus"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('Tabs', { screen: 'Menus' })}
        />
      )}
    </>
  );
}

/** Whether listedMenu is the one that Home already shows at the top. */
function isCurrentMenu(reader: Reader, listedMenu: ListedMenu, now: number): boolean {
  if (listedMenu.id === getCurrentMenu(reader, now)?.menu.id) return true;
  const menu = composeMenu(reader, listedMenu, 'today', now);
  return menu !== null && isAlreadySent(reader, menu, now);
}
