import type { Food } from '@child-meal-menu/contracts/food';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { FoodTile } from '../../ui/FoodTile';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { TabHeader } from '../../ui/TabHeader';
import { useFoodSearch } from '../foods/useFoodSearch';
import { FoodSheet } from './FoodSheet';
import { KitchenCounter } from './KitchenCounter';
import { KitchenGrid } from './KitchenGrid';
import { SwipeToRemove } from './SwipeToRemove';
import { useFoodRemoval } from './useFoodRemoval';
import { getAvailabilityProps, useKitchen } from './useKitchen';

const TILE_ACTIONS = [{ name: 'remove', label: 'Remove from kitchen' }];

export function KitchenScreen(): ReactElement {
  const kitchen = useKitchen();
  const search = useFoodSearch(kitchen.foods);
  const removal = useFoodRemoval();
  const [openFoodId, setOpenFoodId] = useState<string | null>(null);

  function renderTile(food: Food, size: number): ReactElement {
    return (
      <SwipeToRemove onRemove={() => removal.requestRemoval(food.id)}>
        <FoodTile
          food={food}
          size={size}
          {...getAvailabilityProps(kitchen, food.id)}
          accessibilityActions={TILE_ACTIONS}
          onAccessibilityAction={() => removal.requestRemoval(food.id)}
          onPress={() => {
            Keyboard.dismiss();
            setOpenFoodId(food.id);
          }}
        />
      </SwipeToRemove>
    );
  }

  const header = (
    <>
      <TabHeader title="Kitchen" trailing={<KitchenCounter />} />
      {kitchen.foods.length > 0 && (
        <SearchField
          label="Search your foods"
          value={search.query.text}
          onChangeText={search.setText}
        />
      )}
    </>
  );
  return (
    <Screen layout="list" header={header}>
      <KitchenGrid kitchen={kitchen} search={search} isAddPrimary renderTile={renderTile} />
      <FoodSheet
        item={openFoodId === null ? undefined : kitchen.itemsById.get(openFoodId)}
        isLocked={openFoodId !== null && kitchen.lockedFoodIds.has(openFoodId)}
        onRemove={removal.requestRemoval}
        onClose={() => setOpenFoodId(null)}
      />
      {removal.sheet}
    </Screen>
  );
}
