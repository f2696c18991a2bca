import {
  CATEGORIES,
  findLibraryEntry,
  getLibraryFood,
  LIBRARY,
  type Category,
} from '@child-meal-menu/catalog/library';
import type { Food } from '@child-meal-menu/contracts/food';
import type { GridItem } from '../foods/FoodGrid';

export type CategoryFilter = 'everyday' | 'all' | Category;

export const CATEGORY_FILTERS: readonly CategoryFilter[] = ['everyday', 'all', ...CATEGORIES];

export const CATEGORY_LABELS: Record<CategoryFilter, string> = {
  everyday: 'Everyday',
  all: 'All',
  breakfast: 'Breakfast',
  mains: 'Mains',
  sides: 'Sides',
  fruit: 'Fruit',
  vegetables: 'Vegetables',
  dairy: 'Dairy',
  snacks: 'Snacks',
  sweets: 'Sweets',
  dips: 'Dips and spreads',
  drinks: 'Drinks',
};

export const LIBRARY_FOODS: readonly Food[] = LIBRARY.map((entry) => entry.food);

/** The most common children's foods, with a mix of meals in the first rows. */
const EVERYDAY_FOOD_IDS = [
  'chicken-nuggets',
  'french-fries',
  'plain-pasta',
  'cheese-pizza',
  'apple-slices',
  'banana',
  'toast',
  'crackers',
  'yogurt-cup',
  'mac-and-cheese',
  'milk',
  'water',
  'pancakes',
  'strawberries',
  'white-rice',
  'oat-rings',
  'string-cheese',
  'apple-juice',
  'grilled-cheese',
  'fish-sticks',
  'waffles',
  'green-grapes',
  'cucumber-slices',
  'carrot-sticks',
  'peanut-butter-and-jelly',
  'hot-dog',
  'white-bread',
  'pretzels',
  'potato-chips',
  'applesauce',
  'scrambled-eggs',
  'blueberries',
  'granola-bar',
  'chocolate-chip-cookies',
  'ice-cream',
  'ketchup',
];

export function getCategoryFoods(category: CategoryFilter): readonly Food[] {
  if (category === 'all') return LIBRARY_FOODS;
  if (category === 'everyday') return EVERYDAY_FOOD_IDS.map(getLibraryFood);
  return filterByCategory(LIBRARY_FOODS, category);
}

/** Returns library foods in category order, with a heading before each non-empty category. */
export function insertCategoryHeadings(foods: readonly Food[]): GridItem[] {
  return CATEGORIES.flatMap((category) => {
    const categoryFoods = filterByCategory(foods, category);
    return categoryFoods.length > 0 ? [CATEGORY_LABELS[category], ...categoryFoods] : [];
  });
}

function filterByCategory(foods: readonly Food[], category: Category): Food[] {
  return foods.filter((food) => findLibraryEntry(food.id)?.category === category);
}
