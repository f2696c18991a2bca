import type { KitchenItem } from './kitchenItems';

/** Returns the foods after the first kitchenLimit by addedAt. They cannot go on new menus. */
export function getLockedFoodIds(items: readonly KitchenItem[], kitchenLimit: number): Set<string> {
  const oldestFirst = [...items].sort(
    (first, second) => first.addedAt - second.addedAt || (first.id < second.id ? -1 : 1),
  );
  return new Set(oldestFirst.slice(kitchenLimit).map((item) => item.id));
}
