import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from './theme';

interface Props {
  /** The accessible name of the group. */
  label: string;
  /** One line that scrolls out to the screen's edges. By default the chips wrap. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipRow({ label, isScrollable = false, children }: Props): ReactElement {
  const chips = (
    <View
      role="group"
      aria-label={label}
      style={[styles.row, isScrollable ? styles.padded : styles.wrapped]}
    >
      {children}
    </View>
  );
  if (!isScrollable) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACING.sm },
  wrapped: { flexWrap: 'wrap', marginVertical: -SPACING.xs },
  padded: { paddingHorizontal: SPACING.screen },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -SPACING.screen,
    marginVertical: -SPACING.xs,
  },
});
