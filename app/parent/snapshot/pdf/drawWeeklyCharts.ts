import { formatMediumDate, formatShortDate } from '../../../time/format';
import { TAG_LABELS } from '../../foods/tagLabels';
import type { Insights } from '../../insights/insightsAggregator';
import { needsYear } from '../../insights/insightsText';
import { MIN_RATE_PLATE_COUNT, type TagRate } from '../../insights/tagRates';
import { computeWeeklyGeometry } from '../../insights/weeklyGeometry';
import { SENSORY_GROUP_IDS } from './drawRates';
import {
  COLORS,
  drawHeading,
  drawParagraph,
  getColumn,
  SECTION_GAP,
  type PageLayout,
} from './pageLayout';
import { roundOperand } from './pdfCanvas';
import { STYLES } from './textStyles';

const COLUMN_COUNT = 4;
const COLUMN_GAP = 14;
const AXIS_WIDTH = 24;
const PLOT_TOP = 22;
const PLOT_HEIGHT = 36;
const ROW_HEIGHT = 74;
const POINT_RADIUS = 1.5;
/** With more weeks, the points would overlap. */
const MAX_POINT_COUNT = 27;

/** Draws one small chart per tag, so that no line depends on its color. */
export function drawWeeklyCharts(layout: PageLayout, insights: Insights): void {
  const rates = SENSORY_GROUP_IDS.flatMap((id) => insights.rates[id]).filter(
    ({ weeks }) => weeks.filter((week) => week.percent !== null).length >= 2,
  );
  if (rates.length === 0) return;
  const definition = `The choice rate in each week. A week has no point if fewer than ${MIN_RATE_PLATE_COUNT} menus offered such a food.`;
  const rowCount = Math.ceil(rates.length / COLUMN_COUNT);
  drawHeading(layout, 'Week by week', STYLES.caption.lineHeight + rowCount * ROW_HEIGHT);
  drawParagraph(layout, definition, STYLES.caption);
  rates.forEach((rate, index) => drawChart(layout, rate, index, insights.range));
  layout.y += rowCount * ROW_HEIGHT + SECTION_GAP;
}

function drawChart(
  layout: PageLayout,
  { tag, weeks }: TagRate,
  index: number,
  range: Insights['range'],
): void {
  const { canvas, typesetter } = layout;
  const column = getColumn(layout, index % COLUMN_COUNT, COLUMN_COUNT, COLUMN_GAP);
  const top = layout.y + Math.floor(index / COLUMN_COUNT) * ROW_HEIGHT + PLOT_TOP;
  const bottom = top + PLOT_HEIGHT;
  const left = column.x + AXIS_WIDTH;
  const right = column.x + column.width;
  const formatAxisDate = needsYear(weeks) ? formatMediumDate : formatShortDate;

  typesetter.drawText(TAG_LABELS[tag], STYLES.bodyBold, left, top - STYLES.bodyBold.lineHeight - 3);
  for (const percent of [100, 50, 0]) {
    const y = bottom - (PLOT_HEIGHT * percent) / 100;
    canvas.drawPath(`M${left} ${y}H${right}`, { stroke: COLORS.border, strokeWidth: 0.6 });
    typesetter.drawText(
      `${percent}%`,
      STYLES.axis,
      left - 5,
      y - STYLES.axis.lineHeight / 2,
      'right',
    );
  }
  typesetter.drawText(formatAxisDate(range.startDate), STYLES.axis, left, bottom + 3);
  typesetter.drawText(formatAxisDate(range.endDate), STYLES.axis, right, bottom + 3, 'right');

  const { linePath, points } = computeWeeklyGeometry(weeks, { left, right, top, bottom });
  canvas.drawPath(linePath, { stroke: COLORS.accent, strokeWidth: 1.1 });
  if (weeks.length <= MAX_POINT_COUNT) {
    // A segment of no length with round caps is a dot.
    const pointsPath = points
      .map(({ x, y }) => `M${roundOperand(x)} ${roundOperand(y)}h0`)
      .join('');
    canvas.drawPath(pointsPath, { stroke: COLORS.accent, strokeWidth: 2 * POINT_RADIUS });
  }
}
