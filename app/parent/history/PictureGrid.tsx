import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FoodPicture } from '../../ui/FoodPicture';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';

export const PICTURE_GAP = SPACING.xs;
const MAX_ROW_COUNT = 2;

interface Props {
  foods: Food[];
  size: number;
  columnCount: number;
  /** Gray, and aligned to the right. */
  isMuted?: boolean;
}

/** If foods do not fit, the last cell counts the rest. */
export function PictureGrid({ foods, size, columnCount, isMuted = false }: Props): ReactElement {
  const { colors } = useTheme();
  const cellCount = columnCount * MAX_ROW_COUNT;
  const visibleFoods = foods.length > cellCount ? foods.slice(0, cellCount - 1) : foods;
  const hiddenCount = foods.length - visibleFoods.length;
  const cellStyle = { width: size, height: size, borderRadius: size / 4 };
  return (
    <View
      style={[
        styles.grid,
        isMuted && styles.trailing,
        { width: columnCount * (size + PICTURE_GAP) },
      ]}
    >
      {visibleFoods.map((food, index) => (
        // An index key lets FlashList recycle the picture for another Plate.
        <FoodPicture key={index} food={food} size={size} isMuted={isMuted} />
      ))}
      {hiddenCount > 0 && (
        <View style={[styles.countCell, cellStyle, { backgroundColor: colors.background }]}>
          <Text
            variant="captionBold"
            color="textSecondary"
            maxFontSizeMultiplier={1}
            numberOfLines={1}
          >{`+${hiddenCount}`}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: PICTURE_GAP },
  trailing: { justifyContent: 'flex-end' },
  countCell: { alignItems: 'center', justifyContent: 'center' },
});
