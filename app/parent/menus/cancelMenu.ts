import { isActiveStatus } from '@child-meal-menu/contracts/sentMenu';
import type { Transaction } from '../../storage/transaction';
import { enqueueOperation } from '../../sync/outbox';
import type { ParentClient } from '../parentClient';
import { PARENT_OUTBOX } from '../sync/parentOutbox';
import { removeQueuedSend } from './sendMenu';
import { getCurrentMenu, getSentMenus, storeSentMenu } from './sentMenus';

/** Takes menuId back from the tablet or the outbox. Does nothing unless it is the current menu. */
export function cancelMenu({ store, services }: ParentClient, menuId: string): Promise<void> {
  return store.write((transaction) => queueCancel(transaction, menuId, services.clock.now()));
}

export function queueCancel(transaction: Transaction, menuId: string, now: number): void {
  const currentMenu = getCurrentMenu(transaction, now)?.menu;
  if (currentMenu?.id !== menuId) return;
  // A queued Send may have reached the server, so it is cancelled there too, along with the menu
  // that it would have replaced: the result is the same online and offline.
  removeQueuedSend(transaction);
  const replacedMenus = getSentMenus(transaction)
    .filter(({ menu, status }) => isActiveStatus(status) && menu.sentAt < currentMenu.sentAt)
    .map(({ menu }) => menu);
  for (const menu of [currentMenu, ...replacedMenus]) {
    storeSentMenu(transaction, menu, 'cancelled');
    enqueueOperation(transaction, PARENT_OUTBOX, { type: 'cancelMenu', menuId: menu.id }, now);
  }
}
