import { splitIntoWeeks, type DateRange } from '../../time/dateRange';
import { getFoodTags, TAG_GROUPS, type Tag, type TagGroup } from '../foods/tagGroups';
import type { Offer } from '../journal/offers';
import type { Plate } from '../journal/plate';
import {
  compareFoodCounts,
  countOffer,
  type Aggregator,
  type Counts,
  type FoodCounts,
  type Meal,
} from './counts';

/** A rate is shown from this many plates that offered the tag. */
export const MIN_RATE_PLATE_COUNT = 3;

export interface WeekRate extends DateRange, Counts {
  /** null below MIN_RATE_PLATE_COUNT. */
  percent: number | null;
}

export interface TagRate extends Counts {
  tag: Tag;
  /** A rounded integer from 0 to 100. */
  percent: number;
  /** The foods that had the tag when they were offered, most chosen first. */
  foods: FoodCounts[];
  /** Every week of the range, oldest first. */
  weeks: WeekRate[];
}

export type TagRates = Record<TagGroup['id'], TagRate[]>;

interface TagTally extends Counts {
  countsByFoodId: Map<string, FoodCounts>;
  /** A week that did not offer the tag has no entry. */
  countsByWeekIndex: Record<number, Counts>;
  lastOfferedPlate?: Plate;
  lastChosenPlate?: Plate;
}

/** Takes the meals of range. The result lists each group's rates, highest first. */
export function createTagRateAggregator(range: DateRange): Aggregator<TagRates> {
  const weeks = splitIntoWeeks(range);
  const tallies = createTallies();
  let weekIndex = 0;

  function addMeal({ plate, offers }: Meal): void {
    const { mealDate } = plate.menu;
    while (mealDate > (weeks[weekIndex]?.endDate ?? mealDate)) weekIndex += 1;

    for (const offer of offers) {
      for (const tag of getFoodTags(offer.food)) {
        countPlateOnce(tallies[tag], plate, offer.isChosen);
        countFoodOffer(tallies[tag].countsByFoodId, offer);
      }
    }
  }

  /** Several foods of one plate can have the same tag. */
  function countPlateOnce(tally: TagTally, plate: Plate, isChosen: boolean): void {
    const weekCounts = (tally.countsByWeekIndex[weekIndex] ??= createCounts());
    if (tally.lastOfferedPlate !== plate) {
      tally.lastOfferedPlate = plate;
      tally.offeredCount += 1;
      weekCounts.offeredCount += 1;
    }
    if (isChosen && tally.lastChosenPlate !== plate) {
      tally.lastChosenPlate = plate;
      tally.chosenCount += 1;
      weekCounts.chosenCount += 1;
    }
  }

  return { addMeal, getResult: () => createTagRates(tallies, weeks) };
}

function createTagRates(tallies: Record<Tag, TagTally>, weeks: DateRange[]): TagRates {
  const rates: TagRates = { textures: [], flavors: [], temperature: [], color: [] };
  for (const group of TAG_GROUPS) {
    rates[group.id] = group.tags
      .filter((tag) => tallies[tag].offeredCount >= MIN_RATE_PLATE_COUNT)
      .map((tag) => createTagRate(tag, tallies[tag], weeks))
      .sort(
        (rate, other) => other.percent - rate.percent || other.offeredCount - rate.offeredCount,
      );
  }
  return rates;
}

function countFoodOffer(countsByFoodId: Map<string, FoodCounts>, { food, isChosen }: Offer): void {
  const counts = countsByFoodId.get(food.id);
  if (counts) {
    counts.food = food;
    countOffer(counts, isChosen);
  } else {
    countsByFoodId.set(food.id, { food, offeredCount: 1, chosenCount: isChosen ? 1 : 0 });
  }
}

function createTallies(): Record<Tag, TagTally> {
  const entries = TAG_GROUPS.flatMap((group) => group.tags).map((tag): [Tag, TagTally] => [
    tag,
    { ...createCounts(), countsByFoodId: new Map(), countsByWeekIndex: {} },
  ]);
  return Object.fromEntries(entries) as Record<Tag, TagTally>;
}

function createTagRate(tag: Tag, tally: TagTally, weeks: DateRange[]): TagRate {
  return {
    tag,
    offeredCount: tally.offeredCount,
    chosenCount: tally.chosenCount,
    percent: getPercent(tally),
    foods: [...tally.countsByFoodId.values()].sort(compareFoodCounts),
    weeks: weeks.map((week, index) => {
      const counts = tally.countsByWeekIndex[index] ?? createCounts();
      const percent = counts.offeredCount >= MIN_RATE_PLATE_COUNT ? getPercent(counts) : null;
      return { ...week, ...counts, percent };
    }),
  };
}

function createCounts(): Counts {
  return { offeredCount: 0, chosenCount: 0 };
}

function getPercent({ offeredCount, chosenCount }: Counts): number {
  return Math.round((100 * chosenCount) / offeredCount);
}
