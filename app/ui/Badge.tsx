import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';
import { RADII, SPACING, useTheme } from './theme';
import { TONE_COLORS, type Tone } from './tones';

interface Props {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  maxFontScale?: number;
}

export function Badge({
  label,
  tone = 'accent',
  icon,
  maxFontScale = MAX_FONT_SCALE,
}: Props): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {icon && <Icon icon={icon} size={14} color={content} />}
      <Text variant="captionBold" color={content} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
  },
});
