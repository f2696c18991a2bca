import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DatePickerProps } from '../../services/DatePicker';
import { useServices } from '../../services/ServicesContext';
import { formatDate, formatMediumDate } from '../../time/format';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';

/** Shows a date, and opens the platform's date picker when pressed. */
export function DateField(props: Omit<DatePickerProps, 'onDismiss'>): ReactElement {
  const { label, date } = props;
  const { DatePicker } = useServices();
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(selectedDate: string): void {
    setIsOpen(false);
    props.onSelect(selectedDate);
  }

  return (
    <>
      <Touchable
        aria-label={`${label} ${formatDate(date)}`}
        onPress={() => setIsOpen(true)}
        style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <View style={styles.label}>
          <Icon icon={Calendar} size={14} color="accent" />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
        <Text variant="label">{formatMediumDate(date)}</Text>
      </Touchable>
      {isOpen && <DatePicker {...props} onSelect={selectDate} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1.5,
    borderRadius: RADII.control,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
