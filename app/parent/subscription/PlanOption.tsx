import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlanOffer } from '../../services/Billing';
import { CheckMark } from '../../ui/CheckMark';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { PLAN_LABELS } from './subscriptionText';

interface Props {
  offer: PlanOffer;
  isSelected: boolean;
  isDisabled: boolean;
  onSelect(): void;
}

export function PlanOption({ offer, isSelected, isDisabled, onSelect }: Props): ReactElement {
  const { colors, shadow } = useTheme();
  const isLargeText = useIsLargeText();
  const { name, frequency } = PLAN_LABELS[offer.plan];
  const borderColor = isSelected ? colors.accent : colors.surface;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onSelect}
      style={[styles.option, { backgroundColor: colors.surface, borderColor, boxShadow: shadow }]}
    >
      <CheckMark isChecked={isSelected} />
      <View style={styles.details}>
        <View style={[styles.names, isLargeText && styles.fullWidth]}>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="caption" color="textSecondary">
            {offer.trialDayCount === null
              ? `Billed ${frequency}`
              : `${offer.trialDayCount} days free, then ${frequency}`}
          </Text>
        </View>
        <Text variant="heading">{offer.displayPrice}</Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADII.card,
  },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  // With large text or a long price, the price wraps below the name.
  names: { flex: 1, minWidth: '60%' },
  fullWidth: { minWidth: '100%' },
});
