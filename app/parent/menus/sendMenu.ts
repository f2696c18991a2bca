import { MenuSchema, type Menu } from '@child-meal-menu/contracts/menu';
import * as v from 'valibot';
import type { Reader } from '../../storage/definitions';
import type { Transaction } from '../../storage/transaction';
import { enqueueOperation } from '../../sync/outbox';
import { isMenuExpired } from '../../time/menuExpiry';
import type { ParentClient } from '../parentClient';
import { getQueuedEntries, PARENT_OUTBOX, REJECTED_OPERATION } from '../sync/parentOutbox';
import { composeMenu, createMealFields, type MealDay } from './composeMenu';
import { getDefaultTitle, hasDefaultTitle } from './menuDefaults';
import { getDraftValue } from './menuDraft';
import type { MenuContent } from './menuTemplates';
import { recordOmittedFoods } from './omittedFoods';
import { getCurrentMenu } from './sentMenus';

export type SendResult = 'queued' | 'alreadySent' | 'empty';

const OfferSchema = v.pick(MenuSchema, [
  'title',
  'slot',
  'mealDate',
  'sections',
  'unavailableFoodIds',
]);

/**
 * Puts content in the outbox as a new meal, and clears draftId if it came from a draft.
 * Sending the current menu again queues nothing.
 */
export function sendMenu(
  { store, services }: ParentClient,
  content: MenuContent,
  mealDay: MealDay,
  draftId?: string,
): Promise<SendResult> {
  const now = services.clock.now();
  return store.write((transaction) => {
    const menu = composeMenu(transaction, content, mealDay, now);
    if (!menu) return 'empty';
    if (draftId) transaction.setValue(getDraftValue(draftId), null);
    if (isAlreadySent(transaction, menu, now)) return 'alreadySent';
    queueSend(transaction, menu, now);
    recordOmittedFoods(transaction, menu, content);
    return 'queued';
  });
}

export function isAlreadySent(reader: Reader, menu: Menu, now: number): boolean {
  const current = getCurrentMenu(reader, now);
  return current !== null && current.status !== 'stale' && isSameOffer(current.menu, menu);
}

/** Lets a stale Send go. If its meal date has passed, it goes as a new meal for today. */
export function confirmStaleSend({ store, services }: ParentClient): Promise<void> {
  const now = services.clock.now();
  return store.write((transaction) => {
    const current = getCurrentMenu(transaction, now);
    if (current?.status !== 'stale') return;
    const { menu } = current;
    queueSend(transaction, isMenuExpired(menu, now) ? copyMenuToToday(menu, now) : menu, now);
  });
}

function copyMenuToToday(menu: Menu, now: number): Menu {
  const mealFields = createMealFields('today', now);
  return {
    ...menu,
    ...mealFields,
    title: hasDefaultTitle(menu) ? getDefaultTitle(menu.slot, mealFields.mealDate) : menu.title,
    unavailableFoodIds: menu.unavailableFoodIds,
  };
}

/** Only the newest Send is kept. */
export function queueSend(transaction: Transaction, menu: Menu, now: number): void {
  removeQueuedSend(transaction);
  transaction.setValue(REJECTED_OPERATION, null);
  enqueueOperation(transaction, PARENT_OUTBOX, { type: 'sendMenu', menu }, now);
}

export function removeQueuedSend(transaction: Transaction): void {
  for (const entry of getQueuedEntries(transaction, 'sendMenu')) {
    transaction.deleteRecord(PARENT_OUTBOX, entry.id);
  }
}

/** Parsing puts the keys of both menus in the schema's order. */
export function isSameOffer(left: Menu, right: Menu): boolean {
  return JSON.stringify(v.parse(OfferSchema, left)) === JSON.stringify(v.parse(OfferSchema, right));
}
