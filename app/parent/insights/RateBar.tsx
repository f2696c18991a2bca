import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Counts } from './counts';
import { describeRate, formatMenuCounts } from './insightsText';
import { PercentBar } from './PercentBar';

interface Props {
  label: string;
  /** Shown before label, such as a color swatch. */
  leading?: ReactNode;
  /** With a null percent, only the counts are shown. */
  rate: Counts & { percent: number | null };
  onPress?: () => void;
}

export function RateBar({ label, leading, rate, onPress }: Props): ReactElement {
  const { percent } = rate;
  const accessibleName = `${label}: ${describeRate(rate)}`;
  const content = (
    <>
      <View style={styles.texts}>
        <View style={styles.label}>
          {leading}
          <Text variant="label">{label}</Text>
        </View>
        <Text variant="caption" color="textSecondary">
          {rate.offeredCount === 0 ? 'Not offered' : formatMenuCounts(rate)}
          {percent !== null && <Text variant="captionBold">{` · ${percent}%`}</Text>}
        </Text>
      </View>
      {percent !== null && <PercentBar percent={percent} />}
    </>
  );
  if (!onPress) {
    return (
      <View accessible style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={accessibleName}
      accessibilityHint="Lists its foods"
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  label: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
