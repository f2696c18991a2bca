import { isRepeatTap } from './repeatTap';

test.each([
  ['the first tap', null, false],
  ['a tap 399 ms after the last', 601, true],
  ['a tap 400 ms after the last', 600, false],
  ['a tap after the clock was set back', 5000, false],
])('isRepeatTap for %s', (_description, previousTapAt, expected) => {
  expect(isRepeatTap(previousTapAt, 1000)).toBe(expected);
});
