/** A flag, or a character with its marks, skin tone and joined emoji. Hermes has no Intl.Segmenter. */
const GRAPHEME_PATTERN = /[\u{1f1e6}-\u{1f1ff}]{2}|.(?:\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d.)*/gu;

/**
 * Returns the lines of text at maxWidth, with blank lines and repeated spaces removed. A word wider
 * than a line, such as a Chinese sentence, breaks between characters. Nothing is cut off.
 */
export function wrapText(
  text: string,
  maxWidth: number,
  measureText: (text: string) => number,
): string[] {
  const lines: string[] = [];
  let lineWidth = Infinity;

  function appendPiece(separator: string, piece: string): void {
    const pieceWidth = measureText(piece);
    lineWidth += measureText(separator) + pieceWidth;
    if (lineWidth <= maxWidth) {
      lines[lines.length - 1] += separator + piece;
    } else {
      lines.push(piece);
      lineWidth = pieceWidth;
    }
  }

  for (const paragraph of text.normalize().split('\n')) {
    lineWidth = Infinity;
    for (const word of paragraph.match(/\S+/g) ?? []) {
      const pieces = measureText(word) <= maxWidth ? [word] : (word.match(GRAPHEME_PATTERN) ?? []);
      pieces.forEach((piece, index) => appendPiece(index === 0 ? ' ' : '', piece));
    }
  }
  return lines;
}
