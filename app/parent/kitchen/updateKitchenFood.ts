import type { Store } from '../../storage/store';
import type { FoodOverride } from './foodOverride';
import { KITCHEN_ITEMS, type KitchenItem } from './kitchenItems';

export function saveFoodOverride(
  store: Store,
  foodId: string,
  override: FoodOverride,
): Promise<void> {
  return updateKitchenItem(store, foodId, { food: { id: foodId, ...override } });
}

export function setOutOfStock(store: Store, foodId: string, isOutOfStock: boolean): Promise<void> {
  return updateKitchenItem(store, foodId, { isOutOfStock });
}

function updateKitchenItem(
  store: Store,
  foodId: string,
  changes: Partial<KitchenItem>,
): Promise<void> {
  return store.write((transaction) => {
    const item = transaction.getRecord(KITCHEN_ITEMS, foodId);
    if (!item) throw new Error(`foodId must be in the kitchen, received ${foodId}`);
    transaction.setRecord(KITCHEN_ITEMS, { ...item, ...changes });
  });
}
