import type { Food } from '@child-meal-menu/contracts/food';
import { MAX_SECTION_FOOD_COUNT } from '@child-meal-menu/contracts/menu';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReader } from '../../storage/hooks';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useContentWidth } from '../../ui/useContentWidth';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { getKitchenItems } from '../menus/composeMenu';
import type { TemplateSection } from '../menus/menuTemplates';
import { useParentClient } from '../ParentClientContext';
import { AddFoodsButton } from './AddFoodsButton';
import { SectionFood } from './SectionFood';
import { SectionFoodSheet } from './SectionFoodSheet';

const MIN_TILE_SIZE = 72;
const TILE_GAP = SPACING.sm;

interface Props {
  section: TemplateSection;
  onChange(foodIds: string[]): void;
  onAddFoods(): void;
}

/** A grid of tiles, which becomes a list once a long name or large text does not fit under a tile. */
export function SectionFoods({ section, onChange, onAddFoods }: Props): ReactElement {
  const items = getKitchenItems(useReader(useParentClient().store), [section]);
  const [openFood, setOpenFood] = useState<Food | null>(null);
  const [hasOverflow, setHasOverflow] = useState(false);
  const isList = useIsLargeText() || hasOverflow;
  const { fontScale } = useWindowDimensions();
  const rowWidth = useContentWidth() - 2 * SPACING.lg + TILE_GAP;
  const columnCount = Math.floor(rowWidth / (MIN_TILE_SIZE * fontScale + TILE_GAP));
  const tileSize =
    isList || items.length === 0 ? null : Math.floor(rowWidth / columnCount) - TILE_GAP;
  return (
    <View style={styles.foods}>
      {items.map((item) => (
        <SectionFood
          key={item.id}
          item={item}
          tileSize={tileSize}
          onPress={() => setOpenFood(item.food)}
          onNameOverflow={() => setHasOverflow(true)}
        />
      ))}
      {items.length < MAX_SECTION_FOOD_COUNT ? (
        <AddFoodsButton sectionName={section.name} tileSize={tileSize} onPress={onAddFoods} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {`A section holds up to ${MAX_SECTION_FOOD_COUNT} foods.`}
        </Text>
      )}
      <SectionFoodSheet
        food={openFood}
        foodIds={section.foodIds}
        onChange={onChange}
        onClose={() => setOpenFood(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  foods: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
});
