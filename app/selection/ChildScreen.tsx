import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FadeIn } from '../ui/FadeIn';
import { useTheme } from '../ui/theme';

/** The frame of every screen that the child sees: the whole safe area, faded in. */
export function ChildScreen({ children }: { children?: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <FadeIn style={[styles.safeArea, insets]}>{children}</FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  safeArea: { position: 'absolute' },
});
