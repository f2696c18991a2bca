import type { Size } from '../ui/useLayoutSize';
import { listGridOptions } from './gridLayout';

/** Wells shrink together down to this scale. Below it, all but the current one collapse. */
const MIN_UNIFORM_SCALE = 0.6;
/** The most of the bar that the current well takes from the collapsed ones. */
const MAX_CURRENT_WELL_SHARE = 0.5;

/** Fits wells of preferredWidths into availableWidth. The slots shrink by scale. */
export function getWellLayout(
  preferredWidths: number[],
  currentIndex: number,
  availableWidth: number,
): { wellWidths: number[]; scale: number } {
  const totalWidth = preferredWidths.reduce((sum, width) => sum + width, 0);
  const scale = Math.min(1, availableWidth / totalWidth);
  if (scale >= MIN_UNIFORM_SCALE || preferredWidths.length <= 2) {
    return { wellWidths: preferredWidths.map((width) => Math.floor(width * scale)), scale };
  }
  const currentWidth = Math.min(
    preferredWidths[currentIndex] ?? 0,
    availableWidth * MAX_CURRENT_WELL_SHARE,
  );
  const collapsedWidth = (availableWidth - currentWidth) / (preferredWidths.length - 1);
  const wellWidths = preferredWidths.map((width, index) =>
    Math.floor(index === currentIndex ? currentWidth : Math.min(width, collapsedWidth)),
  );
  return { wellWidths, scale: 1 };
}

/** Returns the grid in which slotCount circles are largest within area, up to maxSlotSize. */
export function getSlotLayout(
  slotCount: number,
  area: Size,
  gap: number,
  maxSlotSize: number,
): { columnCount: number; slotSize: number } {
  return listGridOptions(slotCount, area, gap)
    .map(({ columnCount, width, height }) => ({
      columnCount,
      slotSize: Math.min(width, height, maxSlotSize),
    }))
    .reduce((best, option) => (option.slotSize > best.slotSize ? option : best), {
      columnCount: 1,
      slotSize: 0,
    });
}
