import { splitIntoWeeks, type DateRange } from '../../time/dateRange';
import { getFoodTags, TAG_GROUPS, type Tag, type TagGroup } from '../foods/tagGroups';
import type { Offer } from '../journal/offers';
import { compareFoodCounts, countOffer, type Counts, type FoodCounts, type Meal } from './counts';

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
}

/** Returns each group's rates, highest first. meals must be in range, oldest first. */
export function computeTagRates(meals: Meal[], range: DateRange): TagRates {
  const weeks = splitIntoWeeks(range);
  const tallies = tallyTags(meals, weeks);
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

function tallyTags(meals: Meal[], weeks: DateRange[]): Record<Tag, TagTally> {
  const tallies = createTallies();
  let weekIndex = 0;
  for (const { plate, offers } of meals) {
    const { mealDate } = plate.menu;
    while (mealDate > (weeks[weekIndex]?.endDate ?? mealDate)) weekIndex += 1;

    const offeredTags = new Set<Tag>();
    const chosenTags = new Set<Tag>();
    for (const offer of offers) {
      for (const tag of getFoodTags(offer.food)) {
        offeredTags.add(tag);
        if (offer.isChosen) chosenTags.add(tag);
        countFoodOffer(tallies[tag].countsByFoodId, offer);
      }
    }
    for (const tag of offeredTags) {
      const isChosen = chosenTags.has(tag);
      countOffer(tallies[tag], isChosen);
      countOffer((tallies[tag].countsByWeekIndex[weekIndex] ??= createCounts()), isChosen);
    }
  }
  return tallies;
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
