import { formatDayHeading } from './historyText';

test.each([
  ['2027-01-13', 'Tomorrow'],
  ['2027-01-12', 'Today'],
  ['2027-01-11', 'Yesterday'],
  ['2027-01-10', 'Sunday, January 10'],
  ['2026-12-31', 'Thursday, December 31, 2026'],
])('on January 12, 2027, the heading of %s is "%s"', (date, expectedHeading) => {
  expect(formatDayHeading(date, '2027-01-12')).toBe(expectedHeading);
});
