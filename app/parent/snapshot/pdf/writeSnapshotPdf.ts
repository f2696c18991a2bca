import * as fontkit from '@cantoo/fontkit';
import { PDFDocument } from '@cantoo/pdf-lib';
import type { SnapshotContent } from '../snapshotContent';
import { formatRange, formatTitle } from '../snapshotText';
import {
  createChangeLists,
  drawChanges,
  drawRemainingChanges,
  measureChanges,
} from './drawChanges';
import { drawMeals } from './drawMeals';
import { drawNotes } from './drawNotes';
import { drawOverview } from './drawOverview';
import { drawColorRates, drawSensoryRates } from './drawRates';
import { drawWeeklyCharts } from './drawWeeklyCharts';
import { embedFont } from './embeddedFont';
import type { FoodPictures } from './foodPictures';
import { createFoodRows, drawFoodTable } from './foodTable';
import {
  createPageLayout,
  SECTION_GAP,
  startPage,
  TOP_MARGIN,
  type PageLayout,
} from './pageLayout';
import { createPdfCanvas } from './pdfCanvas';
import type { TextRasterizer } from './textRasterizer';
import { STYLES, type FontWeight } from './textStyles';
import { createTypesetter } from './typesetter';

const APP_NAME = 'Child Meal Menu';

/** What the device and Skia provide. Everything from here on is plain JavaScript. */
interface PdfResources {
  fontBytes: Record<FontWeight, Uint8Array>;
  pictures: FoodPictures;
  rasterizer: TextRasterizer;
}

export async function writeSnapshotPdf(
  content: SnapshotContent,
  { fontBytes, pictures, rasterizer }: PdfResources,
): Promise<Uint8Array> {
  const document = await createDocument(content);
  const canvas = createPdfCanvas(document, content.paperSize);
  const fonts = {
    semiBold: await embedFont(document, fontBytes.semiBold),
    extraBold: await embedFont(document, fontBytes.extraBold),
  };
  const layout = createPageLayout(canvas, createTypesetter(canvas, fonts, rasterizer));
  drawSections(layout, content, pictures);
  document.getPages().forEach((page, pageIndex) => {
    canvas.page = page;
    drawMarginTexts(layout, content, pageIndex + 1, document.getPageCount());
  });
  await canvas.flushImages();
  // By default pdf-lib sets a timer after every 50 objects, and each waits for a frame on a phone.
  return document.save({ objectsPerTick: Infinity });
}

async function createDocument({ nickname, createdAt }: SnapshotContent): Promise<PDFDocument> {
  const document = await PDFDocument.create({ updateMetadata: false });
  document.registerFontkit(fontkit);
  document.setTitle(formatTitle(nickname), { showInWindowTitleBar: true });
  document.setCreator(APP_NAME);
  document.setCreationDate(new Date(createdAt));
  document.setLanguage('en-US');
  return document;
}

function drawSections(layout: PageLayout, content: SnapshotContent, pictures: FoodPictures): void {
  const { insights } = content;
  const changeLists = createChangeLists(layout, insights);
  let foodRows = createFoodRows(layout, insights, pictures);

  // Page 1 stands alone, so its table leaves space for the changes.
  drawOverview(layout, content, pictures);
  drawSensoryRates(layout, insights.rates);
  foodRows = drawFoodTable(layout, 'Foods', foodRows, SECTION_GAP + measureChanges(changeLists));
  drawChanges(layout, changeLists);

  while (foodRows.length > 0) {
    startPage(layout);
    foodRows = drawFoodTable(layout, 'Foods, continued', foodRows);
  }
  drawRemainingChanges(layout, changeLists);
  drawColorRates(layout, insights.rates.color);
  drawWeeklyCharts(layout, insights);
  drawMeals(layout, insights.slots);
  if (content.includesNotes) drawNotes(layout, insights.notes);
}

/** Later pages name the child and the range, because printed pages get separated. */
function drawMarginTexts(
  { typesetter, left, right, width, bottom }: PageLayout,
  { nickname, insights }: SnapshotContent,
  pageNumber: number,
  pageCount: number,
): void {
  const footerY = bottom + SECTION_GAP;
  typesetter.drawText(
    `${APP_NAME} is not therapy or medical advice.`,
    STYLES.caption,
    left,
    footerY,
  );
  typesetter.drawText(
    `Page ${pageNumber} of ${pageCount}`,
    STYLES.caption,
    right,
    footerY,
    'right',
  );
  if (pageNumber > 1) {
    const header = `Snapshot for ${nickname} · ${formatRange(insights.range)}`;
    typesetter.drawLines(
      typesetter.wrapText(header, STYLES.caption, width),
      STYLES.caption,
      left,
      TOP_MARGIN,
    );
  }
}
