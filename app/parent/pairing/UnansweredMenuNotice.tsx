import type { ReactElement } from 'react';
import { useReader } from '../../storage/hooks';
import { Notice } from '../../ui/Notice';
import { getCurrentMenu } from '../menus/sentMenus';
import { useParentClient } from '../ParentClientContext';

export function UnansweredMenuNotice(): ReactElement | null {
  const { store, services } = useParentClient();
  const currentMenu = getCurrentMenu(useReader(store), services.clock.now());
  if (!currentMenu) return null;
  return (
    <Notice
      title={`“${currentMenu.menu.title}” has no answer yet`}
      message="Choices that are still on the current tablet will be lost. The menu opens on the next tablet that you pair."
    />
  );
}
