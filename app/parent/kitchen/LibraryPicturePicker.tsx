import type { Food } from '@child-meal-menu/contracts/food';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FadeIn } from '../../ui/FadeIn';
import { FoodTile } from '../../ui/FoodTile';
import { NavigationHeader } from '../../ui/NavigationHeader';
import { Overlay } from '../../ui/Overlay';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { FoodGrid } from '../foods/FoodGrid';
import { CategoryChips } from './CategoryChips';
import { useLibrarySearch } from './useLibrarySearch';

const TITLE = 'Choose a picture';

interface Props {
  onPick(libraryFood: Food): void;
  onClose(): void;
}

export function LibraryPicturePicker({ onPick, onClose }: Props): ReactElement {
  const search = useLibrarySearch('all');
  const header = (
    <>
      <NavigationHeader title={TITLE} onClose={onClose} />
      <SearchField
        label="Search pictures"
        value={search.query.text}
        onChangeText={search.setText}
      />
      <CategoryChips search={search} />
    </>
  );
  const emptyState = (
    <EmptyState icon={Search} title="No pictures match" message="Try a food that looks similar.">
      <Button label="Show all pictures" onPress={() => search.setText('')} />
    </EmptyState>
  );
  return (
    <Overlay label={TITLE} onRequestClose={onClose}>
      <FadeIn style={styles.fill}>
        <View onAccessibilityEscape={onClose} style={styles.fill}>
          <Screen layout="list" header={header}>
            <FoodGrid
              items={search.gridItems}
              query={search.query}
              emptyState={emptyState}
              renderTile={(food, size) => (
                <FoodTile food={food} size={size} onPress={() => onPick(food)} />
              )}
            />
          </Screen>
        </View>
      </FadeIn>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
