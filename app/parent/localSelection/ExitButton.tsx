import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type PressableProps } from 'react-native';
import { Icon, type IconComponent } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** The child's view has a fixed space for this button. */
const MAX_FONT_SCALE = 1.3;

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  icon: IconComponent;
  label: string;
  /** Drawn behind the label. */
  children?: ReactNode;
}

/** The parent's way out of the child's view, kept quieter than the child's own buttons. */
export function ExitButton({ icon, label, children, ...pressableProps }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      {...pressableProps}
      style={[styles.button, { backgroundColor: colors.surfaceMuted }]}
    >
      {children}
      <Icon icon={icon} size={16} color="textSecondary" />
      <Text
        variant="captionBold"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        selectable={false}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
});
