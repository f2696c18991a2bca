import type { Food } from '@child-meal-menu/contracts/food';
import { compareFoodNames } from '../foods/compareFoodNames';
import type { Offer } from '../journal/offers';
import type { Plate } from '../journal/plate';

/** A Plate with its offers, which every figure reads. */
export interface Meal {
  plate: Plate;
  offers: Offer[];
  isEmpty: boolean;
}

/** Computes a figure one month at a time, so that a long range is never in memory as a whole. */
export interface Aggregator<Result> {
  /** Meals must be added oldest first. */
  addMeal(meal: Meal): void;
  getResult(): Result;
}

/** Both are numbers of plates. */
export interface Counts {
  offeredCount: number;
  chosenCount: number;
}

export interface FoodCounts extends Counts {
  /** The copy in the latest of the counted plates. */
  food: Food;
}

export function countOffer(counts: Counts, isChosen: boolean): void {
  counts.offeredCount += 1;
  if (isChosen) counts.chosenCount += 1;
}

/** Orders foods by most chosen, then by most offered, then by name. */
export function compareFoodCounts(counts: FoodCounts, other: FoodCounts): number {
  return (
    other.chosenCount - counts.chosenCount ||
    other.offeredCount - counts.offeredCount ||
    compareFoodNames(counts.food, other.food)
  );
}
