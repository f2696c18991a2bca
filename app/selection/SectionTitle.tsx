import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import type { Size } from '../ui/useLayoutSize';
import { describePickLimit } from './pickLimit';
import { getFittedFontSize, LINE_HEIGHT_RATIO } from './textFit';
import { useChildMetrics } from './useChildMetrics';

/** The width of the longest hint. */
const HINT_WIDTH_EM = 11.5;

interface Props {
  name: string;
  slotCount: number;
  size: Size;
}

/** The section's name and its pick limit: side by side in landscape, stacked in portrait. */
export function SectionTitle({ name, slotCount, size }: Props): ReactElement {
  const { gap, fontSizes, isLandscape } = useChildMetrics();
  const hint = describePickLimit(slotCount);
  useAnnouncement(`${name}. ${hint}`);
  const hintSize = Math.min(fontSizes.body, size.width / HINT_WIDTH_EM);
  const nameBox = isLandscape
    ? { width: size.width - hintSize * HINT_WIDTH_EM, height: size.height }
    : { width: size.width, height: size.height - hintSize * LINE_HEIGHT_RATIO };
  const nameSize = getFittedFontSize(name, nameBox, fontSizes.heading);
  return (
    <View style={isLandscape && [styles.row, { gap: gap * 0.8 }]}>
      <Text
        role="heading"
        variant="title"
        align="center"
        allowFontScaling={false}
        style={getFontStyle(nameSize)}
      >
        {name}
      </Text>
      <Text
        color="textSecondary"
        align="center"
        allowFontScaling={false}
        style={getFontStyle(hintSize)}
      >
        {hint}
      </Text>
    </View>
  );
}

function getFontStyle(fontSize: number): { fontSize: number; lineHeight: number } {
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center' },
});
