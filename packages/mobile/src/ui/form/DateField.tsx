import type { CalendarDate } from '@fineweight/core/common/calendarDate';
import type { ReactNode } from 'react';
import type { FieldProps } from './Field';

import Calendar from 'lucide-react-native/icons/calendar';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { toCalendarDate } from '@fineweight/core/common/calendarDate';
import { useServices } from '../../services/services';
import { Button, IconButton } from '../Button';
import { formatCalendarDate } from '../formatDate';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../theme';
import { Touchable } from '../Touchable';
import { Field, InputBox } from './Field';

export interface DateFieldProps extends FieldProps {
  value: CalendarDate | null;
  onChange: (value: CalendarDate | null) => void;
  maximumDate?: CalendarDate;
  isOptional?: boolean;
}

export function DateField({ value, onChange, maximumDate, isOptional, ...fieldProps }: DateFieldProps): ReactNode {
  const { presentation, Picker } = useServices().datePicker;
  const { colors, scheme } = useTheme();
  const [draftDate, setDraftDate] = useState<CalendarDate | null>(null);
  const { label, error } = fieldProps;
  const valueText = value ? formatCalendarDate(value) : 'Choose';
  const canClear = isOptional && value !== null;

  function openPicker(): void {
    Keyboard.dismiss();
    setDraftDate(value ?? toCalendarDate(Date.now()));
  }

  function closePicker(): void {
    setDraftDate(null);
  }

  function selectDate(date: CalendarDate | null): void {
    closePicker();
    onChange(date);
  }

  const isDialog = presentation === 'dialog';
  const picker = draftDate && (
    <Picker
      value={draftDate}
      maximumDate={maximumDate}
      colorScheme={scheme}
      accentColor={colors.accentText}
      onChange={isDialog ? selectDate : setDraftDate}
      onDismiss={closePicker}
    />
  );

  return (
    <Field {...fieldProps}>
      <InputBox hasError={Boolean(error)} style={canClear && styles.clearableBox}>
        <Touchable aria-label={`${label}: ${valueText}`} onPress={openPicker} style={styles.button}>
          <Text color={value ? 'text' : 'textMuted'} numberOfLines={1} style={styles.value}>
            {valueText}
          </Text>
          {!canClear && <Icon icon={Calendar} size={16} color="textMuted" />}
        </Touchable>
        {canClear && <IconButton label={`Clear ${label}`} icon={X} color="textMuted" onPress={() => onChange(null)} />}
      </InputBox>
      {isDialog ? (
        picker
      ) : (
        <Sheet isOpen={draftDate !== null} title={label} onClose={closePicker}>
          {picker}
          <Button label="Done" onPress={() => selectDate(draftDate ?? value)} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', flex: 1, flexDirection: 'row', gap: SPACING.xs, minHeight: MIN_TOUCH_SIZE - 2 },
  clearableBox: { gap: 0, paddingRight: 0 },
  value: { flex: 1 },
});
