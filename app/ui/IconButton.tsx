import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { MIN_TARGET_SIZE, RADII, useTheme } from './theme';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  surface: 'textPrimary',
  secondary: 'accent',
  plain: 'textSecondary',
} as const;

interface Props {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress(): void;
  variant?: keyof typeof ICON_COLORS;
  isBusy?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  isBusy = false,
  isDisabled = false,
}: Props): ReactElement {
  const { colors, shadow } = useTheme();
  const color = ICON_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'surface' && { backgroundColor: colors.surface, boxShadow: shadow },
        variant === 'secondary' && { backgroundColor: colors.accentContainer },
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  disabled: { opacity: 0.4 },
});
