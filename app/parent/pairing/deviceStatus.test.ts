import { describeDeviceStatus } from './deviceStatus';

const NOW = new Date(2027, 0, 12, 17, 30).getTime();

test.each([
  ['2 minutes ago', new Date(2027, 0, 12, 17, 28), /^Online just now$/],
  ['this morning', new Date(2027, 0, 12, 7, 5), /^Last online at 0?7.05/],
  ['yesterday', new Date(2027, 0, 11, 23, 59), /^Last online yesterday at/],
  ['last week', new Date(2027, 0, 5, 12, 0), /^Last online on .*2027/],
])('the status of a device that was seen %s', (_description, lastSeen, expected) => {
  expect(describeDeviceStatus({ lastSeenAt: lastSeen.getTime() }, NOW)).toMatch(expected);
});
