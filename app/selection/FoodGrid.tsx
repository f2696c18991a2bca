import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface Props {
  foods: Food[];
  columnCount: number;
  gap: number;
  /** Returns an element with a key. */
  renderFood(food: Food): ReactElement;
}

/** Explicit rows, because a wrapping row can break early when widths round to device pixels. */
export function FoodGrid({ foods, columnCount, gap, renderFood }: Props): ReactElement {
  const rowCount = Math.ceil(foods.length / columnCount);
  return (
    <View style={{ gap }}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.row, { gap }]}>
          {foods.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount).map(renderFood)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
});
