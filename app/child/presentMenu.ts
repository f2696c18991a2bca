import type { Menu } from '@child-meal-menu/contracts/menu';
import type { Transaction } from '../storage/transaction';
import { enqueueOperation } from '../sync/outbox';
import { isMenuExpired } from '../time/menuExpiry';
import {
  ANSWERED_MENU_ID,
  CANCELLED_AT,
  CHILD_OUTBOX,
  LAST_CHOICE,
  OPEN_MENU,
  RECEIVED_MENU,
  SELECTIONS,
} from './childState';

/** Brings the screen in line with the received menu. It never closes the same menu for its age. */
export function presentReceivedMenu(transaction: Transaction, now: number): void {
  const menu = transaction.getValue(RECEIVED_MENU);
  const openMenu = transaction.getValue(OPEN_MENU);
  if (menu?.id === openMenu?.menu.id) return;

  if (menu && menu.id !== transaction.getValue(ANSWERED_MENU_ID) && !isMenuExpired(menu, now)) {
    showMenu(transaction, menu, now);
  } else if (openMenu) {
    transaction.setValue(OPEN_MENU, null);
    transaction.setValue(CANCELLED_AT, now);
  }
}

/** Runs at launch and on returning to the foreground, never while the child is choosing. */
export function closeExpiredMenu(transaction: Transaction, now: number): void {
  const openMenu = transaction.getValue(OPEN_MENU);
  if (openMenu && isMenuExpired(openMenu.menu, now)) transaction.setValue(OPEN_MENU, null);
}

function showMenu(transaction: Transaction, menu: Menu, now: number): void {
  const isReplacement = transaction.getValue(OPEN_MENU) !== null;
  transaction.setValue(OPEN_MENU, { menu, openedAt: now, isReplacement });
  transaction.setValue(SELECTIONS, menu.initialSelections);
  transaction.setValue(CANCELLED_AT, null);
  // The picks of an earlier attempt may include a food that has run out.
  if (transaction.getValue(LAST_CHOICE)?.menu.mealId === menu.mealId) {
    transaction.setValue(LAST_CHOICE, null);
  }
  enqueueOperation(transaction, CHILD_OUTBOX, { type: 'openMenu', menuId: menu.id }, now);
}
