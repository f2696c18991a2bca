import { useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';

const SHAKE_DURATION_MS = 450;
const SHAKE_KEYFRAMES = {
  inputRange: [0, 0.15, 0.4, 0.65, 0.85, 1],
  outputRange: [0, -8, 8, -5, 3, 0],
};

/** Returns a style for an Animated.View, and a function that shakes it once. */
export function useShake(): [Animated.WithAnimatedValue<ViewProps['style']>, () => void] {
  const [progress] = useState(() => new Animated.Value(0));
  const [style] = useState(() => ({
    transform: [{ translateX: progress.interpolate(SHAKE_KEYFRAMES) }],
  }));

  function startShake(): void {
    progress.setValue(0);
    Animated.timing(progress, {
      toValue: 1,
      duration: SHAKE_DURATION_MS,
      easing: Easing.linear,
      useNativeDriver: true,
    }).start();
  }

  return [style, startShake];
}
