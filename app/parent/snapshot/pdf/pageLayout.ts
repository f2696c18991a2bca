import { LIGHT_THEME } from '../../../ui/theme';
import type { PdfCanvas } from './pdfCanvas';
import { STYLES, type TextStyle } from './textStyles';
import type { Typesetter } from './typesetter';

const MARGIN = 42;
const HEADER_HEIGHT = 22;
const FOOTER_HEIGHT = 50;
const RULE_WIDTH = 0.6;

export const TOP_MARGIN = 38;
export const SECTION_GAP = 12;

/** Paper is white in either theme. */
export const COLORS = LIGHT_THEME.colors;

/** The area inside the margins, which sections fill from the top by advancing y. */
export interface PageLayout {
  canvas: PdfCanvas;
  typesetter: Typesetter;
  left: number;
  right: number;
  width: number;
  bottom: number;
  y: number;
}

export function createPageLayout(canvas: PdfCanvas, typesetter: Typesetter): PageLayout {
  return {
    canvas,
    typesetter,
    left: MARGIN,
    right: canvas.pageWidth - MARGIN,
    width: canvas.pageWidth - 2 * MARGIN,
    bottom: canvas.pageHeight - FOOTER_HEIGHT,
    y: TOP_MARGIN,
  };
}

export function startPage(layout: PageLayout): void {
  layout.canvas.addPage();
  layout.y = TOP_MARGIN + HEADER_HEIGHT;
}

export function hasSpace(layout: PageLayout, height: number): boolean {
  return layout.y + height <= layout.bottom;
}

/** Starts a page unless height fits on the current one. */
export function ensureSpace(layout: PageLayout, height: number): void {
  if (!hasSpace(layout, height)) startPage(layout);
}

export function getColumn(
  layout: PageLayout,
  index: number,
  columnCount: number,
  gap: number,
): { x: number; width: number } {
  const width = (layout.width - gap * (columnCount - 1)) / columnCount;
  return { x: layout.left + index * (width + gap), width };
}

export function drawParagraph(layout: PageLayout, text: string, style: TextStyle): void {
  for (const line of layout.typesetter.wrapText(text, style, layout.width)) {
    ensureSpace(layout, style.lineHeight);
    layout.y = layout.typesetter.drawLines([line], style, layout.left, layout.y);
  }
}

/** Keeps title on the same page as the first contentHeight of its section. */
export function drawHeading(layout: PageLayout, title: string, contentHeight = 0): void {
  ensureSpace(layout, STYLES.heading.lineHeight + contentHeight);
  drawParagraph(layout, title, STYLES.heading);
}

export function drawRule({ canvas, left, y, width }: PageLayout): void {
  canvas.drawRect({ x: left, y, width, height: RULE_WIDTH }, COLORS.border);
}
