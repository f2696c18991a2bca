import { fitLongestWord } from './textWidth';

test('text whose words each fit keeps its font size', () => {
  expect(fitLongestWord('Peanut butter and jelly', 14, 86)).toBe(14);
});

test('a word that is too wide reduces the font size until it fits', () => {
  expect(fitLongestWord('a mmmmm', 20, 72)).toBeCloseTo(16);
});

test('the font size is reduced by at most 30%', () => {
  expect(fitLongestWord('m'.repeat(60), 20, 86)).toBe(14);
});

test('CJK text keeps its font size, because it wraps at any character', () => {
  expect(fitLongestWord('おばあちゃんのおにぎり', 28, 86)).toBe(28);
});
