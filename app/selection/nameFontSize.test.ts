import { getNameFontSize } from './nameFontSize';

test('a tall tile has larger names than a short tile of the same width', () => {
  expect(getNameFontSize({ width: 172, height: 233 }, 158, 28, 1)).toBe(23);
  expect(getNameFontSize({ width: 172, height: 150 }, 158, 28, 1)).toBe(18);
});

test('large text enlarges the names on a large tile', () => {
  expect(getNameFontSize({ width: 270, height: 367 }, 248, 28, 1.3)).toBe(36);
});

test('large text takes no height from the picture of a short tile', () => {
  expect(getNameFontSize({ width: 172, height: 130 }, 158, 28, 1.3)).toBe(18);
});
