import {
  beginText,
  endMarkedContent,
  endText,
  moveText,
  PDFHexString,
  PDFName,
  PDFOperator,
  PDFOperatorNames,
  popGraphicsState,
  pushGraphicsState,
  setCharacterSqueeze,
  setFillingColor,
  setFontAndSize,
  setTextRenderingMode,
  showText,
  TextRenderingMode,
} from '@cantoo/pdf-lib';
import { LIGHT_THEME } from '../../../ui/theme';
import type { EmbeddedFont } from './embeddedFont';
import { parseColor, roundOperand, type PdfCanvas } from './pdfCanvas';
import type { TextRasterizer } from './textRasterizer';
import { splitRuns, type TextRun } from './textRuns';
import type { FontWeight, TextStyle } from './textStyles';
import { wrapText } from './wrapText';

const HALF_CAP_HEIGHT = 0.35;
const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };
const PLACEHOLDER_CHARACTER = '?';

/** Sets text in any script: in the embedded font where that has the glyphs, or else as an image. */
export interface Typesetter {
  measureText(line: string, style: TextStyle): number;
  wrapText(text: string, style: TextStyle, maxWidth: number): string[];
  /** y is the top of the line. */
  drawText(
    line: string,
    style: TextStyle,
    x: number,
    y: number,
    alignment?: keyof typeof ALIGNMENT_OFFSETS,
  ): void;
  /** Returns the y below the last line. */
  drawLines(lines: string[], style: TextStyle, x: number, y: number): number;
}

export function createTypesetter(
  canvas: PdfCanvas,
  fonts: Record<FontWeight, EmbeddedFont>,
  rasterizer: TextRasterizer,
): Typesetter {
  function getRuns(line: string, style: TextStyle): TextRun[] {
    return splitRuns(line, style, fonts[style.weight].hasGlyphs);
  }

  function measureRun({ text, isRasterized }: TextRun, style: TextStyle): number {
    return isRasterized
      ? rasterizer.measureText(text, style)
      : fonts[style.weight].measureText(text, style.size);
  }

  function drawGlyphs(text: string, style: TextStyle, x: number, baseline: number): void {
    const font = fonts[style.weight];
    canvas.page.node.setFontDictionary(font.resourceName, font.ref);
    canvas.page.pushOperators(
      beginText(),
      setFillingColor(parseColor(LIGHT_THEME.colors[style.color])),
      setFontAndSize(font.resourceName, style.size),
      moveText(roundOperand(x), roundOperand(canvas.pageHeight - baseline)),
      showText(font.encodeText(text)),
      endText(),
    );
  }

  function drawTextImage(text: string, style: TextStyle, x: number, baseline: number): void {
    const { jpeg, width, height, ...origin } = rasterizer.renderText(text, style);
    const rect = { x: x - origin.left, y: baseline - origin.baseline, width, height };
    canvas.drawJpeg(jpeg, rect, { isWhiteTransparent: true });

    // An invisible glyph as wide as the text carries it as ActualText, for selection and search.
    const placeholderWidth = fonts[style.weight].measureText(PLACEHOLDER_CHARACTER, style.size);
    const properties = `<< /ActualText ${PDFHexString.fromText(text).toString()} >>`;
    canvas.page.pushOperators(
      pushGraphicsState(),
      setTextRenderingMode(TextRenderingMode.Invisible),
      setCharacterSqueeze((100 * (width - 2 * origin.left)) / placeholderWidth),
      PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, [PDFName.of('Span'), properties]),
    );
    drawGlyphs(PLACEHOLDER_CHARACTER, style, x, baseline);
    canvas.page.pushOperators(endMarkedContent(), popGraphicsState());
  }

  const typesetter: Typesetter = {
    measureText: (line, style) =>
      getRuns(line, style).reduce((width, run) => width + measureRun(run, style), 0),
    wrapText: (text, style, maxWidth) =>
      wrapText(text, maxWidth, (piece) => typesetter.measureText(piece, style)),
    drawText(line, style, x, y, alignment = 'left') {
      const baseline = y + style.lineHeight / 2 + style.size * HALF_CAP_HEIGHT;
      let runX = x - ALIGNMENT_OFFSETS[alignment] * typesetter.measureText(line, style);
      for (const run of getRuns(line, style)) {
        const drawRun = run.isRasterized ? drawTextImage : drawGlyphs;
        drawRun(run.text, style, runX, baseline);
        runX += measureRun(run, style);
      }
    },
    drawLines(lines, style, x, y) {
      lines.forEach((line, index) =>
        typesetter.drawText(line, style, x, y + index * style.lineHeight),
      );
      return y + lines.length * style.lineHeight;
    },
  };
  return typesetter;
}
