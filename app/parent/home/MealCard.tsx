import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { StatusSteps, type StatusStep } from './StatusSteps';

interface Props {
  title: string;
  detail: string;
  step?: StatusStep;
  children: ReactNode;
}

export function MealCard({ title, detail, step, children }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
      {step && <StatusSteps step={step} />}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
