import { useWindowDimensions } from 'react-native';

/** The child's type starts large, and shares a screen that does not scroll. */
export const MAX_CHILD_FONT_SCALE = 1.3;

const MIN_TABLET_SIDE = 520;
const MIN_LARGE_TABLET_SIDE = 740;

const LARGE_TABLET = {
  margin: 24,
  gap: 20,
  radius: 32,
  button: { width: 116, height: 116 },
  iconSize: 46,
  fontSizes: { title: 52, heading: 40, name: 28, body: 26, label: 22 },
};

type Sizes = typeof LARGE_TABLET;

const SMALL_TABLET: Sizes = {
  margin: 20,
  gap: 14,
  radius: 28,
  button: { width: 112, height: 112 },
  iconSize: 44,
  fontSizes: { title: 42, heading: 32, name: 24, body: 22, label: 22 },
};

const PHONE: Sizes = {
  margin: 12,
  gap: 8,
  radius: 20,
  button: { width: 68, height: 62 },
  iconSize: 26,
  fontSizes: { title: 26, heading: 24, name: 18, body: 16, label: 14 },
};

export interface ChildMetrics extends Sizes {
  isPhone: boolean;
  isLandscape: boolean;
}

/** Returns the sizes that the child's screens use in the current window. */
export function useChildMetrics(): ChildMetrics {
  const { width, height } = useWindowDimensions();
  const shortSide = Math.min(width, height);
  const isPhone = shortSide < MIN_TABLET_SIDE;
  const tabletSizes = shortSide < MIN_LARGE_TABLET_SIDE ? SMALL_TABLET : LARGE_TABLET;
  return { ...(isPhone ? PHONE : tabletSizes), isPhone, isLandscape: width > height };
}
