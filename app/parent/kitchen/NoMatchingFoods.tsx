import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { formatFoodCount } from '../foods/foodCount';
import { searchFoods } from '../foods/foodSearch';
import type { FoodSearch } from '../foods/useFoodSearch';
import { useParentNavigation } from '../navigation/routes';
import { LIBRARY_FOODS } from './libraryCategories';

/** Offers each way out of a search with no result: fewer filters, the library, a custom food. */
export function NoMatchingFoods({ search }: { search: FoodSearch }): ReactElement {
  const navigation = useParentNavigation();
  const text = search.query.text.trim();
  const hasFilters = search.query.tags.length > 0;
  const libraryMatchCount = hasFilters ? 0 : searchFoods(LIBRARY_FOODS, search.query).length;
  return (
    <EmptyState
      icon={Search}
      title="No foods match"
      message={getMessage(hasFilters, libraryMatchCount)}
    >
      {hasFilters && <Button label="Clear filters" onPress={() => search.setTags([])} />}
      {libraryMatchCount > 0 && (
        <Button
          label="Find it in the library"
          onPress={() => navigation.navigate('Library', { searchText: text })}
        />
      )}
      {text !== '' && (
        <Button
          label={`Create “${text}”`}
          icon={Plus}
          variant={hasFilters || libraryMatchCount > 0 ? 'secondary' : 'primary'}
          onPress={() => navigation.navigate('FoodForm', { name: text })}
        />
      )}
    </EmptyState>
  );
}

function getMessage(hasFilters: boolean, libraryMatchCount: number): string {
  if (hasFilters) return 'Try it with fewer filters.';
  if (libraryMatchCount === 0) return 'You can add it with your own photo.';
  return `The library has ${formatFoodCount(libraryMatchCount)} like this.`;
}
