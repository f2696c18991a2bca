import type { Menu } from '@child-meal-menu/contracts/menu';
import type { Reader, Value } from '../../storage/definitions';
import type { Transaction } from '../../storage/transaction';
import { getKitchenItems } from './composeMenu';
import type { MenuContent } from './menuTemplates';

/** The foods that were left off the latest meal because they were out of stock. */
const OMITTED_FOODS: Value<{ mealId: string; foodNames: string[] } | null> = {
  id: 'omittedFoods',
  defaultContent: null,
};

export function getOutOfStockNames(reader: Reader, content: MenuContent): string[] {
  return getKitchenItems(reader, content.sections)
    .filter((item) => item.isOutOfStock)
    .map((item) => item.food.name);
}

export function recordOmittedFoods(
  transaction: Transaction,
  { mealId }: Menu,
  content: MenuContent,
): void {
  const foodNames = getOutOfStockNames(transaction, content);
  transaction.setValue(OMITTED_FOODS, { mealId, foodNames });
}

export function getOmittedFoodNames(reader: Reader, { mealId }: Menu): string[] {
  const omittedFoods = reader.getValue(OMITTED_FOODS);
  return omittedFoods?.mealId === mealId ? omittedFoods.foodNames : [];
}
