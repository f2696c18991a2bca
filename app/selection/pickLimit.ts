import type { Section } from '@child-meal-menu/contracts/menu';

/** Returns how many picks section can take, so that no slot is shown that cannot be filled. */
export function countSlots(section: Section, unavailableFoodIds: string[]): number {
  const availableFoods = section.foods.filter((food) => !unavailableFoodIds.includes(food.id));
  return Math.min(section.pickLimit, availableFoods.length);
}

export function describePickLimit(slotCount: number): string {
  if (slotCount === 0) {
    return 'Nothing to choose here';
  }
  return slotCount === 1 ? 'You can choose 1' : `You can choose up to ${slotCount}`;
}
