import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';

export function StepList({ steps }: { steps: string[] }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={[styles.number, { backgroundColor: colors.surface }]}>
            <Text variant="label" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text>{step}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingVertical: SPACING.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  number: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
