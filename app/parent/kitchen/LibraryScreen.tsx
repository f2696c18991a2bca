import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../ui/Button';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { FilterChips } from '../foods/FilterChips';
import type { ScreenProps } from '../navigation/routes';
import { useIsKeyboardOpen } from '../onboarding/useIsKeyboardOpen';
import { CategoryChips } from './CategoryChips';
import { KitchenCounter } from './KitchenCounter';
import { LibraryGrid } from './LibraryGrid';
import { useLibrarySearch } from './useLibrarySearch';

/** In a shorter window the categories scroll with the grid, which needs the room. */
const MIN_HEIGHT_WITH_FIXED_CATEGORIES = 640;

export function LibraryScreen({ navigation, route }: ScreenProps<'Library'>): ReactElement {
  const search = useLibrarySearch('all', route.params?.searchText);
  const hasResults = search.results.length > 0;
  const isKeyboardOpen = useIsKeyboardOpen();
  const { height, fontScale } = useWindowDimensions();
  const hasFixedCategories = height / fontScale >= MIN_HEIGHT_WITH_FIXED_CATEGORIES;
  const categories = <CategoryChips search={search} />;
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
      {hasFixedCategories && categories}
    </>
  );
  const gridHeader = (
    <>
      {!hasFixedCategories && categories}
      <FilterChips search={search} />
      {hasResults && (
        <Text variant="caption" color="textSecondary">
          Tap a food to add it to your kitchen.
        </Text>
      )}
    </>
  );
  const footer = hasResults && !isKeyboardOpen && (
    <Button label="Done" onPress={navigation.goBack} />
  );
  return (
    <Screen layout="list" header={header} footer={footer}>
      <LibraryGrid search={search} header={gridHeader} />
    </Screen>
  );
}
