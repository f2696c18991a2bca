import type { Menu, Selections } from '@child-meal-menu/contracts/menu';

/** Selects foodIds in each section of menu that holds them. */
export function buildSelections(menu: Pick<Menu, 'sections'>, foodIds: string[]): Selections {
  return menu.sections
    .map(({ id, foods }) => ({
      sectionId: id,
      foodIds: foodIds.filter((foodId) => foods.some((food) => food.id === foodId)),
    }))
    .filter((selection) => selection.foodIds.length > 0);
}
