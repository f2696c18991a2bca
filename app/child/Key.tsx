import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props {
  label: string;
  size: number;
  isDisabled?: boolean;
  onPress: () => void;
  children: ReactNode;
}

/** A key has no repeat-tap guard, because a code can hold the same character twice in a row. */
export function Key({ label, size, isDisabled, onPress, children }: Props): ReactElement {
  const { colors, shadow } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={{ width: size, height: size, padding: size * 0.06 }}
    >
      <View
        style={[
          styles.face,
          { borderRadius: size / 4.5, backgroundColor: colors.surface, boxShadow: shadow },
        ]}
      >
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
