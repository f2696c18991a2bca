import type { Choice } from '@child-meal-menu/contracts/choice';
import type { Menu, Selections } from '@child-meal-menu/contracts/menu';
import type { Reader, Value } from '../storage/definitions';
import type { OutboxTable } from '../sync/outbox';

export interface OpenMenu {
  menu: Menu;
  openedAt: number;
  /** true if it replaced a menu that was on the screen. */
  isReplacement: boolean;
}

export interface SubmittedChoice {
  menu: Menu;
  choice: Choice;
}

export type ChildOperation =
  { type: 'openMenu'; menuId: string } | { type: 'submitChoice'; menuId: string; choice: Choice };

/** The server's active menu at the last sync. It opens only while the app is in the foreground. */
export const RECEIVED_MENU: Value<Menu | null> = { id: 'receivedMenu', defaultContent: null };

/** The menu that the child is choosing from, and the picks so far. */
export const OPEN_MENU: Value<OpenMenu | null> = { id: 'openMenu', defaultContent: null };
export const SELECTIONS: Value<Selections> = { id: 'selections', defaultContent: [] };

/** Keeps a sync that overtakes the Choice from opening the answered menu again. */
export const ANSWERED_MENU_ID: Value<string | null> = {
  id: 'answeredMenuId',
  defaultContent: null,
};

export const LAST_CHOICE: Value<SubmittedChoice | null> = {
  id: 'lastChoice',
  defaultContent: null,
};
export const CANCELLED_AT: Value<number | null> = { id: 'cancelledAt', defaultContent: null };
export const IS_SPEECH_ENABLED: Value<boolean> = { id: 'isSpeechEnabled', defaultContent: false };

export const CHILD_OUTBOX: OutboxTable<ChildOperation> = { id: 'outbox' };

/** Returns every menu whose pictures the tablet may show. */
export function getStoredMenus(reader: Reader): Menu[] {
  const menus = [
    reader.getValue(RECEIVED_MENU),
    reader.getValue(OPEN_MENU)?.menu,
    reader.getValue(LAST_CHOICE)?.menu,
  ];
  return menus.flatMap((menu) => menu ?? []);
}
