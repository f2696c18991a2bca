import {
  FontWeight as SkiaFontWeight,
  Skia,
  TextAlign,
  TextDirection,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';
import { LIGHT_THEME } from '../../../ui/theme';
import { renderJpeg } from '../../renderJpeg';
import { isRightToLeft } from './textRuns';
import type { FontWeight, TextStyle } from './textStyles';

/** 252 pixels per inch. */
const PIXELS_PER_POINT = 3.5;
const JPEG_QUALITY = 55;
/** Wider than a page, so that a line never wraps. */
const LAYOUT_WIDTH_PX = 8000;
/** Glyphs can extend past their advance width. */
const PADDING_PX = 4;

/** Lengths are in points. The text's origin is at left and baseline inside the image. */
interface TextImage {
  jpeg: Uint8Array;
  width: number;
  height: number;
  left: number;
  baseline: number;
}

/** Shapes one line with the system's fonts, for the scripts that Nunito lacks. */
export interface TextRasterizer {
  measureText(text: string, style: TextStyle): number;
  renderText(text: string, style: TextStyle): TextImage;
}

export function createTextRasterizer(
  fontBytes: Record<FontWeight, Uint8Array>,
  fallbackFonts: Uint8Array[],
): TextRasterizer {
  const fallbacks = Object.fromEntries(
    fallbackFonts.map((bytes, index) => [`fallback${index}`, bytes]),
  );
  const fontProvider = createFontProvider({ ...fontBytes, ...fallbacks });

  function layOutParagraph(text: string, style: TextStyle): SkParagraph {
    const textDirection = isRightToLeft(text, style) ? TextDirection.RTL : TextDirection.LTR;
    const weight = style.weight === 'extraBold' ? SkiaFontWeight.Bold : SkiaFontWeight.Medium;
    const paragraph = Skia.ParagraphBuilder.Make(
      { textDirection, textAlign: TextAlign.Left },
      fontProvider,
    )
      .pushStyle({
        color: Skia.Color(LIGHT_THEME.colors[style.color]),
        fontFamilies: [style.weight, ...Object.keys(fallbacks)],
        fontSize: style.size * PIXELS_PER_POINT,
        fontStyle: { weight },
      })
      .addText(text)
      .build();
    paragraph.layout(LAYOUT_WIDTH_PX);
    return paragraph;
  }

  function renderText(text: string, style: TextStyle): TextImage {
    const paragraph = layOutParagraph(text, style);
    const width = Math.ceil(paragraph.getLongestLine()) + 2 * PADDING_PX;
    const height = Math.ceil(paragraph.getHeight());
    return {
      jpeg: renderJpeg(
        { width, height, backgroundColor: 'white', quality: JPEG_QUALITY },
        (canvas) => paragraph.paint(canvas, PADDING_PX, 0),
      ),
      width: width / PIXELS_PER_POINT,
      height: height / PIXELS_PER_POINT,
      left: PADDING_PX / PIXELS_PER_POINT,
      baseline: (paragraph.getLineMetrics()[0]?.baseline ?? 0) / PIXELS_PER_POINT,
    };
  }

  return {
    measureText: memoizeByText(
      (text, style) => layOutParagraph(text, style).getLongestLine() / PIXELS_PER_POINT,
    ),
    renderText: memoizeByText(renderText),
  };
}

/** A repeated text, such as a date or the page header, is shaped and embedded once. */
function memoizeByText<Result>(
  computeResult: (text: string, style: TextStyle) => Result,
): typeof computeResult {
  const results = new Map<string, Result>();
  return (text, style) => {
    const key = JSON.stringify([text, style]);
    const result = results.get(key) ?? computeResult(text, style);
    results.set(key, result);
    return result;
  };
}

function createFontProvider(bytesByFamily: Record<string, Uint8Array>): SkTypefaceFontProvider {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const [family, bytes] of Object.entries(bytesByFamily)) {
    const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes));
    if (!typeface) throw new Error(`The font of family ${family} does not decode`);
    provider.registerFont(typeface, family);
  }
  return provider;
}
