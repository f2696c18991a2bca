import { getLibraryFood } from '@child-meal-menu/catalog/library';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { FoodPicture } from '../../ui/FoodPicture';
import { CATEGORY_FILTERS, CATEGORY_LABELS, type CategoryFilter } from './libraryCategories';
import type { LibrarySearch } from './useLibrarySearch';

const EXAMPLE_FOOD_IDS: Partial<Record<CategoryFilter, string>> = {
  everyday: 'chicken-nuggets',
  breakfast: 'pancakes',
  mains: 'cheese-pizza',
  sides: 'french-fries',
  fruit: 'strawberries',
  vegetables: 'whole-carrot',
  dairy: 'yogurt-cup',
  snacks: 'pretzels',
  sweets: 'ice-cream',
  dips: 'ketchup',
  drinks: 'apple-juice',
};

/** Renders nothing while search has text, which is looked up in every category. */
export function CategoryChips({ search }: { search: LibrarySearch }): ReactElement | null {
  if (search.query.text !== '') return null;
  return (
    <ChipRow label="Categories" isScrollable>
      {CATEGORY_FILTERS.map((category) => {
        const foodId = EXAMPLE_FOOD_IDS[category];
        return (
          <Chip
            key={category}
            role="radio"
            label={CATEGORY_LABELS[category]}
            leading={
              foodId && <FoodPicture food={getLibraryFood(foodId)} size={26} shape="plain" />
            }
            isSelected={category === search.category}
            onPress={() => search.setCategory(category)}
          />
        );
      })}
    </ChipRow>
  );
}
