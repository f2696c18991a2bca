import type { Food } from '@child-meal-menu/contracts/food';
import { WELLS } from '../../ui/plateShape';
import type { Insights } from '../insights/insightsAggregator';

/** Returns the most chosen foods, for the divided plate beside the title. */
export function getPlateFoods({ foods }: Insights): Food[] {
  return foods
    .slice(0, WELLS.length)
    .filter((summary) => summary.chosenCount > 0)
    .map((summary) => summary.food);
}
