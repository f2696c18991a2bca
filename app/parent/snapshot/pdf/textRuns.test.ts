import { splitRuns } from './textRuns';
import { STYLES } from './textStyles';

function isAscii(text) {
  return /^[ -~]*$/.test(text);
}

test('the words around another script stay in the embedded font', () => {
  expect(splitRuns('Is خبز or दाल fine?', STYLES.body, isAscii)).toEqual([
    { text: 'Is ', isRasterized: false },
    { text: 'خبز or दाल', isRasterized: true },
    { text: ' fine?', isRasterized: false },
  ]);
});

test('a right-to-left line is shaped whole', () => {
  expect(splitRuns('خبز Almarai', STYLES.body, isAscii)).toEqual([
    { text: 'خبز Almarai', isRasterized: true },
  ]);
});

test('a title that begins with an Arabic name runs left to right', () => {
  expect(splitRuns('ليلى’s food choices', STYLES.title, isAscii)).toEqual([
    { text: 'ليلى’s', isRasterized: true },
    { text: ' food choices', isRasterized: false },
  ]);
});
