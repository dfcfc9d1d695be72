import type { ReactNode } from 'react';
import type { ChoiceProps } from './option';

import ChevronDown from 'lucide-react-native/icons/chevron-down';

import { TextButton } from './Button';
import { usePrompts } from './prompts';

/** A compact control that shows the selected option and opens a sheet of all of them. */
export function OptionMenu<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { chooseOption } = usePrompts();
  const selectedLabel = options.find((option) => option.value === value)?.label ?? label;

  function openOptions(): void {
    void chooseOption(label, options, value).then((option) => option && onChange(option.value));
  }

  return (
    <TextButton
      label={selectedLabel}
      accessibilityLabel={`${label}: ${selectedLabel}`}
      color="text"
      trailingIcon={ChevronDown}
      onPress={openOptions}
    />
  );
}
