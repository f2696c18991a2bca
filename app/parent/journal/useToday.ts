import { getLocalDate } from '../../time/calendarDate';
import { MINUTE_MS } from '../../time/durations';
import { useNow } from '../../time/useNow';

export function useToday(): string {
  return getLocalDate(useNow(MINUTE_MS));
}
