import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MIN_TARGET_SIZE, SPACING } from './theme';

interface Props {
  title: string;
  /** A short line above the title, such as the date. */
  overline?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, overline, trailing }: Props): ReactElement {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline ? (
          <Text variant="tileLabel" color="textSecondary">
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  // With large text, a wide trailing element wraps before a word of the title breaks.
  titles: { flex: 1, minWidth: '65%' },
});
