import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { RADII, useTheme } from './theme';

interface Props {
  isChecked: boolean;
  size?: number;
}

/** A drawing only: the enclosing control carries the role and aria-checked. */
export function CheckMark({ isChecked, size = 30 }: Props): ReactElement {
  const { colors } = useTheme();
  const stateStyle = isChecked
    ? { backgroundColor: colors.accent }
    : { borderWidth: 2, borderColor: colors.outline };
  return (
    <View style={[styles.circle, stateStyle, { width: size, height: size }]}>
      {isChecked && <Icon icon={Check} size={size * 0.6} color="onAccent" strokeWidth={3} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
});
