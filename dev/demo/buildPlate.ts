import { getLibraryFood } from '@child-meal-menu/catalog/library';
import type { Food } from '@child-meal-menu/contracts/food';
import type { Section } from '@child-meal-menu/contracts/menu';
import { v4 as createUuid } from 'uuid';
import type { Plate } from '../../app/parent/journal/plate';
import { createMealFields } from '../../app/parent/menus/composeMenu';
import { SLOT_LABELS } from '../../app/parent/menus/slotLabels';
import { getUtcOffsetMinutes } from '../../app/time/calendarDate';
import { MINUTE_MS } from '../../app/time/durations';
import { buildSelections } from './buildSelections';
import type { PlateSetup } from './FamilySetup';

const ANSWER_DELAY_MS = 3 * MINUTE_MS;

/** Looks up each food id in kitchenFoods, then in the library. */
export function buildPlate(setup: PlateSetup, kitchenFoods: readonly Food[] = []): Plate {
  const { mealDate, chosenFoodIds, slot = 'dinner', time = '17:00' } = setup;
  const { foodIds = chosenFoodIds } = setup;
  const utcOffsetMinutes =
    setup.utcOffsetMinutes ?? getUtcOffsetMinutes(Date.parse(`${mealDate}T${time}`));
  const submittedAt = Date.parse(`${mealDate}T${time}Z`) - utcOffsetMinutes * MINUTE_MS;
  const sections = (setup.sections ?? [{ name: 'Main', foodIds }]).map((section): Section => ({
    id: createUuid(),
    name: section.name,
    pickLimit:
      section.pickLimit ??
      Math.max(1, section.foodIds.filter((id) => chosenFoodIds.includes(id)).length),
    foods: section.foodIds.map(
      (id) => kitchenFoods.find((food) => food.id === id) ?? getLibraryFood(id),
    ),
  }));
  const selections = buildSelections({ sections }, chosenFoodIds);
  const menu = {
    ...createMealFields('today', submittedAt - ANSWER_DELAY_MS),
    title: setup.title ?? SLOT_LABELS[slot],
    slot,
    mealDate,
    utcOffsetMinutes,
    sections,
    unavailableFoodIds: setup.unavailableFoodIds ?? [],
  };
  return {
    id: menu.mealId,
    menu,
    choice: { id: createUuid(), selections, submittedAt },
    origin: 'tablet',
    preparedFoodIds: chosenFoodIds,
    note: setup.note ?? '',
    consumptionStatuses: setup.consumptionStatuses ?? {},
  };
}
