import { describeTrialEnd } from './trialTime';

const NOW = new Date(2027, 0, 12, 23, 0).getTime();

test.each([
  ['Free trial ends today', new Date(2027, 0, 12, 23, 30)],
  ['Free trial ends tomorrow', new Date(2027, 0, 13, 0, 30)],
  ['Free trial ends in 14 days', new Date(2027, 0, 26, 8, 0)],
])('calendar days give the text "%s"', (expected, trialEnd) => {
  expect(describeTrialEnd(trialEnd.getTime(), NOW)).toBe(expected);
});
