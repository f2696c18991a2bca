import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../app/services/DatePicker';

/** To pick a date: fireEvent.changeText(datePicker, '2027-01-12'). */
export function TestDatePicker({ date, onSelect }: DatePickerProps) {
  return <TextInput testID="date-picker" value={date} onChangeText={onSelect} />;
}
