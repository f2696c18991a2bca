import { formatMediumDate } from '../../../time/format';
import type { Insights } from '../../insights/insightsAggregator';
import { SLOT_LABELS } from '../../menus/slotLabels';
import { drawHeading, drawRule, hasSpace, startPage, type PageLayout } from './pageLayout';
import { STYLES } from './textStyles';

const TITLE = 'Notes from the parent';
const SLOT_INDENT = 88;
const TEXT_INDENT = 146;
const ROW_PADDING = 4;
const MIN_FIRST_ROW_COUNT = 3;

export function drawNotes(layout: PageLayout, notes: Insights['notes']): void {
  const { typesetter, left, width } = layout;
  notes.forEach(({ mealDate, slot, text }, index) => {
    const lines = typesetter.wrapText(text.replaceAll('\n', ' '), STYLES.body, width - TEXT_INDENT);
    const height = lines.length * STYLES.body.lineHeight + 2 * ROW_PADDING;
    if (index === 0) {
      drawHeading(layout, TITLE, height * Math.min(notes.length, MIN_FIRST_ROW_COUNT));
    } else if (!hasSpace(layout, height)) {
      startPage(layout);
      drawHeading(layout, `${TITLE}, continued`);
    }
    const y = layout.y + ROW_PADDING;
    typesetter.drawText(formatMediumDate(mealDate), STYLES.bodyBold, left, y);
    typesetter.drawText(SLOT_LABELS[slot], STYLES.bodyMuted, left + SLOT_INDENT, y);
    typesetter.drawLines(lines, STYLES.body, left + TEXT_INDENT, y);
    layout.y += height;
    drawRule(layout);
  });
}
