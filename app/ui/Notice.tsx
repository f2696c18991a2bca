import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';
import { TONE_COLORS, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';
import { useIsLargeText } from './useIsLargeText';

interface Props {
  message: string;
  title?: string;
  icon?: IconComponent;
  tone?: Tone;
  /** Has a screen reader speak it, for a notice that appears on a screen that is already open. */
  isAnnounced?: boolean;
  /** Compact text Buttons, shown under the message. */
  children?: ReactNode;
}

/** A message that stays in the layout for as long as its cause lasts. */
export function Notice({
  message,
  title,
  icon = Info,
  tone = 'notice',
  isAnnounced = false,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(isAnnounced ? (title ?? message) : null);
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      {!isLargeText && <Icon icon={icon} size={20} color={content} />}
      <View style={styles.body}>
        {title ? (
          <Text variant="label" color={content}>
            {title}
          </Text>
        ) : null}
        <Text color={content} style={styles.message}>
          {message}
        </Text>
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.control,
  },
  body: { flex: 1 },
  message: { fontSize: 14, lineHeight: 20 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginBottom: -SPACING.md,
  },
});
