import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { FadeIn } from './FadeIn';
import { Text } from './Text';
import { SPACING, useTheme } from './theme';

/** Most loads end sooner, and then nothing flashes. */
const APPEAR_DELAY_MS = 250;

export function LoadingState({ message = 'Loading…' }: { message?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <FadeIn delayMs={APPEAR_DELAY_MS} style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="textSecondary" align="center">
        {message}
      </Text>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
});
