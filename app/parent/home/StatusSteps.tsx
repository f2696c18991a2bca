import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { useIsLargeText } from '../../ui/useIsLargeText';

const STEP_GAP = 6;
const STEPS = ['Draft', 'Sent', 'Choosing', 'Done'] as const;
export type StatusStep = (typeof STEPS)[number];

export function StatusSteps({ step }: { step: StatusStep }): ReactElement {
  const { colors } = useTheme();
  const stepIndex = STEPS.indexOf(step);
  const labels = useIsLargeText() ? [step] : STEPS;
  return (
    <View accessible role="img" aria-label={`Status: ${step}`} style={styles.steps}>
      <View style={styles.bars}>
        {STEPS.map((label, index) => (
          <View
            key={label}
            style={[
              styles.bar,
              { backgroundColor: index <= stepIndex ? colors.accent : colors.border },
            ]}
          />
        ))}
      </View>
      <View style={styles.labels}>
        {labels.map((label) => (
          <Text
            key={label}
            variant={label === step ? 'captionBold' : 'caption'}
            color={label === step ? 'accent' : 'textSecondary'}
            style={styles.label}
          >
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { gap: SPACING.xs },
  bars: { flexDirection: 'row', gap: STEP_GAP },
  bar: { flex: 1, height: 6, borderRadius: RADII.pill },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.xs,
  },
  label: { minWidth: '23%' },
});
