import { MEAL_SLOTS } from '@child-meal-menu/contracts/menu';
import { formatCount } from '../../formatCount';
import type { Insights } from '../../insights/insightsAggregator';
import { SLOT_LABELS } from '../../menus/slotLabels';
import { COLORS, drawHeading, getColumn, SECTION_GAP, type PageLayout } from './pageLayout';
import { STYLES } from './textStyles';

const MAX_COLUMN_COUNT = 5;
const CARD = { height: 50, gap: 6, padding: 8, radius: 10 };

export function drawMeals(layout: PageLayout, slots: Insights['slots']): void {
  const { canvas, typesetter } = layout;
  const columnCount =
    slots.length > MAX_COLUMN_COUNT ? Math.ceil(MEAL_SLOTS.length / 2) : MAX_COLUMN_COUNT;
  const rowHeight = CARD.height + CARD.gap;
  const height = Math.ceil(slots.length / columnCount) * rowHeight;
  drawHeading(layout, 'Meals', height);
  slots.forEach(({ slot, plateCount, emptyPlateCount }, index) => {
    const { x, width } = getColumn(layout, index % columnCount, columnCount, CARD.gap);
    const y = layout.y + CARD.gap / 2 + Math.floor(index / columnCount) * rowHeight;
    const textX = x + CARD.padding;
    canvas.drawRect({ x, y, width, height: CARD.height }, COLORS.background, CARD.radius);
    const countY = typesetter.drawLines([SLOT_LABELS[slot]], STYLES.bodyBold, textX, y + CARD.gap);
    const captionY = typesetter.drawLines(
      [formatCount(plateCount, 'plate')],
      STYLES.body,
      textX,
      countY,
    );
    typesetter.drawText(`Nothing chosen: ${emptyPlateCount}`, STYLES.caption, textX, captionY);
  });
  layout.y += height + SECTION_GAP;
}
