import type { Menu, Selections } from '@child-meal-menu/contracts/menu';
import { v4 as createUuid } from 'uuid';
import type { Transaction } from '../../storage/transaction';
import { loadJournalMonths } from '../journal/journalTables';
import { recordChoice } from '../journal/recordChoice';
import { recordUnavailableFoods } from '../journal/recordUnavailableFoods';
import { queueCancel } from '../menus/cancelMenu';
import { composeMenu, type MealDay } from '../menus/composeMenu';
import { getDraftValue } from '../menus/menuDraft';
import type { MenuContent } from '../menus/menuTemplates';
import { createNextAttempt } from '../menus/nextAttempt';
import { isSameOffer } from '../menus/sendMenu';
import { getCurrentMenu, storeSentMenu } from '../menus/sentMenus';
import type { ParentClient } from '../parentClient';
import { LOCAL_SELECTION } from './localSelectionState';

/**
 * Starts choosing from a saved menu or a draft. If it is the current menu, it is the same meal.
 * An outdated copy of it on the tablet or in the outbox is taken back.
 */
export async function startLocalSelection(
  client: ParentClient,
  content: MenuContent,
  mealDay: MealDay,
  draftId?: string,
): Promise<'started' | 'empty'> {
  const { store, services } = client;
  const now = services.clock.now();
  const menu = composeMenu(store, content, mealDay, now);
  if (!menu) return 'empty';
  const currentMenu = getCurrentMenu(store, now)?.menu;
  if (currentMenu && isSameMeal(currentMenu, menu)) {
    await startLocalAttempt(client, currentMenu, draftId);
    return 'started';
  }
  await store.write((transaction) => {
    showMenu(transaction, menu, draftId);
    if (currentMenu && hasSameSource(currentMenu, menu)) {
      queueCancel(transaction, currentMenu.id, now);
    }
  });
  return 'started';
}

/** Starts a new attempt at the meal of menu, and takes that meal back from the tablet or the outbox. */
export async function startLocalAttempt(
  { store, services }: ParentClient,
  menu: Menu,
  draftId?: string,
): Promise<void> {
  const now = services.clock.now();
  await loadJournalMonths(store, [menu.mealDate]);
  await store.write((transaction) => {
    const attempt = createNextAttempt(transaction, menu, now);
    recordUnavailableFoods(transaction, attempt);
    showMenu(transaction, attempt, draftId);
    const currentMenu = getCurrentMenu(transaction, now)?.menu;
    if (currentMenu?.mealId === menu.mealId) queueCancel(transaction, currentMenu.id, now);
  });
}

export function saveLocalSelections(
  { store }: ParentClient,
  selections: Selections,
): Promise<void> {
  return store.write((transaction) => {
    const state = transaction.getValue(LOCAL_SELECTION);
    if (state && !state.isSubmitted) {
      transaction.setValue(LOCAL_SELECTION, { ...state, selections });
    }
  });
}

/** Writes the Plate and makes its menu a recent one. The child's view stays until the parent leaves it. */
export async function submitLocalChoice(
  { store, services }: ParentClient,
  selections: Selections,
): Promise<void> {
  const now = services.clock.now();
  const menu = store.getValue(LOCAL_SELECTION)?.menu;
  if (!menu) return;
  await loadJournalMonths(store, [menu.mealDate]);
  await store.write((transaction) => {
    const state = transaction.getValue(LOCAL_SELECTION);
    if (state?.menu.id !== menu.id || state.isSubmitted) return;
    const choice = { id: createUuid(), selections, submittedAt: now };
    recordChoice(transaction, { menu, choice, origin: 'phone' }, now);
    transaction.setValue(LOCAL_SELECTION, { ...state, selections, isSubmitted: true });
    storeSentMenu(transaction, menu, 'done');
    if (state.draftId) transaction.setValue(getDraftValue(state.draftId), null);
  });
}

export function exitLocalSelection({ store }: ParentClient): Promise<void> {
  return store.write((transaction) => transaction.setValue(LOCAL_SELECTION, null));
}

function showMenu(transaction: Transaction, menu: Menu, draftId?: string): void {
  transaction.setValue(LOCAL_SELECTION, {
    menu,
    selections: menu.initialSelections,
    isSubmitted: false,
    draftId,
  });
}

/** A menu that was sent for tomorrow stays tomorrow's meal when it is chosen on the phone tonight. */
function isSameMeal(currentMenu: Menu, menu: Menu): boolean {
  const { mealDate } = menu;
  return (
    currentMenu.mealDate >= mealDate &&
    isSameOffer({ ...currentMenu, mealDate, unavailableFoodIds: [] }, menu)
  );
}

/** Menus share a section id only if they come from one saved menu or draft. */
function hasSameSource(left: Menu, right: Menu): boolean {
  return left.sections.some(({ id }) => right.sections.some((section) => section.id === id));
}
