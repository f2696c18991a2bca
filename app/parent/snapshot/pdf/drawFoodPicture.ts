import type { Food } from '@child-meal-menu/contracts/food';
import { getInitials, INITIALS_SIZE_RATIO } from '../../../ui/initials';
import { LIGHT_THEME } from '../../../ui/theme';
import type { PageLayout } from './pageLayout';
import { STYLES } from './textStyles';

/** Without jpeg, draws the food's initials on its tile color. */
export function drawFoodPicture(
  { canvas, typesetter }: PageLayout,
  food: Food,
  jpeg: Uint8Array | null | undefined,
  { x, y, size }: { x: number; y: number; size: number },
): void {
  const rect = { x, y, width: size, height: size };
  if (jpeg) {
    canvas.drawJpeg(jpeg, rect);
    return;
  }
  const style = { ...STYLES.captionBold, size: size * INITIALS_SIZE_RATIO, lineHeight: size };
  canvas.drawRect(rect, LIGHT_THEME.tileColors[food.tileColor], size / 4);
  typesetter.drawText(getInitials(food.name), style, x + size / 2, y, 'center');
}
