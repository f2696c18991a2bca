import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { EmptyState } from '../../ui/EmptyState';
import { SPACING } from '../../ui/theme';
import { FilterChips } from '../foods/FilterChips';
import { FoodGrid } from '../foods/FoodGrid';
import type { FoodSearch } from '../foods/useFoodSearch';
import { AddFoodButtons } from './AddFoodButtons';
import { KitchenLimitNotice } from './KitchenLimitNotice';
import { NoMatchingFoods } from './NoMatchingFoods';
import type { Kitchen } from './useKitchen';

interface Props {
  kitchen: Kitchen;
  search: FoodSearch;
  /** Whether adding a food is the main action of the screen. */
  isAddPrimary: boolean;
  renderTile(food: Food, size: number): ReactElement;
}

/** The kitchen's foods with their filters and the ways to add more. */
export function KitchenGrid({ kitchen, search, isAddPrimary, renderTile }: Props): ReactElement {
  if (kitchen.foods.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        <EmptyState
          title="Your kitchen is empty"
          message="Add the foods you have at home. Menus are made from them."
        >
          <AddFoodButtons isPrimary />
        </EmptyState>
      </ScrollView>
    );
  }
  const hasResults = search.results.length > 0;
  const header = (
    <>
      <FilterChips search={search} />
      {hasResults && (
        <AddFoodButtons isPrimary={isAddPrimary} searchText={search.query.text.trim()} />
      )}
      {hasResults && kitchen.lockedFoodIds.size > 0 && <KitchenLimitNotice reason="overLimit" />}
    </>
  );
  return (
    <FoodGrid
      items={search.results}
      query={search.query}
      header={header}
      emptyState={<NoMatchingFoods search={search} />}
      renderTile={renderTile}
    />
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingHorizontal: SPACING.screen },
});
