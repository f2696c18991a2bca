import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FadeIn } from '../ui/FadeIn';
import { Icon } from '../ui/Icon';
import { estimateTextWidth } from '../ui/textWidth';
import { useTheme } from '../ui/theme';
import { useAnnouncement } from '../ui/useAnnouncement';
import type { Size } from '../ui/useLayoutSize';
import { FittedText } from './FittedText';
import { useChildMetrics } from './useChildMetrics';

const MESSAGE = 'Not sent. Show your grown-up.';

/** Replaces the section's title after an answer could not be stored, so that no tile moves. */
export function FailureMessage({ size }: { size: Size }): ReactElement {
  const { colors } = useTheme();
  const { gap, radius, fontSizes } = useChildMetrics();
  useAnnouncement(MESSAGE);
  const iconSize = fontSizes.heading * 0.8;
  const lineWidth = Math.ceil(estimateTextWidth(MESSAGE) * fontSizes.body);
  return (
    <FadeIn
      style={[
        styles.message,
        { paddingHorizontal: gap, borderRadius: radius, backgroundColor: colors.noticeContainer },
      ]}
    >
      <Icon icon={UserRound} size={iconSize} color="onNotice" />
      <FittedText
        text={MESSAGE}
        color="onNotice"
        width={Math.min(lineWidth, size.width - iconSize - 2 * gap)}
        height={size.height}
        maxFontSize={fontSizes.body}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center' },
});
