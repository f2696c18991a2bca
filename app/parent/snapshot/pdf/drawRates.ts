import { TAG_GROUPS, type TagGroup } from '../../foods/tagGroups';
import { TAG_LABELS } from '../../foods/tagLabels';
import { MIN_RATE_PLATE_COUNT, type TagRate, type TagRates } from '../../insights/tagRates';
import {
  COLORS,
  drawHeading,
  drawParagraph,
  getColumn,
  SECTION_GAP,
  type PageLayout,
} from './pageLayout';
import { STYLES } from './textStyles';

export const SENSORY_GROUP_IDS: TagGroup['id'][] = ['textures', 'flavors', 'temperature'];

const COLUMN_COUNT = 3;
const COLUMN_GAP = 21;
const ROW_HEIGHT = 22;
const BAR_HEIGHT = 5;
const DEFINITION = `Menus where such a food was chosen, out of menus that offered one. Shown when offered on at least ${MIN_RATE_PLATE_COUNT}.`;

/** Draws one column each for texture, flavor and temperature. */
export function drawSensoryRates(layout: PageLayout, rates: TagRates): void {
  const { typesetter } = layout;
  const top = layout.y;
  const groups = TAG_GROUPS.filter(({ id }) => SENSORY_GROUP_IDS.includes(id));
  layout.y += STYLES.heading.lineHeight + 2;
  for (const { id, label } of groups) {
    const columnIndex = SENSORY_GROUP_IDS.indexOf(id);
    const { x } = getColumn(layout, columnIndex, COLUMN_COUNT, COLUMN_GAP);
    typesetter.drawText(label, STYLES.heading, x, top);
    rates[id].forEach((rate, rowIndex) => drawRate(layout, rate, columnIndex, rowIndex));
    if (rates[id].length === 0) {
      typesetter.drawText('Too few menus for a rate', STYLES.bodyMuted, x, layout.y);
    }
  }
  layout.y += ROW_HEIGHT * Math.max(1, ...groups.map(({ id }) => rates[id].length));
  drawDefinition(layout);
}

export function drawColorRates(layout: PageLayout, rates: TagRate[]): void {
  if (rates.length === 0) return;
  const rowCount = Math.ceil(rates.length / COLUMN_COUNT);
  drawHeading(layout, 'Color', (rowCount + 1) * ROW_HEIGHT);
  layout.y += 2;
  rates.forEach((rate, index) =>
    drawRate(layout, rate, Math.floor(index / rowCount), index % rowCount),
  );
  layout.y += rowCount * ROW_HEIGHT;
  drawDefinition(layout);
}

function drawDefinition(layout: PageLayout): void {
  layout.y += 2;
  drawParagraph(layout, DEFINITION, STYLES.caption);
  layout.y += SECTION_GAP;
}

function drawRate(layout: PageLayout, rate: TagRate, columnIndex: number, rowIndex: number): void {
  const { canvas, typesetter } = layout;
  const { x, width } = getColumn(layout, columnIndex, COLUMN_COUNT, COLUMN_GAP);
  const y = layout.y + rowIndex * ROW_HEIGHT;
  const counts = `${rate.chosenCount} of ${rate.offeredCount} · `;
  const percent = `${rate.percent}%`;
  const percentX = x + width - typesetter.measureText(percent, STYLES.bodyBold);
  // "Room temperature" would run into large counts, and its column is headed Temperature.
  const label = rate.tag === 'room' ? 'Room' : TAG_LABELS[rate.tag];
  typesetter.drawText(label, STYLES.bodyBold, x, y);
  typesetter.drawText(counts, STYLES.body, percentX, y, 'right');
  typesetter.drawText(percent, STYLES.bodyBold, percentX, y);

  const track = { x, y: y + STYLES.body.lineHeight, width, height: BAR_HEIGHT };
  const barWidth = (width * rate.percent) / 100;
  canvas.drawRect(track, COLORS.accentContainer, BAR_HEIGHT / 2);
  if (barWidth > 0) {
    canvas.drawRect(
      { ...track, width: barWidth },
      COLORS.chartBar,
      Math.min(barWidth, BAR_HEIGHT) / 2,
    );
  }
}
