import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_HEADER_FONT_SCALE, Text } from './Text';
import { estimateTextWidth } from './textWidth';
import { MIN_TARGET_SIZE, SPACING } from './theme';
import { useContentWidth } from './useContentWidth';

const MIN_FONT_SIZE = 22;
const MAX_FONT_SIZE = 30;

interface Props {
  title: string;
  /** A short line above the title, such as the date. */
  overline?: string;
  trailing?: ReactNode;
}

/** A long title shrinks before it wraps, so that a change of title moves nothing below it. */
export function TabHeader({ title, overline, trailing }: Props): ReactElement {
  const titleWidth = useContentWidth() - MIN_TARGET_SIZE - SPACING.sm;
  const fittedSize = Math.floor(titleWidth / estimateTextWidth(title));
  const fontSize = Math.max(MIN_FONT_SIZE, Math.min(MAX_FONT_SIZE, fittedSize));
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline ? (
          <Text
            variant="tileLabel"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {overline}
          </Text>
        ) : null}
        <Text role="heading" variant="title" style={{ fontSize }}>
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
