import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FadeIn } from '../../ui/FadeIn';
import { LoadingState } from '../../ui/LoadingState';
import { useTheme } from '../../ui/theme';

/** Most searches end sooner, so the list does not blink at each keystroke. */
const APPEAR_DELAY_MS = 250;

/** Covers the results of the previous filter during a search of a long journal. */
export function SearchingOverlay(): ReactElement {
  const { colors } = useTheme();
  return (
    <FadeIn
      delayMs={APPEAR_DELAY_MS}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <LoadingState message="Searching…" />
    </FadeIn>
  );
}
