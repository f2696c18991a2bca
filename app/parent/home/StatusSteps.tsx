import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';

const STEPS = ['Draft', 'Sent', 'Choosing', 'Done'] as const;
export type StatusStep = (typeof STEPS)[number];

export function StatusSteps({ step }: { step: StatusStep }): ReactElement {
  const { colors } = useTheme();
  const stepIndex = STEPS.indexOf(step);
  return (
    <View accessible role="img" aria-label={`Status: ${step}`} style={styles.steps}>
      {STEPS.map((label, index) => (
        <View key={label} style={styles.step}>
          <View
            style={[
              styles.bar,
              { backgroundColor: index <= stepIndex ? colors.accent : colors.border },
            ]}
          />
          <Text
            variant={label === step ? 'captionBold' : 'caption'}
            color={label === step ? 'accent' : 'textSecondary'}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  step: { flexGrow: 1, minWidth: '23%', gap: SPACING.xs },
  bar: { height: 6, borderRadius: RADII.pill },
});
