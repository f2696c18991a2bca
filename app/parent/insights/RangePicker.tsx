import type { ReactElement } from 'react';
import type { DateRange } from '../../time/dateRange';
import { ButtonRow } from '../../ui/ButtonRow';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DateField } from './DateField';

/** A number of days that end today, or a custom range. */
export type RangeSelection = number | DateRange;

/** Bounds the number of weeks that a mistyped year can ask for. */
const MIN_DATE = '2000-01-01';

const OPTIONS: { value: number | 'custom'; label: string }[] = [
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 90, label: '90 days' },
  { value: 'custom', label: 'Custom' },
];

interface Props {
  selection: RangeSelection;
  /** The dates of selection. A custom range starts from them. */
  range: DateRange;
  today: string;
  onChange(selection: RangeSelection): void;
}

export function RangePicker({ selection, range, today, onChange }: Props): ReactElement {
  const isCustom = typeof selection !== 'number';

  // Moving one end past the other moves both, so the two dates can be picked in either order.
  function changeStartDate(startDate: string): void {
    onChange({ startDate, endDate: startDate > range.endDate ? startDate : range.endDate });
  }

  function changeEndDate(endDate: string): void {
    onChange({ startDate: endDate < range.startDate ? endDate : range.startDate, endDate });
  }

  const limits = { minimumDate: MIN_DATE, maximumDate: today };
  return (
    <>
      <SegmentedControl<number | 'custom'>
        label="Date range"
        options={OPTIONS}
        value={isCustom ? 'custom' : selection}
        onChange={(value) => onChange(value === 'custom' ? range : value)}
      />
      {isCustom && (
        <ButtonRow>
          <DateField label="From" date={range.startDate} onSelect={changeStartDate} {...limits} />
          <DateField label="To" date={range.endDate} onSelect={changeEndDate} {...limits} />
        </ButtonRow>
      )}
    </>
  );
}
