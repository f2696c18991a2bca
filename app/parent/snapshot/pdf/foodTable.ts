import { formatMediumDate, formatShortDate } from '../../../time/format';
import type { FoodSummary } from '../../insights/foodSummaries';
import type { Insights } from '../../insights/insightsAggregator';
import { drawFoodPicture } from './drawFoodPicture';
import type { FoodPictures } from './foodPictures';
import {
  drawHeading,
  drawParagraph,
  drawRule,
  hasSpace,
  SECTION_GAP,
  type PageLayout,
} from './pageLayout';
import { STYLES } from './textStyles';

const PICTURE_SIZE = 24;
const NAME_INDENT = PICTURE_SIZE + 8;
const ROW_PADDING = 3.5;
const FOOTNOTE_HEIGHT = ROW_PADDING + STYLES.caption.lineHeight;
const FIGURES_WIDTH = 246;

/** Each column is right-aligned, rightOffset from the right margin. */
const COLUMNS = [
  { title: 'Offered', rightOffset: 208, style: STYLES.body },
  { title: 'Chosen', rightOffset: 160, style: STYLES.bodyBold },
  { title: 'Ate all or some', rightOffset: 76, style: STYLES.body },
  { title: 'Last chosen', rightOffset: 0, style: STYLES.body },
];

export interface FoodRow {
  food: FoodSummary['food'];
  jpeg: Uint8Array | null | undefined;
  nameLines: string[];
  noteLines: string[];
  /** One for each of COLUMNS. */
  cells: string[];
  textHeight: number;
  height: number;
}

export function createFoodRows(
  layout: PageLayout,
  insights: Insights,
  pictures: FoodPictures,
): FoodRow[] {
  const { typesetter } = layout;
  const textWidth = layout.width - NAME_INDENT - FIGURES_WIDTH;
  const formatLastDate = insights.dayCount > 365 ? formatMediumDate : formatShortDate;
  return insights.foods.map((summary) => {
    const { food, offeredCount, chosenCount, eatenCount, markedCount, lastChosenDate } = summary;
    const nameLines = typesetter.wrapText(food.name, STYLES.bodyBold, textWidth);
    const noteLines = typesetter.wrapText(food.servingNote, STYLES.caption, textWidth);
    const textHeight =
      nameLines.length * STYLES.bodyBold.lineHeight + noteLines.length * STYLES.caption.lineHeight;
    const cells = [
      String(offeredCount),
      String(chosenCount),
      markedCount > 0 ? `${eatenCount} of ${markedCount}` : '–',
      lastChosenDate ? formatLastDate(lastChosenDate) : '–',
    ];
    const height = Math.max(PICTURE_SIZE, textHeight) + 2 * ROW_PADDING;
    return {
      food,
      jpeg: pictures.tiles.get(food.id),
      nameLines,
      noteLines,
      cells,
      textHeight,
      height,
    };
  });
}

/** Draws the rows that fit above reservedHeight on the current page, and returns the others. */
export function drawFoodTable(
  layout: PageLayout,
  title: string,
  rows: FoodRow[],
  reservedHeight = 0,
): FoodRow[] {
  drawHeading(layout, title);
  drawColumnTitles(layout);
  let rowCount = 0;
  for (const row of rows) {
    // A page that reserves nothing always takes a row, so that the table ends.
    const isRequired = rowCount === 0 && reservedHeight === 0;
    if (!isRequired && !hasSpace(layout, row.height + FOOTNOTE_HEIGHT + reservedHeight)) break;
    drawRow(layout, row);
    rowCount += 1;
  }
  drawFootnote(layout, rowCount < rows.length);
  layout.y += SECTION_GAP;
  return rows.slice(rowCount);
}

function drawColumnTitles(layout: PageLayout): void {
  const { typesetter, left, right } = layout;
  const y = layout.y + 2;
  typesetter.drawText('Food, brand and how it is served', STYLES.captionBold, left, y);
  for (const { title, rightOffset } of COLUMNS) {
    typesetter.drawText(title, STYLES.captionBold, right - rightOffset, y, 'right');
  }
  layout.y = y + STYLES.captionBold.lineHeight + ROW_PADDING;
  drawRule(layout);
}

function drawRow(layout: PageLayout, row: FoodRow): void {
  const { typesetter, left, right } = layout;
  const middle = layout.y + row.height / 2;
  const textX = left + NAME_INDENT;
  drawFoodPicture(layout, row.food, row.jpeg, {
    x: left,
    y: middle - PICTURE_SIZE / 2,
    size: PICTURE_SIZE,
  });
  const noteY = typesetter.drawLines(
    row.nameLines,
    STYLES.bodyBold,
    textX,
    middle - row.textHeight / 2,
  );
  typesetter.drawLines(row.noteLines, STYLES.caption, textX, noteY);
  COLUMNS.forEach(({ rightOffset, style }, index) => {
    const y = middle - style.lineHeight / 2;
    typesetter.drawText(row.cells[index] ?? '', style, right - rightOffset, y, 'right');
  });
  layout.y += row.height;
  drawRule(layout);
}

function drawFootnote(layout: PageLayout, isContinued: boolean): void {
  const nextPageNumber = layout.canvas.page.doc.getPageCount() + 1;
  const continuation = isContinued ? `Continued on page ${nextPageNumber}. ` : '';
  const definition = '“Ate all or some” is out of the times that the parent marked what was eaten.';
  layout.y += ROW_PADDING;
  drawParagraph(layout, continuation + definition, STYLES.caption);
}
