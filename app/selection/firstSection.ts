import type { Menu } from '@child-meal-menu/contracts/menu';

/** A menu that returns because a food ran out opens on that food, which shows why it is back. */
export function getFirstSectionIndex({ sections, unavailableFoodIds }: Menu): number {
  const latestId = unavailableFoodIds.at(-1);
  return Math.max(
    0,
    sections.findIndex(({ foods }) => foods.some((food) => food.id === latestId)),
  );
}
