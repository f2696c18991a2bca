import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { DividedPlate } from '../../ui/DividedPlate';
import { Text } from '../../ui/Text';
import { SPACING, useTheme } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { formatCount } from '../formatCount';
import type { Insights } from '../insights/insightsAggregator';
import { useFamily } from '../settings/useFamily';
import { getPlateFoods } from './plateFoods';
import { formatTitle } from './snapshotText';

export function SnapshotSummary({ insights }: { insights: Insights }): ReactElement {
  const { childNickname } = useFamily();
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card}>
      {!isLargeText && <DividedPlate width={120} foods={getPlateFoods(insights)} />}
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {formatTitle(childNickname)}
        </Text>
        <Text variant="captionBold" color="accent" align="center">
          {`${formatCount(insights.plateCount, 'plate')} · ${formatCount(insights.chosenFoodCount, 'food')} chosen`}
        </Text>
      </View>
      <View style={[styles.purpose, { borderColor: colors.border }]}>
        <Text variant="caption" color="textSecondary" align="center">
          A PDF for a doctor, dietitian or feeding therapist: choice rates, each food and what
          changed.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: SPACING.screen, marginBottom: SPACING.xs },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
  purpose: { alignSelf: 'stretch', paddingTop: SPACING.md, borderTopWidth: 1 },
});
