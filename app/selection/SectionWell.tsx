import type { Section } from '@child-meal-menu/contracts/menu';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FoodPicture } from '../ui/FoodPicture';
import { Text } from '../ui/Text';
import { RADII, useTheme } from '../ui/theme';
import type { Size } from '../ui/useLayoutSize';
import { Grid } from './Grid';
import { getSlotLayout } from './selectionBarLayout';
import { LINE_HEIGHT_RATIO } from './textFit';
import { Well } from './Tray';

const MIN_FONT_SIZE = 12;
/** A well that cannot fit one row of slots this wide drops its name, to make room for more rows. */
const MIN_NAMED_SLOT_EM = 2;

interface Props extends Size {
  section: Section;
  /** In the order in which they were picked. */
  selectedFoodIds: string[];
  slotCount: number;
  maxSlotSize: number;
  isCurrent: boolean;
  radius: number;
}

export const SectionWell = memo(function SectionWell({
  section,
  selectedFoodIds,
  slotCount,
  maxSlotSize,
  isCurrent,
  width,
  height,
  radius,
}: Props): ReactElement {
  const { colors } = useTheme();
  const foods = selectedFoodIds.flatMap((id) => section.foods.filter((food) => food.id === id));
  const padding = Math.round(Math.min(width, height) / 11);
  const gap = Math.round(padding / 2);
  const fontSize = Math.max(MIN_FONT_SIZE, Math.round(height / 6));
  const isNamed = width >= fontSize * MIN_NAMED_SLOT_EM * (slotCount + 1);
  const labelHeight = isNamed ? fontSize * LINE_HEIGHT_RATIO : 0;
  const slotArea = { width: width - 2 * padding, height: height - 2 * padding - labelHeight };
  const { columnCount, slotSize } = getSlotLayout(slotCount, slotArea, gap, maxSlotSize);
  const emptySlot = {
    width: slotSize,
    height: slotSize,
    borderWidth: slotSize > 32 ? 2.5 : 1.5,
    borderColor: colors.chartBar,
  };
  const outline = {
    borderWidth: Math.round(height / 28),
    borderRadius: radius,
    borderColor: colors.accent,
  };
  const foodNames = foods.map((food) => food.name).join(', ');
  return (
    <Well
      accessible
      role="img"
      aria-label={`${section.name}: ${foodNames || 'nothing chosen'}`}
      style={{ width, height, borderRadius: radius }}
    >
      <Grid
        items={[...Array(slotCount).keys()]}
        columnCount={columnCount}
        gap={gap}
        renderItem={(index) =>
          foods[index] ? (
            <FoodPicture key={foods[index].id} food={foods[index]} size={slotSize} shape="circle" />
          ) : (
            <View key={index} style={[styles.emptySlot, emptySlot]} />
          )
        }
      />
      {labelHeight > 0 && (
        <Text
          variant="label"
          color={isCurrent ? 'accent' : 'textSecondary'}
          allowFontScaling={false}
          numberOfLines={1}
          style={{
            maxWidth: slotArea.width,
            marginTop: gap / 2,
            fontSize,
            lineHeight: labelHeight,
          }}
        >
          {section.name}
        </Text>
      )}
      {isCurrent && <View style={[StyleSheet.absoluteFill, outline]} />}
    </Well>
  );
});

const styles = StyleSheet.create({
  emptySlot: { borderStyle: 'dashed', borderRadius: RADII.pill, opacity: 0.65 },
});
