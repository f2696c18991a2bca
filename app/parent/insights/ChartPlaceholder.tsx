import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../ui/Card';
import type { IconComponent } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';

interface Props {
  icon: IconComponent;
  title: string;
  message: string;
}

/** Replaces a chart that has too little data, and says what it needs. */
export function ChartPlaceholder({ icon, title, message }: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} />
      <Text variant="rowTitle" align="center">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {message}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
});
