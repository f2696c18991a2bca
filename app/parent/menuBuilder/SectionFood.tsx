import type { ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { FoodPicture } from '../../ui/FoodPicture';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { KitchenItem } from '../kitchen/kitchenItems';

/** Three lines at the default text size. */
const MAX_NAME_HEIGHT = 50;

interface Props {
  item: KitchenItem;
  /** null makes a full-width row. */
  tileSize: number | null;
  onPress(): void;
  onNameOverflow(): void;
}

export function SectionFood({ item, tileSize, onPress, onNameOverflow }: Props): ReactElement {
  const { food, isOutOfStock } = item;

  function checkNameHeight({ nativeEvent }: LayoutChangeEvent): void {
    if (nativeEvent.layout.height > MAX_NAME_HEIGHT) onNameOverflow();
  }

  const isRow = tileSize === null;
  const textStyle = isRow ? undefined : styles.tileText;
  return (
    <Touchable onPress={() => onPress()} style={isRow ? styles.row : { width: tileSize }}>
      <FoodPicture food={food} size={tileSize ?? MIN_TARGET_SIZE} isMuted={isOutOfStock} />
      <View style={isRow ? styles.rowTexts : styles.tileTexts}>
        <Text variant="tileLabel" style={textStyle} onLayout={checkNameHeight}>
          {food.name}
        </Text>
        {isOutOfStock && (
          <Text variant="caption" color="onNotice" style={textStyle}>
            Out for now
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  rowTexts: { flex: 1 },
  // The name borrows from the gap between tiles, so that "Strawberries" stays on one line.
  tileTexts: { marginTop: SPACING.xs, marginHorizontal: -3 },
  tileText: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
});
