import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FoodPicture } from '../../ui/FoodPicture';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { useContentWidth } from '../../ui/useContentWidth';

const MIN_PICTURE_SIZE = 52;
const PICTURE_GAP = SPACING.sm;

/** One line of pictures on a Card. The foods that do not fit are counted in its last cell. */
export function FoodStrip({ foods }: { foods: Food[] }): ReactElement {
  const { colors } = useTheme();
  const rowWidth = useContentWidth() - 2 * SPACING.lg + PICTURE_GAP;
  const cellCount = Math.floor(rowWidth / (MIN_PICTURE_SIZE + PICTURE_GAP));
  const size = rowWidth / cellCount - PICTURE_GAP;
  const shownFoods = foods.length > cellCount ? foods.slice(0, cellCount - 1) : foods;
  return (
    <View
      accessible
      role="img"
      aria-label={`On the menu: ${foods.map((food) => food.name).join(', ')}`}
      style={styles.strip}
    >
      {shownFoods.map((food) => (
        <FoodPicture key={food.id} food={food} size={size} />
      ))}
      {shownFoods.length < foods.length && (
        <View
          style={[styles.counter, { borderRadius: size / 4, backgroundColor: colors.background }]}
        >
          <Text variant="label" color="textSecondary">
            {`+${foods.length - shownFoods.length}`}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: PICTURE_GAP },
  counter: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
