import type { Food } from '@child-meal-menu/contracts/food';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { FoodPicture } from '../../ui/FoodPicture';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useAction } from '../../ui/useAction';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { CONSUMPTION_LABELS } from '../journal/consumptionLabels';
import { toggleConsumptionStatus } from '../journal/editPlates';
import {
  CONSUMPTION_STATUSES,
  getPlateKey,
  type ConsumptionStatus,
  type Plate,
} from '../journal/plate';
import { useParentClient } from '../ParentClientContext';

/** A chosen food with its optional consumption status. Pressing the selected status clears it. */
export function ChosenFood({ plate, food }: { plate: Plate; food: Food }): ReactElement {
  const { store } = useParentClient();
  const isLargeText = useIsLargeText();
  const toggle = useAction(
    (status: ConsumptionStatus) =>
      toggleConsumptionStatus(store, getPlateKey(plate), food.id, status),
    'Couldn’t save that. Please try again.',
  );
  return (
    <>
      <View accessible style={[styles.summary, !isLargeText && styles.row]}>
        <FoodPicture food={food} size={64} />
        <View style={styles.texts}>
          <Text variant="captionBold" color="accent">
            Chosen
          </Text>
          <Text variant="rowTitle">{food.name}</Text>
          {food.servingNote !== '' && (
            <Text variant="caption" color="textSecondary">
              {food.servingNote}
            </Text>
          )}
        </View>
      </View>
      <ChipRow label={`How much was eaten: ${food.name}`}>
        {CONSUMPTION_STATUSES.map((status) => (
          <Chip
            key={status}
            role="checkbox"
            label={CONSUMPTION_LABELS[status]}
            aria-label={`${CONSUMPTION_LABELS[status]}: ${food.name}`}
            isStretched
            isSelected={plate.consumptionStatuses[food.id] === status}
            onPress={() => toggle.run(status)}
          />
        ))}
      </ChipRow>
    </>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  texts: { flexShrink: 1, justifyContent: 'center' },
});
