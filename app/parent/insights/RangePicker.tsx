import type { ReactElement } from 'react';
import type { DateRange } from '../../time/dateRange';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { DateRangeFields } from './DateRangeFields';

/** A number of days that end today, or a custom range. */
export type RangeSelection = number | DateRange;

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
  onChange(selection: RangeSelection): void;
}

export function RangePicker({ selection, range, onChange }: Props): ReactElement {
  const isCustom = typeof selection !== 'number';
  return (
    <>
      <SegmentedControl<number | 'custom'>
        label="Date range"
        options={OPTIONS}
        value={isCustom ? 'custom' : selection}
        onChange={(value) => onChange(value === 'custom' ? range : value)}
      />
      {isCustom && <DateRangeFields range={range} onChange={onChange} />}
    </>
  );
}
