import { MEAL_SLOTS, type MealSlot } from '@child-meal-menu/contracts/menu';
import type { Aggregator, Meal } from './counts';

interface PlateCounts {
  plateCount: number;
  /** Plates with nothing chosen. */
  emptyPlateCount: number;
}

export interface PlateSummary extends PlateCounts {
  /** Days with at least one plate. */
  plateDayCount: number;
  /** The slots that have a plate, in the order of MEAL_SLOTS. */
  slots: ({ slot: MealSlot } & PlateCounts)[];
  /** Oldest first. */
  notes: { mealDate: string; slot: MealSlot; text: string }[];
}

export function createPlateSummaryAggregator(): Aggregator<PlateSummary> {
  const totals = { plateCount: 0, emptyPlateCount: 0 };
  const countsBySlot = new Map<MealSlot, PlateCounts>();
  const mealDates = new Set<string>();
  const notes: PlateSummary['notes'] = [];

  function addMeal({ plate, isEmpty }: Meal): void {
    const { mealDate, slot } = plate.menu;
    const slotCounts = countsBySlot.get(slot) ?? { plateCount: 0, emptyPlateCount: 0 };
    countsBySlot.set(slot, slotCounts);
    countPlate(slotCounts, isEmpty);
    countPlate(totals, isEmpty);
    mealDates.add(mealDate);
    if (plate.note !== '') notes.push({ mealDate, slot, text: plate.note });
  }

  function getResult(): PlateSummary {
    const slots = MEAL_SLOTS.flatMap((slot) => {
      const counts = countsBySlot.get(slot);
      return counts ? { slot, ...counts } : [];
    });
    return { ...totals, plateDayCount: mealDates.size, slots, notes };
  }

  return { addMeal, getResult };
}

function countPlate(counts: PlateCounts, isEmpty: boolean): void {
  counts.plateCount += 1;
  if (isEmpty) counts.emptyPlateCount += 1;
}
