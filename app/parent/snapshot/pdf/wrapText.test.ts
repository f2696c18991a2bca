import { wrapText } from './wrapText';

function countUnits(text) {
  return text.length;
}

test.each([
  ['lines break between words', 'one two three', ['one two', 'three']],
  ['a line break is kept, and a blank line is not', 'one\r\n\ntwo', ['one', 'two']],
  [
    'a word wider than a line breaks between characters',
    '一二三四五六七八九',
    ['一二三四五六七八', '九'],
  ],
  ['a vowel sign stays with its letter', 'aaaaaaaदा', ['aaaaaaa', 'दा']],
  ['a joined emoji stays whole', 'aaaa👨‍👩‍👧', ['aaaa', '👨‍👩‍👧']],
  ['an accent is composed with its letter', 'Zoe\u0308', ['Zo\u00eb']],
])('%s', (_title, text, expectedLines) => {
  expect(wrapText(text, 8, countUnits)).toEqual(expectedLines);
});
