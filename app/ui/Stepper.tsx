import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { RADII, useTheme } from './theme';

interface Props {
  /** Names the value. The buttons are "Decrease <label>" and "Increase <label>". */
  label: string;
  value: number;
  minValue: number;
  maxValue: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, minValue, maxValue, onChange }: Props): ReactElement {
  const { colors } = useTheme();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(String(nextValue));
  }

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.stepper, { backgroundColor: colors.accentContainer }]}
    >
      <IconButton
        variant="secondary"
        icon={Minus}
        label={`Decrease ${label}`}
        isDisabled={value <= minValue}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="rowTitle" color="accent">
        {value}
      </Text>
      <IconButton
        variant="secondary"
        icon={Plus}
        label={`Increase ${label}`}
        isDisabled={value >= maxValue}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    borderRadius: RADII.pill,
  },
});
