import type { Food } from '@child-meal-menu/contracts/food';
import type { ParentClient } from '../parentClient';
import { readAccess } from '../subscription/access';
import { KITCHEN_ITEMS } from './kitchenItems';

/** Adds food if the tier has room for it. A food that is already in the kitchen is unchanged. */
export function addKitchenFood(
  { store, services }: ParentClient,
  food: Food,
): Promise<'added' | 'limitReached'> {
  const now = services.clock.now();
  return store.write((transaction) => {
    if (transaction.getRecord(KITCHEN_ITEMS, food.id)) return 'added';
    const { kitchenLimit } = readAccess(transaction, now);
    if (transaction.getRecords(KITCHEN_ITEMS).length >= kitchenLimit) return 'limitReached';
    transaction.setRecord(KITCHEN_ITEMS, { id: food.id, food, addedAt: now, isOutOfStock: false });
    return 'added';
  });
}
