import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import type { Counts } from './counts';
import { describeRate, formatMenuCounts } from './insightsText';

interface Props {
  label: string;
  /** With a null percent, only the counts are shown. */
  rate: Counts & { percent: number | null };
  onPress?: () => void;
}

export function RateBar({ label, rate, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  const { percent } = rate;
  const accessibleName = `${label}: ${describeRate(rate)}`;
  const content = (
    <>
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {rate.offeredCount === 0 ? 'Not offered' : formatMenuCounts(rate)}
          {percent !== null && <Text variant="captionBold">{` · ${percent}%`}</Text>}
        </Text>
      </View>
      {percent !== null && (
        <View style={[styles.bar, { backgroundColor: colors.accentContainer }]}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.chartBar }]} />
        </View>
      )}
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
    <Touchable aria-label={accessibleName} onPress={() => onPress()} style={styles.row}>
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
  bar: { height: 10, borderRadius: RADII.pill },
});
