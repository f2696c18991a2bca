import { useEffect, useRef, useState, type ReactElement, type SyntheticEvent } from 'react';
import type { DatePickerProps } from '../../../app/services/DatePicker';
import './BrowserDatePicker.css';

export function BrowserDatePicker({
  label,
  date,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [selectedDate, setSelectedDate] = useState(date);

  useEffect(() => dialogRef.current?.showModal(), []);

  function submitDate(event: SyntheticEvent): void {
    event.preventDefault();
    onSelect(selectedDate);
  }

  return (
    <dialog ref={dialogRef} className="date-picker" aria-label="Date picker" onCancel={onDismiss}>
      <form onSubmit={submitDate}>
        <label>
          {label}
          <input
            type="date"
            required
            value={selectedDate}
            min={minimumDate}
            max={maximumDate}
            onChange={(event) => setSelectedDate(event.target.value)}
          />
        </label>
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </dialog>
  );
}
