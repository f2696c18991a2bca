import type { Food } from '@child-meal-menu/contracts/food';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SectionHeading } from '../../ui/SectionHeading';
import { SPACING } from '../../ui/theme';
import type { FoodQuery } from './foodSearch';
import { TILE_GAP, useTileColumns } from './useTileColumns';

/** Gives every phone three columns at the default text size. */
const MAX_TILE_SIZE = 130;
const CELL_PADDING = TILE_GAP / 2;

/** A food, or the text of a heading that spans the grid. */
export type GridItem = Food | string;

interface Props {
  items: readonly GridItem[];
  /** The grid scrolls to its top when this changes. */
  query: FoodQuery;
  /** Cells are recycled, so a tile must keep no state that belongs to one food. */
  renderTile(food: Food, size: number): ReactElement;
  /** Scrolls with the grid. */
  header?: ReactNode;
  emptyState: ReactNode;
}

/** A virtualized grid for a Screen with the list layout. Larger text gets fewer columns. */
export function FoodGrid({ items, query, renderTile, header, emptyState }: Props): ReactElement {
  const listRef = useRef<FlashListRef<GridItem>>(null);
  const { columnCount, tileSize } = useTileColumns(MAX_TILE_SIZE);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      numColumns={columnCount}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      overrideItemLayout={(layout, item) => {
        layout.span = typeof item === 'string' ? columnCount : 1;
      }}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          {typeof item === 'string' ? <SectionHeading title={item} /> : renderTile(item, tileSize)}
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.cell}>{emptyState}</View>}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen - CELL_PADDING, paddingBottom: SPACING.sm },
  header: {
    gap: SPACING.md,
    paddingHorizontal: CELL_PADDING,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  cell: { paddingHorizontal: CELL_PADDING, paddingBottom: SPACING.md },
});
