import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from './theme';

interface Props {
  title: string;
  /** The small form, which labels a group such as one day of History. */
  isSubtle?: boolean;
  trailing?: ReactNode;
}

export function SectionHeading({ title, isSubtle = false, trailing }: Props): ReactElement {
  return (
    <View style={[styles.row, !trailing && styles.padded]}>
      <Text
        role="heading"
        variant={isSubtle ? 'label' : 'heading'}
        color={isSubtle ? 'textSecondary' : 'textPrimary'}
      >
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  padded: { paddingTop: SPACING.sm },
});
