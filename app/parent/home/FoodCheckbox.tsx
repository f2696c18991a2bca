import type { Food } from '@child-meal-menu/contracts/food';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { CheckMark } from '../../ui/CheckMark';
import { FoodPicture } from '../../ui/FoodPicture';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';

const PICTURE_SIZE = 60;
/** Taller text moves below the picture at full width, as large text does. */
const MAX_INLINE_TEXT_HEIGHT = 2 * PICTURE_SIZE;

interface Props {
  food: Food;
  isChecked: boolean;
  onPress(): void;
}

export function FoodCheckbox({ food, isChecked, onPress }: Props): ReactElement {
  const [hasOverflow, setHasOverflow] = useState(false);
  const isStacked = useIsLargeText() || hasOverflow;

  function checkTextHeight({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > MAX_INLINE_TEXT_HEIGHT) setHasOverflow(true);
  }

  const texts = (
    <View onLayout={checkTextHeight}>
      <Text variant="rowTitle">{food.name}</Text>
      {food.servingNote !== '' && (
        <Text variant="caption" color="textSecondary">
          {food.servingNote}
        </Text>
      )}
    </View>
  );
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={styles.checkbox}
    >
      <View style={styles.row}>
        <FoodPicture food={food} size={PICTURE_SIZE} />
        <View style={styles.middle}>{!isStacked && texts}</View>
        <CheckMark isChecked={isChecked} />
      </View>
      {isStacked && texts}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  middle: { flex: 1 },
});
