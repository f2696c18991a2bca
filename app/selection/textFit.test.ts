import { estimateLineCount, getFittedFontSize } from './textFit';

test('a short name keeps the largest font size', () => {
  expect(getFittedFontSize('Peas', { width: 200, height: 35 }, 28)).toBe(28);
});

test('a long word shrinks instead of breaking', () => {
  const fontSize = getFittedFontSize('Strawberries', { width: 100, height: 200 }, 28);

  expect(estimateLineCount('Strawberries', fontSize, 100)).toBe(1);
});

test('a name wraps between its words', () => {
  expect(estimateLineCount('Chicken nuggets', 20, 100)).toBe(2);
});

test('a Chinese name wraps between its characters and keeps its size', () => {
  expect(getFittedFontSize('西红柿炒鸡蛋', { width: 100, height: 60 }, 20)).toBe(20);
});
