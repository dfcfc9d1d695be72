import type { ReactNode } from 'react';
import type { DatePicker, DatePickerProps } from './datePicker';

import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { parseCalendarDate, toCalendarDate } from '@fineweight/core/common/calendarDate';

function SystemPicker({
  value,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
  onDismiss,
}: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={parseCalendarDate(value)}
      maximumDate={maximumDate ? parseCalendarDate(maximumDate) : undefined}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={(_event, date) => onChange(toCalendarDate(date))}
      onDismiss={onDismiss}
    />
  );
}

export const systemDatePicker: DatePicker = {
  presentation: Platform.OS === 'ios' ? 'inline' : 'dialog',
  Picker: SystemPicker,
};
