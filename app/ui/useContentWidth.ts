import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_CONTENT_WIDTH, SPACING } from './theme';

/** Returns the width between the edge paddings of a Screen or a Sheet. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return Math.min(width - insets.left - insets.right, MAX_CONTENT_WIDTH) - 2 * SPACING.screen;
}
