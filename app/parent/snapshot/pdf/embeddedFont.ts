import { PDFHexString, PDFName, type PDFDocument, type PDFRef } from '@cantoo/pdf-lib';

export interface EmbeddedFont {
  resourceName: PDFName;
  ref: PDFRef;
  hasGlyphs: (text: string) => boolean;
  measureText(text: string, size: number): number;
  encodeText(text: string): PDFHexString;
}

interface Glyph {
  hexCode: string;
  /** At a font size of 1. */
  width: number;
}

/**
 * pdf-lib shapes a text again on each call, which would take most of a Snapshot's time. It applies
 * no kerning either way, so each character is shaped once here.
 */
export async function embedFont(document: PDFDocument, bytes: Uint8Array): Promise<EmbeddedFont> {
  const font = await document.embedFont(bytes, { subset: true });
  const characters = new Set(font.getCharacterSet().map((code) => String.fromCodePoint(code)));
  const glyphsByCharacter = new Map<string, Glyph>();

  function getGlyph(character: string): Glyph {
    const glyph = glyphsByCharacter.get(character) ?? {
      hexCode: font.encodeText(character).asString(),
      width: font.widthOfTextAtSize(character, 1),
    };
    glyphsByCharacter.set(character, glyph);
    return glyph;
  }

  return {
    resourceName: PDFName.of(font.name),
    ref: font.ref,
    // A glyph without width is a combining mark, which only a shaper can position.
    hasGlyphs: (text) =>
      [...text].every((character) => characters.has(character) && getGlyph(character).width > 0),
    measureText: (text, size) =>
      size * [...text].reduce((width, character) => width + getGlyph(character).width, 0),
    encodeText: (text) =>
      PDFHexString.of([...text].map((character) => getGlyph(character).hexCode).join('')),
  };
}
