import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  secondary: { fill: 'accentContainer', content: 'accent' },
  text: { fill: null, content: 'accent' },
  destructive: { fill: 'destructiveContainer', content: 'destructive' },
} as const;

interface Props {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Left out with large text. */
  icon?: IconComponent;
  /** 48 dp high instead of 56, for use inside a card or a toolbar. */
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
}: Props): ReactElement {
  const { colors } = useTheme();
  const isLargeText = useIsLargeText();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        fill ? { backgroundColor: colors[fill] } : styles.unfilled,
        isDisabled && styles.disabled,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && !isLargeText && icon && <Icon icon={icon} size={20} color={content} />}
      <Text variant={isCompact ? 'label' : 'rowTitle'} color={content} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 56,
    minWidth: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  compact: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: SPACING.md },
  unfilled: { minHeight: MIN_TARGET_SIZE, paddingHorizontal: 0 },
  disabled: { opacity: 0.45 },
});
