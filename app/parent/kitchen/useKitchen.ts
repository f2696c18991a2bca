import type { Food } from '@child-meal-menu/contracts/food';
import { useMemo } from 'react';
import { useRecords } from '../../storage/hooks';
import { compareFoodNames } from '../foods/compareFoodNames';
import { useParentClient } from '../ParentClientContext';
import { useAccess } from '../subscription/useAccess';
import { KITCHEN_ITEMS, type KitchenItem } from './kitchenItems';
import { getLockedFoodIds } from './kitchenLimit';

export interface Kitchen {
  /** Sorted by name, with the locked foods last. */
  foods: readonly Food[];
  itemsById: ReadonlyMap<string, KitchenItem>;
  lockedFoodIds: ReadonlySet<string>;
}

export function useKitchen(): Kitchen {
  const items = useRecords(useParentClient().store, KITCHEN_ITEMS);
  const { kitchenLimit } = useAccess();
  return useMemo(() => buildKitchen(items, kitchenLimit), [items, kitchenLimit]);
}

function buildKitchen(items: readonly KitchenItem[], kitchenLimit: number): Kitchen {
  const lockedFoodIds = getLockedFoodIds(items, kitchenLimit);
  const sortedFoods = items.map((item) => item.food).sort(compareFoodNames);
  return {
    foods: moveToEnd(sortedFoods, (food) => lockedFoodIds.has(food.id)),
    itemsById: new Map(items.map((item) => [item.id, item])),
    lockedFoodIds,
  };
}

/** Returns foods with those that match predicate last, and otherwise in the same order. */
export function moveToEnd(foods: readonly Food[], predicate: (food: Food) => boolean): Food[] {
  return [...foods.filter((food) => !predicate(food)), ...foods.filter(predicate)];
}

/** Returns the FoodTile props that show whether a kitchen food can be offered. */
export function getAvailabilityProps(
  { itemsById, lockedFoodIds }: Kitchen,
  foodId: string,
): { isUnavailable: boolean; caption?: string } {
  if (lockedFoodIds.has(foodId)) return { isUnavailable: true, caption: 'Over the limit' };
  if (itemsById.get(foodId)?.isOutOfStock) return { isUnavailable: true, caption: 'Out for now' };
  return { isUnavailable: false };
}
