import { CODE_ALPHABET } from '@child-meal-menu/contracts/codes';
import type { ChildMetrics } from '../selection/useChildMetrics';
import { MIN_TARGET_SIZE } from '../ui/theme';
import type { Size } from '../ui/useLayoutSize';

const MAX_KEY_SIZE = 136;
/** The height of the title, the message and the code field, in keys. */
const HEADER_ROW_COUNT = 3;

export interface KeypadLayout {
  columnCount: number;
  /** The side of a key's touch target, which includes the space around the key. */
  keySize: number;
}

export function getKeypadLayout(area: Size, { margin, isLandscape }: ChildMetrics): KeypadLayout {
  const columnCount = isLandscape ? 9 : 6;
  const rowCount = Math.ceil(CODE_ALPHABET.length / columnCount) + HEADER_ROW_COUNT;
  const fittedSize = Math.min(
    (area.width - 2 * margin) / columnCount,
    (area.height - 2 * margin) / rowCount,
    MAX_KEY_SIZE,
  );
  return { columnCount, keySize: Math.max(MIN_TARGET_SIZE, Math.floor(fittedSize)) };
}
