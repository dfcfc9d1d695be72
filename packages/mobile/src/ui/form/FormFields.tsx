// The fields of a react-hook-form form. Each finds its value and error by `name` in the enclosing `FormProvider`.
import type { ReactNode } from 'react';
import type { DateFieldProps } from './DateField';
import type { SelectFieldProps } from './SelectField';
import type { TextFieldProps } from './TextField';

import { useController } from 'react-hook-form';

import { SegmentedControl } from '../SegmentedControl';
import { DateField } from './DateField';
import { Field } from './Field';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

type FormFieldProps<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string };

export function FormTextField({ name, onChangeText, ...props }: FormFieldProps<TextFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ name });
  function changeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={changeText}
      onBlur={onBlur}
      {...props}
    />
  );
}

export function FormSelectField<Value extends string>({
  name,
  ...props
}: FormFieldProps<SelectFieldProps<Value>>): ReactNode {
  const { field, fieldState } = useController({ name });
  return <SelectField value={field.value} error={fieldState.error?.message} onChange={field.onChange} {...props} />;
}

export function FormSegmentedField<Value>({
  name,
  options,
  ...props
}: FormFieldProps<SelectFieldProps<Value>>): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <Field error={fieldState.error?.message} {...props}>
      <SegmentedControl label={props.label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

export function FormDateField({ name, ...props }: FormFieldProps<DateFieldProps>): ReactNode {
  const { field, fieldState } = useController({ name });
  return <DateField value={field.value} error={fieldState.error?.message} onChange={field.onChange} {...props} />;
}
