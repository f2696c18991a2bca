import { RIM_HEIGHT, RIM_RADIUS, VIEW_BOX, WELLS } from '../../../ui/plateShape';
import type { Insights } from '../../insights/insightsAggregator';
import { getPlateFoods } from '../plateFoods';
import type { SnapshotContent } from '../snapshotContent';
import { formatRange, formatTitle } from '../snapshotText';
import { drawFoodPicture } from './drawFoodPicture';
import type { FoodPictures } from './foodPictures';
import {
  COLORS,
  drawHeading,
  drawParagraph,
  getColumn,
  SECTION_GAP,
  type PageLayout,
} from './pageLayout';
import { STYLES, type TextStyle } from './textStyles';

const PLATE_WIDTH = 82;
/** Fits the three sentences on one line of A4, with a usual nickname. */
const EXPLANATION_SIZE = 8.8;
const CARD = { height: 48, gap: 8, padding: 11, radius: 10 };
/** Longer questions are set smaller and without their line breaks, so that page 1 holds the rest. */
const MAX_QUESTION_LINE_COUNT = 8;
const LONG_QUESTIONS_STYLE = { ...STYLES.body, size: 8.5, lineHeight: 11 };

/** Draws the top of page 1: title, totals, what the figures mean, and the parent's questions. */
export function drawOverview(
  layout: PageLayout,
  content: SnapshotContent,
  pictures: FoodPictures,
): void {
  const { nickname, insights, questions } = content;
  drawPlate(layout, insights, pictures);
  drawParagraph(layout, 'Snapshot', STYLES.eyebrow);
  drawTitle(layout, formatTitle(nickname));
  drawParagraph(layout, formatRange(insights.range), STYLES.subtitle);
  layout.y += SECTION_GAP + 2;
  drawTotals(layout, insights);
  drawExplanation(layout, nickname);
  if (questions !== '') drawQuestions(layout, questions);
}

/** A long title shrinks, so that it stays on one line. */
function drawTitle(layout: PageLayout, title: string): void {
  const maxWidth = layout.width - PLATE_WIDTH - SECTION_GAP;
  const line = title.replace(/\s+/g, ' ');
  const scale = Math.min(1, maxWidth / layout.typesetter.measureText(line, STYLES.title));
  drawParagraph(layout, line, { ...STYLES.title, size: STYLES.title.size * scale });
}

function drawPlate(layout: PageLayout, insights: Insights, pictures: FoodPictures): void {
  const { canvas } = layout;
  const scale = PLATE_WIDTH / VIEW_BOX.width;
  const plate = { x: layout.right - PLATE_WIDTH, y: layout.y - 3, width: PLATE_WIDTH };
  const foods = getPlateFoods(insights);
  canvas.drawRect(
    { ...plate, height: VIEW_BOX.height * scale },
    COLORS.plateEdge,
    RIM_RADIUS * scale,
  );
  canvas.drawRect({ ...plate, height: RIM_HEIGHT * scale }, COLORS.plateRim, RIM_RADIUS * scale);
  WELLS.forEach(({ path, food: { left, top, size } }, index) => {
    const food = foods[index];
    const square = { x: plate.x + left * scale, y: plate.y + top * scale, size: size * scale };
    canvas.drawPath(path, { x: plate.x, y: plate.y, scale, fill: COLORS.plateWell });
    if (food) drawFoodPicture(layout, food, pictures.plateFoods.get(food.id), square);
  });
}

function drawTotals(layout: PageLayout, insights: Insights): void {
  const { canvas, typesetter, y } = layout;
  const { plateCount, plateDayCount, dayCount, chosenFoodCount, emptyPlateCount } = insights;
  const totals = [
    { figure: plateCount, label: plateCount === 1 ? 'plate' : 'plates' },
    { figure: `${plateDayCount} of ${dayCount}`, label: 'days with a plate' },
    {
      figure: chosenFoodCount,
      label: chosenFoodCount === 1 ? 'food chosen' : 'different foods chosen',
    },
    { figure: emptyPlateCount, label: 'with nothing chosen' },
  ];
  totals.forEach(({ figure, label }, index) => {
    const { x, width } = getColumn(layout, index, totals.length, CARD.gap);
    canvas.drawRect({ x, y, width, height: CARD.height }, COLORS.background, CARD.radius);
    const labelY = typesetter.drawLines([String(figure)], STYLES.figure, x + CARD.padding, y + 7);
    typesetter.drawText(label, STYLES.caption, x + CARD.padding, labelY);
  });
  layout.y += CARD.height + CARD.gap;
}

function drawExplanation(layout: PageLayout, nickname: string): void {
  const { typesetter, left, right } = layout;
  const sentences: [string, TextStyle][] = [
    [`This shows what ${nickname} chose from menus a parent made.`, STYLES.bodyMuted],
    ['Chosen does not mean eaten.', STYLES.bodyBold],
    ['Other meals are not included.', STYLES.bodyMuted],
  ];
  let x = left;
  for (const [sentence, baseStyle] of sentences) {
    const style = { ...baseStyle, size: EXPLANATION_SIZE };
    for (const line of typesetter.wrapText(sentence, style, layout.width)) {
      if (x > left && x + typesetter.measureText(line, style) > right) {
        x = left;
        layout.y += style.lineHeight;
      }
      typesetter.drawText(line, style, x, layout.y);
      x += typesetter.measureText(`${line} `, style);
    }
  }
  layout.y += STYLES.body.lineHeight + SECTION_GAP;
}

function drawQuestions(layout: PageLayout, questions: string): void {
  const lineCount = layout.typesetter.wrapText(questions, STYLES.body, layout.width).length;
  drawHeading(layout, 'Questions from the parent');
  if (lineCount > MAX_QUESTION_LINE_COUNT) {
    drawParagraph(layout, questions.replaceAll('\n', ' '), LONG_QUESTIONS_STYLE);
  } else {
    drawParagraph(layout, questions, STYLES.body);
  }
  layout.y += SECTION_GAP;
}
