import type { Food } from '@child-meal-menu/contracts/food';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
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
      <CategoryChips value={search.category} onChange={search.setCategory} />
    </>
  );
  const emptyState = (
    <EmptyState icon={Search} title="No pictures match" message="Try a food that looks similar.">
      <Button label="Show all pictures" onPress={() => search.setText('')} />
    </EmptyState>
  );
  return (
    <Overlay label={TITLE} onRequestClose={onClose}>
      <Screen layout="list" header={header}>
        <FoodGrid
          items={search.gridItems}
          query={search.query}
          emptyState={emptyState}
          renderTile={(food) => <FoodTile food={food} onPress={() => onPick(food)} />}
        />
      </Screen>
    </Overlay>
  );
}
