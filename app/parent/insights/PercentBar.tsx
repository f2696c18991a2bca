import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { FADE_DURATION_MS, RADII, useTheme } from '../../ui/theme';
import { useReduceMotion } from '../../ui/useReduceMotion';

/** Eases to a new percent, unless Reduce Motion is on. */
export function PercentBar({ percent }: { percent: number }): ReactElement {
  const { colors } = useTheme();
  const transitionDuration = useReduceMotion() ? 0 : FADE_DURATION_MS;
  return (
    <View style={[styles.bar, { backgroundColor: colors.accentContainer }]}>
      <Animated.View
        style={[
          styles.bar,
          {
            width: `${percent}%`,
            backgroundColor: colors.chartBar,
            transitionProperty: 'width',
            transitionDuration,
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: RADII.pill },
});
