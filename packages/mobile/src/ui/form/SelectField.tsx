import type { ReactNode } from 'react';
import type { ChoiceProps } from '../option';
import type { FieldProps } from './Field';

import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';

import { Icon } from '../Icon';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { Field, InputBox } from './Field';

export type SelectFieldProps<Value> = FieldProps & ChoiceProps<Value>;

/** The platform's picker, laid invisibly over a box that matches the other inputs. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const { scheme } = useTheme();
  const { label, error } = fieldProps;
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <Field {...fieldProps}>
      <InputBox hasError={Boolean(error)} style={styles.box}>
        <Text aria-hidden numberOfLines={1} style={styles.value}>
          {selectedLabel}
        </Text>
        <Icon icon={ChevronDown} size={16} color="textMuted" />
        <View style={StyleSheet.absoluteFill}>
          <PickerSelect
            items={options}
            value={value}
            onValueChange={onChange}
            placeholder={{}}
            fixAndroidTouchableBug
            darkTheme={scheme === 'dark'}
            pickerProps={{ accessibilityLabel: label }}
            touchableWrapperProps={{
              accessibilityRole: 'button',
              accessibilityLabel: `${label}: ${selectedLabel}`,
              style: styles.touchArea,
            }}
            style={pickerStyles}
          >
            <View style={styles.touchArea} />
          </PickerSelect>
        </View>
      </InputBox>
    </Field>
  );
}

const styles = StyleSheet.create({ box: { gap: 2 }, touchArea: { height: '100%', width: '100%' }, value: { flex: 1 } });

const pickerStyles = StyleSheet.create({
  headlessAndroidContainer: { height: '100%', width: '100%' },
  inputWeb: { height: '100%', opacity: 0 },
  viewContainer: { height: '100%' },
});
