import { addDays } from '../../time/calendarDate';
import { countDays, isDateInRange, type DateRange } from '../../time/dateRange';
import { getOffers, isEmptyPlate } from '../journal/offers';
import { comparePlates, type Plate } from '../journal/plate';
import { createFoodChangeAggregator, LOOKBACK_DAY_COUNT, type FoodChanges } from './foodChanges';
import { createFoodSummaryAggregator, type FoodSummary } from './foodSummaries';
import { createPlateSummaryAggregator, type PlateSummary } from './plateSummary';
import { createTagRateAggregator, type TagRates } from './tagRates';

/** Every figure of the Insights screen and the Snapshot. */
export interface Insights extends PlateSummary, FoodChanges {
  range: DateRange;
  dayCount: number;
  /** Different foods chosen. */
  chosenFoodCount: number;
  rates: TagRates;
  foods: FoodSummary[];
}

interface InsightsAggregator {
  /**
   * plates may be in any order, but must be later than those of earlier calls. Those outside
   * addLookback(range) are ignored.
   */
  addPlates(plates: readonly Plate[]): void;
  getResult(): Insights;
}

/** Returns the dates whose plates the Insights of range need. */
export function addLookback(range: DateRange): DateRange {
  return { startDate: addDays(range.startDate, -LOOKBACK_DAY_COUNT), endDate: range.endDate };
}

export function createInsightsAggregator(range: DateRange): InsightsAggregator {
  const rangeWithLookback = addLookback(range);
  const foodChanges = createFoodChangeAggregator(range.startDate);
  const foodSummaries = createFoodSummaryAggregator();
  const plateSummary = createPlateSummaryAggregator();
  const tagRates = createTagRateAggregator(range);

  function addPlate(plate: Plate): void {
    const meal = { plate, offers: getOffers(plate), isEmpty: isEmptyPlate(plate) };
    foodChanges.addMeal(meal);
    if (plate.menu.mealDate < range.startDate) return;
    foodSummaries.addMeal(meal);
    plateSummary.addMeal(meal);
    tagRates.addMeal(meal);
  }

  return {
    addPlates(plates) {
      plates
        .filter((plate) => isDateInRange(plate.menu.mealDate, rangeWithLookback))
        .sort(comparePlates)
        .forEach(addPlate);
    },
    getResult() {
      const foods = foodSummaries.getResult();
      return {
        range,
        dayCount: countDays(range),
        chosenFoodCount: foods.filter((summary) => summary.chosenCount > 0).length,
        rates: tagRates.getResult(),
        foods,
        ...plateSummary.getResult(),
        ...foodChanges.getResult(),
      };
    },
  };
}
