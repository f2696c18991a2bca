import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FadeIn } from '../../ui/FadeIn';
import { LoadingState } from '../../ui/LoadingState';
import { useTheme } from '../../ui/theme';

/** Most queries end sooner, so the results do not blink at each change. */
const APPEAR_DELAY_MS = 250;

/** Covers its parent, which shows the previous results, during a slow query of the journal. */
export function LoadingOverlay({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <FadeIn
      delayMs={APPEAR_DELAY_MS}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <View style={styles.message}>
        <LoadingState message={message} />
      </View>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  // The parent can be several screens tall.
  message: { flex: 1, maxHeight: 320 },
});
