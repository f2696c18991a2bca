import { useEffect, useMemo, useState } from 'react';
import type { GridItem } from '../foods/FoodGrid';
import { indexFoods } from '../foods/foodSearch';
import { useFoodSearch, type FoodSearch } from '../foods/useFoodSearch';
import {
  getCategoryFoods,
  insertCategoryHeadings,
  LIBRARY_FOODS,
  type CategoryFilter,
} from './libraryCategories';

export interface LibrarySearch extends FoodSearch {
  category: CategoryFilter;
  setCategory: (category: CategoryFilter) => void;
  gridItems: readonly GridItem[];
}

/** Text always searches the whole library, so that a category never hides the food that was typed. */
export function useLibrarySearch(initialCategory: CategoryFilter, initialText = ''): LibrarySearch {
  const [category, setCategory] = useState(initialCategory);
  const foods = useMemo(() => getCategoryFoods(category), [category]);
  const search = useFoodSearch(foods, initialText);
  const hasHeadings = category === 'all' && search.query.text.trim() === '';
  const gridItems = useMemo(
    () => (hasHeadings ? insertCategoryHeadings(search.results) : search.results),
    [hasHeadings, search.results],
  );
  useEffect(() => indexFoods(LIBRARY_FOODS), []);
  return {
    ...search,
    category,
    gridItems,
    setText: (text) => {
      setCategory('all');
      search.setText(text);
    },
    setCategory: (nextCategory) => {
      setCategory(nextCategory);
      search.setText('');
    },
  };
}
