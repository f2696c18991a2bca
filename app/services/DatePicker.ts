/** The platform's date picker, open while it is mounted. Dates are YYYY-MM-DD. */
export interface DatePickerProps {
  label: string;
  date: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect(date: string): void;
  onDismiss(): void;
}
