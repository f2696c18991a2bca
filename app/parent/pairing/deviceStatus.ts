import type { Device } from '@child-meal-menu/contracts/device';
import { addDays, getLocalDate } from '../../time/calendarDate';
import { MINUTE_MS } from '../../time/durations';
import { formatDate, formatLocalTime } from '../../time/format';

/** Covers the server's one-minute resolution of lastSeenAt and the polls of both devices. */
const ONLINE_THRESHOLD_MS = 3 * MINUTE_MS;

export function describeDeviceStatus(
  { lastSeenAt }: Pick<Device, 'lastSeenAt'>,
  now: number,
): string {
  if (now - lastSeenAt < ONLINE_THRESHOLD_MS) return 'Online just now';
  const date = getLocalDate(lastSeenAt);
  const today = getLocalDate(now);
  const time = formatLocalTime(lastSeenAt);
  if (date === today) return `Last online at ${time}`;
  if (date === addDays(today, -1)) return `Last online yesterday at ${time}`;
  return `Last online on ${formatDate(date)}`;
}
