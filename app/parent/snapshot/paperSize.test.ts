import { getPaperSize } from './paperSize';

test.each([
  ['en-US', 'Letter'],
  ['fr-CA', 'Letter'],
  ['zh-Hans-US', 'Letter'],
  ['es-MX-u-hc-h23', 'Letter'],
  ['en-GB', 'A4'],
  ['ca-ES', 'A4'],
  ['de', 'A4'],
])('%s uses %s', (locale, expectedSize) => {
  expect(getPaperSize(locale)).toBe(expectedSize);
});
