import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DividedPlate } from '../../ui/DividedPlate';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { getAvailableChosenFoods } from '../journal/offers';
import type { Plate } from '../journal/plate';
import { useToday } from '../journal/useToday';
import { SLOT_LABELS } from '../menus/slotLabels';
import { describeMissingChoice, formatDayHeading, formatPlateTime } from './historyText';

export function PlateSummary({ plate }: { plate: Plate }): ReactElement {
  const { title, slot, mealDate } = plate.menu;
  const today = useToday();
  const isLargeText = useIsLargeText();
  const chosenFoods = getAvailableChosenFoods(plate);
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text role="heading" variant="heading">
          {formatDayHeading(mealDate, today)}
        </Text>
        {title !== SLOT_LABELS[slot] && <Text color="textSecondary">{title}</Text>}
        <Text variant="caption" color="textSecondary">
          {formatPlateTime(plate)}
        </Text>
        {chosenFoods.length === 0 && (
          <Text variant="captionBold">{describeMissingChoice(plate)}</Text>
        )}
      </View>
      {!isLargeText && <DividedPlate width={104} foods={chosenFoods} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingBottom: SPACING.xs },
  texts: { flex: 1 },
});
