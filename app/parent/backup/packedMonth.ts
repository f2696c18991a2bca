import { FoodSchema, type Food } from '@child-meal-menu/contracts/food';
import {
  MAX_SECTION_COUNT,
  MAX_SECTION_FOOD_COUNT,
  MenuSchema,
  SectionSchema,
} from '@child-meal-menu/contracts/menu';
import * as v from 'valibot';
import { getMonth } from '../../time/calendarDate';
import { PlateSchema, type Plate } from '../journal/plate';
import { BackupError } from './BackupError';

const PackedSectionSchema = v.object({
  ...v.omit(SectionSchema, ['foods']).entries,
  foodIndexes: v.pipe(v.array(v.number()), v.minLength(1), v.maxLength(MAX_SECTION_FOOD_COUNT)),
});

const PackedMenuSchema = v.object({
  ...MenuSchema.entries,
  sections: v.pipe(v.array(PackedSectionSchema), v.minLength(1), v.maxLength(MAX_SECTION_COUNT)),
});

/** Copies of foods are most of a Plate, so a month lists each distinct copy once. */
export const PackedMonthSchema = v.object({
  foods: v.array(FoodSchema),
  plates: v.array(v.object({ ...PlateSchema.entries, menu: PackedMenuSchema })),
});
type PackedMonth = v.InferOutput<typeof PackedMonthSchema>;

export function packMonth(plates: readonly Plate[]): PackedMonth {
  const distinctFoods: Food[] = [];
  const indexesByJson = new Map<string, number>();

  function getFoodIndex(food: Food): number {
    const json = JSON.stringify(food);
    const index = indexesByJson.get(json) ?? distinctFoods.push(food) - 1;
    indexesByJson.set(json, index);
    return index;
  }

  const packedPlates = plates.map((plate) => {
    const sections = plate.menu.sections.map(({ foods, ...section }) => ({
      ...section,
      foodIndexes: foods.map(getFoodIndex),
    }));
    return { ...plate, menu: { ...plate.menu, sections } };
  });
  return { foods: distinctFoods, plates: packedPlates };
}

export function unpackMonth({ foods, plates }: PackedMonth, month: string): Plate[] {
  function getFood(index: number): Food {
    const food = foods[index];
    if (!food) throw new BackupError('damaged', `Month ${month} has no food at index ${index}`);
    return food;
  }

  return plates.map((plate) => {
    if (getMonth(plate.menu.mealDate) !== month) {
      throw new BackupError('damaged', `Plate ${plate.id} is not in month ${month}`);
    }
    const sections = plate.menu.sections.map(({ foodIndexes, ...section }) => ({
      ...section,
      foods: foodIndexes.map(getFood),
    }));
    return { ...plate, menu: { ...plate.menu, sections } };
  });
}
