import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { SectionHeading } from '../../ui/SectionHeading';
import { MenuList } from '../menus/MenuList';
import { getSavedMenus } from '../menus/savedMenus';
import type { MenuSender } from '../menus/useMenuSender';
import { useParentClient } from '../ParentClientContext';

export function SavedMenuShortcuts({ sender }: { sender: MenuSender }): ReactElement | null {
  const savedMenus = getSavedMenus(useReader(useParentClient().store));
  if (savedMenus.length === 0) return null;
  return (
    <>
      <SectionHeading title="Or use a saved menu" />
      <MenuList menus={savedMenus} sender={sender} />
    </>
  );
}
