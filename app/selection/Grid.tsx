import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props<Item> {
  items: Item[];
  columnCount: number;
  gap: number;
  /** Returns an element with a key. */
  renderItem: (item: Item) => ReactElement;
}

/** Explicit rows, because a wrapping row can break early when widths round to device pixels. */
export function Grid<Item>({ items, columnCount, gap, renderItem }: Props<Item>): ReactElement {
  const rowCount = Math.ceil(items.length / columnCount);
  return (
    <View style={{ gap }}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {items.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map(renderItem)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
