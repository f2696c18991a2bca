import type { ReactElement } from 'react';
import type { DateRange } from '../../time/dateRange';
import { ButtonRow } from '../../ui/ButtonRow';
import { useToday } from '../journal/useToday';
import { DateField } from './DateField';

/** Bounds the number of weeks that a mistyped year can ask for. */
const MIN_DATE = '2000-01-01';

interface Props {
  range: DateRange;
  onChange(range: DateRange): void;
}

/** Moving one end past the other moves both, so the two dates can be picked in either order. */
export function DateRangeFields({ range, onChange }: Props): ReactElement {
  const limits = { minimumDate: MIN_DATE, maximumDate: useToday() };

  function changeStartDate(startDate: string): void {
    onChange({ startDate, endDate: startDate > range.endDate ? startDate : range.endDate });
  }

  function changeEndDate(endDate: string): void {
    onChange({ startDate: endDate < range.startDate ? endDate : range.startDate, endDate });
  }

  return (
    <ButtonRow>
      <DateField label="From" date={range.startDate} onSelect={changeStartDate} {...limits} />
      <DateField label="To" date={range.endDate} onSelect={changeEndDate} {...limits} />
    </ButtonRow>
  );
}
