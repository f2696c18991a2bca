import type { Food } from '@child-meal-menu/contracts/food';
import type { ParentClient } from '../parentClient';
import { readAccess } from '../subscription/access';
import { KITCHEN_ITEMS } from './kitchenItems';

/** Adds all of foods, or none if they do not fit the tier. Foods already in the kitchen are unchanged. */
export function addKitchenFoods(
  { store, services }: ParentClient,
  foods: Food[],
): Promise<'added' | 'limitReached'> {
  const now = services.clock.now();
  return store.write((transaction) => {
    const newFoods = foods.filter((food) => !transaction.getRecord(KITCHEN_ITEMS, food.id));
    const itemCount = transaction.getRecords(KITCHEN_ITEMS).length + newFoods.length;
    const { kitchenLimit } = readAccess(transaction, now);
    if (newFoods.length > 0 && itemCount > kitchenLimit) return 'limitReached';
    for (const food of newFoods) {
      transaction.setRecord(KITCHEN_ITEMS, {
        id: food.id,
        food,
        addedAt: now,
        isOutOfStock: false,
      });
    }
    return 'added';
  });
}
