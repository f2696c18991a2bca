import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { MIN_TARGET_SIZE, RADII, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange(value: Value): void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const { colors, shadow, isDark } = useTheme();
  const selectedStyle = {
    backgroundColor: isDark ? colors.border : colors.surface,
    boxShadow: shadow,
  };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="label"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADII.control },
  target: { flexGrow: 1, maxWidth: '100%', padding: SPACING.xs },
  segment: {
    minHeight: MIN_TARGET_SIZE - 2 * SPACING.xs,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control - SPACING.xs,
  },
});
