import type { ReactElement, ReactNode } from 'react';
import { FoodGrid } from '../foods/FoodGrid';
import { LibraryTile } from './LibraryTile';
import { NoMatchingFoods } from './NoMatchingFoods';
import { useFoodRemoval } from './useFoodRemoval';
import type { LibrarySearch } from './useLibrarySearch';

interface Props {
  search: LibrarySearch;
  /** Scrolls with the grid. */
  header: ReactNode;
}

/** Library foods that a tap adds to the kitchen, and a second tap removes. */
export function LibraryGrid({ search, header }: Props): ReactElement {
  const removal = useFoodRemoval();
  return (
    <>
      <FoodGrid
        items={search.gridItems}
        query={search.query}
        header={header}
        emptyState={<NoMatchingFoods search={search} />}
        renderTile={(food, size) => (
          <LibraryTile food={food} size={size} onRemove={removal.requestRemoval} />
        )}
      />
      {removal.sheet}
    </>
  );
}
