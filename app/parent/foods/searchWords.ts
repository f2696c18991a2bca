/** Latin letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
};

const ACCENT_PATTERN = /[\u0300-\u036f]/g;
const APOSTROPHE_PATTERN = /['’]/g;
const NON_ASCII_PATTERN = /[^ -~]/g;
const SEPARATOR_PATTERN = /[\s\-–—,.:;!?/()"“”]+/;

/** Splits text into lower-case words without accents or punctuation. */
export function splitSearchWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_PATTERN, '')
    .replace(APOSTROPHE_PATTERN, '')
    .replace(NON_ASCII_PATTERN, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .split(SEPARATOR_PATTERN)
    .filter((word) => word !== '')
    .map((word) => (word === '&' ? 'and' : word));
}

/** Returns one stem for the singular and the regular plural: berry and berries both give berri. */
export function getWordStem(word: string): string {
  const singular = isPlural(word) ? word.slice(0, -1) : word;
  if (singular.length <= 2) return singular;
  if (singular.endsWith('e')) return singular.slice(0, -1);
  return singular.endsWith('y') ? `${singular.slice(0, -1)}i` : singular;
}

function isPlural(word: string): boolean {
  return word.length > 1 && word.endsWith('s') && !word.endsWith('ss');
}
