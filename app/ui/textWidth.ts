/** Advances of Nunito ExtraBold in em, rounded up. */
const CHARACTER_WIDTHS = [
  { characters: ' ijI.,’', width: 0.3 },
  { characters: 'flrtJ', width: 0.41 },
  { characters: 'csz-?', width: 0.5 },
  { characters: 'aekvxy', width: 0.56 },
  { characters: 'mwM', width: 0.9 },
];
const LOWER_CASE_WIDTH = 0.62;
const UPPER_CASE_WIDTH = 0.78;
/** W, CJK and emoji. */
const WIDE_WIDTH = 1.12;
/** A line can break at a space, after a hyphen and at any CJK character. */
const WORD_PATTERN = /[^\s\u2e80-\uffff-]+-?/g;
const MIN_FIT_RATIO = 0.7;

/** Estimates the width of text in em, for a layout that must be final in its first frame. */
export function estimateTextWidth(text: string): number {
  return Array.from(text).reduce((sum, character) => sum + estimateCharacterWidth(character), 0);
}

/** Returns fontSize, reduced by up to 30% so that no word of text is wider than width. */
export function fitLongestWord(text: string, fontSize: number, width: number): number {
  const wordWidths = (text.match(WORD_PATTERN) ?? []).map(estimateTextWidth);
  const fittedSize = width / Math.max(WIDE_WIDTH, ...wordWidths);
  return Math.min(fontSize, Math.max(fittedSize, fontSize * MIN_FIT_RATIO));
}

function estimateCharacterWidth(character: string): number {
  if (character === 'W' || character >= '\u2e80') {
    return WIDE_WIDTH;
  }
  const caseWidth = character === character.toLowerCase() ? LOWER_CASE_WIDTH : UPPER_CASE_WIDTH;
  return (
    CHARACTER_WIDTHS.find(({ characters }) => characters.includes(character))?.width ?? caseWidth
  );
}
