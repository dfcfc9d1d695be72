import type { ReactNode } from 'react';
import type { DatePicker, DatePickerProps } from '../../src/services/datePicker/datePicker';

function DateInput({ value, maximumDate, colorScheme, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Date"
      defaultValue={value}
      max={maximumDate}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ colorScheme, font: '17px Inter-Regular', padding: 12 }}
    />
  );
}

export const browserDatePicker: DatePicker = { presentation: 'inline', Picker: DateInput };
