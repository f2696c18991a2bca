import type { MealSlot } from '@child-meal-menu/contracts/menu';

export const SLOT_LABELS: Record<MealSlot, string> = {
  breakfast: 'Breakfast',
  lunch: 'Lunch',
  dinner: 'Dinner',
  snack: 'Snack',
  school: 'School',
  eatingOut: 'Eating out',
  custom: 'Custom',
};
