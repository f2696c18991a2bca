import type { Selections } from '@child-meal-menu/contracts/menu';
import { v4 as createUuid } from 'uuid';
import { enqueueOperation } from '../sync/outbox';
import type { ChildClient } from './childClient';
import { ANSWERED_MENU_ID, CHILD_OUTBOX, LAST_CHOICE, OPEN_MENU, SELECTIONS } from './childState';

// Each function does nothing unless menuId is the open menu, so a repeated tap, or a tap that
// lands as the menu is replaced, has no effect.

export function saveSelections(
  { store }: ChildClient,
  menuId: string,
  selections: Selections,
): Promise<void> {
  return store.write((transaction) => {
    if (transaction.getValue(OPEN_MENU)?.menu.id === menuId) {
      transaction.setValue(SELECTIONS, selections);
    }
  });
}

/** Queues the Choice and closes the menu in one commit, so "Sent" is shown only once it is on disk. */
export function submitChoice(
  { store, services }: ChildClient,
  menuId: string,
  selections: Selections,
): Promise<void> {
  const now = services.clock.now();
  return store.write((transaction) => {
    const menu = transaction.getValue(OPEN_MENU)?.menu;
    if (menu?.id !== menuId) return;
    const choice = { id: createUuid(), selections, submittedAt: now };
    enqueueOperation(transaction, CHILD_OUTBOX, { type: 'submitChoice', menuId, choice }, now);
    transaction.setValue(LAST_CHOICE, { menu, choice });
    transaction.setValue(ANSWERED_MENU_ID, menuId);
    transaction.setValue(OPEN_MENU, null);
  });
}

export function submitEmptyChoice(client: ChildClient, menuId: string): Promise<void> {
  return submitChoice(client, menuId, []);
}
