import {
  BlendMode,
  colorString,
  fill as fillPath,
  LineCapStyle,
  PageSizes,
  rectangle,
  rgb,
  setFillingColor,
  type Color,
  type PDFDocument,
  type PDFPage,
  type PDFPageDrawImageOptions,
  type RGB,
} from '@cantoo/pdf-lib';
import type { PaperSize } from '../paperSize';

export interface Rect {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface PathOptions {
  x?: number;
  y?: number;
  scale?: number;
  fill?: string;
  stroke?: string;
  strokeWidth?: number;
}

/** Draws on the current page. Coordinates are in points from the top left, and colors are CSS. */
export interface PdfCanvas {
  pageWidth: number;
  pageHeight: number;
  page: PDFPage;
  addPage(): void;
  drawPath(svgPath: string, options: PathOptions): void;
  drawRect(rect: Rect, fill: string, radius?: number): void;
  /**
   * A JPEG is embedded as it is, whereas a PNG would be decoded and compressed again in JavaScript.
   * With isWhiteTransparent, what is under the image shows through its white pixels.
   */
  drawJpeg(jpeg: Uint8Array, rect: Rect, options?: { isWhiteTransparent: boolean }): void;
  /** Embedding is asynchronous, so images are put on their pages here, each embedded once. */
  flushImages(): Promise<void>;
}

/**
 * Pages are deflated in JavaScript, so each digit costs time. Three decimals keep an 8-bit color
 * exact, and a position within 0.001 points.
 */
export function roundOperand(value: number): number {
  return Math.round(value * 1000) / 1000;
}

export function parseColor(cssColor: string): Color {
  const { red, green, blue } = colorString(cssColor).rgb as RGB;
  return rgb(roundOperand(red), roundOperand(green), roundOperand(blue));
}

export function createPdfCanvas(document: PDFDocument, paperSize: PaperSize): PdfCanvas {
  const [pageWidth, pageHeight] = PageSizes[paperSize];
  const placementsByJpeg = new Map<Uint8Array, [PDFPage, PDFPageDrawImageOptions][]>();
  const canvas: PdfCanvas = {
    pageWidth,
    pageHeight,
    page: document.addPage([pageWidth, pageHeight]),
    addPage() {
      canvas.page = document.addPage([pageWidth, pageHeight]);
    },
    drawPath(svgPath, { x = 0, y = 0, scale, fill, stroke, strokeWidth }) {
      canvas.page.drawSvgPath(svgPath, {
        x,
        y: pageHeight - y,
        scale,
        color: fill ? parseColor(fill) : undefined,
        borderColor: stroke ? parseColor(stroke) : undefined,
        borderWidth: strokeWidth,
        borderLineCap: LineCapStyle.Round,
      });
    },
    drawRect({ x, y, width, height }, fill, radius = 0) {
      const bottom = pageHeight - y - height;
      const color = parseColor(fill);
      if (radius === 0) {
        // drawRectangle would write 14 operators for each rule of a table.
        canvas.page.pushOperators(
          setFillingColor(color),
          rectangle(x, bottom, width, height),
          fillPath(),
        );
      } else {
        canvas.page.drawRectangle({ x, y: bottom, width, height, rx: radius, ry: radius, color });
      }
    },
    drawJpeg(jpeg, rect, options) {
      const blendMode = options?.isWhiteTransparent ? BlendMode.Multiply : undefined;
      const placements = placementsByJpeg.get(jpeg) ?? [];
      placements.push([canvas.page, { ...rect, y: pageHeight - rect.y - rect.height, blendMode }]);
      placementsByJpeg.set(jpeg, placements);
    },
    async flushImages() {
      for (const [jpeg, placements] of placementsByJpeg) {
        const image = await document.embedJpg(jpeg);
        for (const [page, options] of placements) page.drawImage(image, options);
      }
    },
  };
  return canvas;
}
