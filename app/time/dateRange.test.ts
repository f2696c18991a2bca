import { countDays, getRangeEndingOn, splitIntoWeeks } from './dateRange';

test('a range of 30 days includes its last day', () => {
  expect(getRangeEndingOn('2027-01-12', 30)).toEqual({
    startDate: '2026-12-14',
    endDate: '2027-01-12',
  });
});

test('a range over a leap day and a clock change counts whole days', () => {
  expect(countDays({ startDate: '2028-02-28', endDate: '2028-03-31' })).toBe(33);
});

test('weeks are counted back from the end date, and the first one is short', () => {
  expect(splitIntoWeeks({ startDate: '2026-12-28', endDate: '2027-01-12' })).toEqual([
    { startDate: '2026-12-28', endDate: '2026-12-29' },
    { startDate: '2026-12-30', endDate: '2027-01-05' },
    { startDate: '2027-01-06', endDate: '2027-01-12' },
  ]);
});
