import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import type { DatePickerProps } from '../services/DatePicker';
import { getLocalDate } from '../time/calendarDate';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { useTheme } from '../ui/theme';

export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;

/** The library's component resets the open dialog whenever a callback prop changes identity. */
function AndroidDatePicker(props: DatePickerProps): null {
  const selectDate = useEffectEvent((date: Date) => props.onSelect(getLocalDate(date.getTime())));
  const dismissPicker = useEffectEvent(() => props.onDismiss());
  const [initialDates] = useState(() => ({ value: parseISO(props.date), ...parseLimits(props) }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...initialDates,
      onValueChange: (_event, date) => selectDate(date),
      onDismiss: () => dismissPicker(),
    });
    return () => void DateTimePickerAndroid.dismiss('date');
  }, [initialDates]);

  return null;
}

/** iOS has no date dialog, so its calendar view is shown in a sheet. */
function IosDatePicker(props: DatePickerProps): ReactElement {
  const { colors } = useTheme();
  const [selectedDate, setSelectedDate] = useState(props.date);
  return (
    <Sheet
      isOpen
      title={props.label}
      onClose={props.onDismiss}
      footer={<Button label="Done" onPress={() => props.onSelect(selectedDate)} />}
    >
      <DateTimePicker
        {...parseLimits(props)}
        value={parseISO(selectedDate)}
        display="inline"
        accentColor={colors.accent}
        onValueChange={(_event, date) => setSelectedDate(getLocalDate(date.getTime()))}
        style={styles.calendar}
      />
    </Sheet>
  );
}

/** parseISO reads a YYYY-MM-DD string in the device's time zone, where Date would read it in UTC. */
function parseLimits(props: DatePickerProps): { minimumDate?: Date; maximumDate?: Date } {
  return {
    minimumDate: props.minimumDate ? parseISO(props.minimumDate) : undefined,
    maximumDate: props.maximumDate ? endOfDay(parseISO(props.maximumDate)) : undefined,
  };
}

const styles = StyleSheet.create({
  calendar: { alignSelf: 'center' },
});
