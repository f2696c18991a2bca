import type { Food } from '@child-meal-menu/contracts/food';
import { useEffect, useMemo, useState } from 'react';
import { indexFoods, searchFoods, type FoodQuery } from './foodSearch';
import type { Tag } from './tagGroups';

export interface FoodSearch {
  query: FoodQuery;
  results: readonly Food[];
  setText: (text: string) => void;
  setTags: (tags: readonly Tag[]) => void;
}

export function useFoodSearch(foods: readonly Food[], initialText = ''): FoodSearch {
  const [query, setQuery] = useState<FoodQuery>({ text: initialText, tags: [] });
  useEffect(() => indexFoods(foods), [foods]);
  return {
    query,
    results: useMemo(() => searchFoods(foods, query), [foods, query]),
    setText: (text) => setQuery((previous) => ({ ...previous, text })),
    setTags: (tags) => setQuery((previous) => ({ ...previous, tags })),
  };
}
