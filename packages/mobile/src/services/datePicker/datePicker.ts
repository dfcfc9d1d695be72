import type { CalendarDate } from '@fineweight/core/common/calendarDate';
import type { ComponentType } from 'react';

export interface DatePickerProps {
  value: CalendarDate;
  maximumDate?: CalendarDate;
  colorScheme: 'dark' | 'light';
  accentColor: string;
  onChange: (date: CalendarDate) => void;
  onDismiss: () => void;
}

export interface DatePicker {
  /** A `dialog` picker presents itself when mounted. An `inline` one needs a container and a Done button. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DatePickerProps>;
}
