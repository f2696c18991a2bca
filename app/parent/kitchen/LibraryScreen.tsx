import type { ReactElement } from 'react';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { FilterChips } from '../foods/FilterChips';
import type { ScreenProps } from '../navigation/routes';
import { CategoryChips } from './CategoryChips';
import { KitchenCounter } from './KitchenCounter';
import { LibraryGrid } from './LibraryGrid';
import { useLibrarySearch } from './useLibrarySearch';

export function LibraryScreen({ navigation, route }: ScreenProps<'Library'>): ReactElement {
  const search = useLibrarySearch('all', route.params?.searchText);
  const header = (
    <>
      <NavigationHeader
        title="Library"
        onBack={() => navigation.goBack()}
        trailing={<KitchenCounter />}
      />
      <SearchField
        label="Search the library"
        value={search.query.text}
        onChangeText={search.setText}
      />
      <CategoryChips value={search.category} onChange={search.setCategory} />
    </>
  );
  return (
    <Screen layout="list" header={header}>
      <LibraryGrid search={search} header={<FilterChips search={search} />} />
    </Screen>
  );
}
