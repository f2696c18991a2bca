import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DividedPlate } from '../../ui/DividedPlate';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useContentWidth } from '../../ui/useContentWidth';
import type { Plate } from '../journal/plate';
import { describeMissingChoice, getOfferedLabel } from './historyText';
import { PICTURE_GAP, PictureGrid } from './PictureGrid';

const CHOSEN_SIZE = 54;
const OTHER_SIZE = 32;
const EMPTY_PLATE_WIDTH = 72;
const MIN_OTHER_WIDTH = 2 * (OTHER_SIZE + PICTURE_GAP);

interface Props {
  plate: Plate;
  chosenFoods: Food[];
  otherFoods: Food[];
}

/** The chosen foods, with the other offered foods small and gray beside them. Fills a Card. */
export function PlatePictures({ plate, chosenFoods, otherFoods }: Props): ReactElement {
  const width = useContentWidth() - 2 * SPACING.lg;
  const hasChosenFood = chosenFoods.length > 0;
  const chosenColumnCount = Math.min(
    chosenFoods.length,
    countColumns(width - MIN_OTHER_WIDTH, CHOSEN_SIZE),
  );
  const chosenWidth = hasChosenFood
    ? chosenColumnCount * (CHOSEN_SIZE + PICTURE_GAP)
    : EMPTY_PLATE_WIDTH;
  const otherColumnCount = countColumns(width - chosenWidth, OTHER_SIZE);
  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {hasChosenFood ? (
          <PictureGrid foods={chosenFoods} size={CHOSEN_SIZE} columnCount={chosenColumnCount} />
        ) : (
          <DividedPlate width={EMPTY_PLATE_WIDTH} />
        )}
        <PictureGrid foods={otherFoods} size={OTHER_SIZE} columnCount={otherColumnCount} isMuted />
      </View>
      <View style={[styles.row, styles.labels]}>
        <Text variant="caption" color="textSecondary">
          {hasChosenFood ? 'Chosen' : describeMissingChoice(plate)}
        </Text>
        {otherFoods.length > 0 && (
          <Text variant="caption" color="textSecondary" style={styles.offeredLabel}>
            {getOfferedLabel(hasChosenFood)}
          </Text>
        )}
      </View>
    </View>
  );
}

function countColumns(width: number, pictureSize: number): number {
  return Math.floor(width / (pictureSize + PICTURE_GAP));
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  row: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  labels: { alignItems: 'flex-start', gap: SPACING.xs },
  offeredLabel: { flexShrink: 0 },
});
