import { getLocalDate } from '../../time/calendarDate';
import { DAY_MS } from '../../time/durations';

/** Counts calendar days, so that "tomorrow" agrees with the date that the store shows. */
export function describeTrialEnd(trialEndsAt: number, now: number): string {
  const dayCount = (Date.parse(getLocalDate(trialEndsAt)) - Date.parse(getLocalDate(now))) / DAY_MS;
  if (dayCount <= 0) return 'Free trial ends today';
  return dayCount === 1 ? 'Free trial ends tomorrow' : `Free trial ends in ${dayCount} days`;
}
