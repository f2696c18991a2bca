import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { FADE_DURATION_MS } from './theme';

interface Props {
  delayMs?: number;
  style?: ViewProps['style'];
  children: ReactNode;
}

/** Fades children in on mount. Nothing moves, so it also suits Reduce Motion. */
export function FadeIn({ delayMs = 0, style, children }: Props): ReactElement {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    const animation = Animated.timing(opacity, {
      toValue: 1,
      delay: delayMs,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [delayMs, opacity]);

  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
