import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  /** radio for one of several, checkbox for any of several, button for a chip that opens a sheet. */
  role?: 'radio' | 'checkbox' | 'button';
  icon?: IconComponent;
  /** Shown instead of an icon, such as a color swatch. */
  leading?: ReactNode;
  trailingIcon?: IconComponent;
  /** Shares the width of a wrapping ChipRow with the other chips, with less padding if needed. */
  isStretched?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'button',
  icon,
  leading,
  trailingIcon,
  isStretched = false,
  'aria-label': accessibleName,
}: Props): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'onAccent' : 'textPrimary';
  const stateStyle = isSelected
    ? { backgroundColor: colors.accent, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-label={accessibleName}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.target, isStretched && styles.stretchedTarget]}
    >
      <View style={[styles.chip, isStretched && styles.stretchedChip, stateStyle]}>
        {icon ? <Icon icon={icon} size={16} color={color} /> : leading}
        <Text variant="tileLabel" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} strokeWidth={2.6} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TARGET_SIZE, maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    minHeight: MIN_TARGET_SIZE - 2 * SPACING.xs,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADII.card,
  },
  stretchedTarget: { flexGrow: 1 },
  stretchedChip: { paddingHorizontal: SPACING.xs },
});
