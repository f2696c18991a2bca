import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatMediumDate, formatShortDate } from '../../time/format';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useLayoutSize } from '../../ui/useLayoutSize';
import { TAG_LABELS } from '../foods/tagLabels';
import { describeRate, formatWeek, needsYear } from './insightsText';
import type { TagRate, WeekRate } from './tagRates';
import { WeeklyPlot } from './WeeklyPlot';

const PLOT_HEIGHT = 150;
/** Keeps three dates on one line. The list of counts has them at any text size. */
const MAX_AXIS_FONT_SCALE = 1.3;
/** Covers 90 days. The list of counts has every week of a longer range. */
const MAX_DESCRIBED_WEEK_COUNT = 13;

/** The axis labels are native text, so that they follow the system's text size. */
export function WeeklyChart({ rate }: { rate: TagRate }): ReactElement {
  const [plotSize, updatePlotSize] = useLayoutSize();
  return (
    <View accessible role="img" aria-label={describeChart(rate)}>
      <View style={styles.plotRow}>
        <View style={styles.percentAxis}>
          {['100%', '50%', '0%'].map((label) => (
            <AxisLabel key={label} label={label} />
          ))}
        </View>
        <View onLayout={updatePlotSize} style={styles.plot}>
          {plotSize && plotSize.width > 0 && <WeeklyPlot weeks={rate.weeks} size={plotSize} />}
        </View>
      </View>
      <View style={[styles.dateAxis, { width: plotSize?.width }]}>
        {getDateLabels(rate.weeks).map((label) => (
          <AxisLabel key={label} label={label} />
        ))}
      </View>
    </View>
  );
}

function AxisLabel({ label }: { label: string }): ReactElement {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
    >
      {label}
    </Text>
  );
}

/** Labels the first and the last week, and the middle one if a week lies exactly there. */
function getDateLabels(weeks: WeekRate[]): string[] {
  const lastIndex = weeks.length - 1;
  const hasYear = needsYear(weeks);
  return weeks
    .filter(
      (_, index) => index === 0 || index === lastIndex || (!hasYear && index === lastIndex / 2),
    )
    .map(({ endDate }) => (hasYear ? formatMediumDate(endDate) : formatShortDate(endDate)));
}

function describeChart({ tag, weeks }: TagRate): string {
  const descriptions = weeks
    .slice(-MAX_DESCRIBED_WEEK_COUNT)
    .map((week) => `${formatWeek(week, needsYear(weeks))}: ${describeRate(week)}`);
  return [
    `${TAG_LABELS[tag]} in the last ${descriptions.length} weeks of the range`,
    ...descriptions,
  ].join('. ');
}

const styles = StyleSheet.create({
  plotRow: { height: PLOT_HEIGHT, flexDirection: 'row', gap: SPACING.sm },
  percentAxis: { alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, overflow: 'hidden' },
  dateAxis: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
