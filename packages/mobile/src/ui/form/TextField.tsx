import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode, Ref } from 'react';
import type { TextInputProps } from 'react-native';
import type { FieldProps } from './Field';

import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { FONT_FAMILIES, SPACING, TEXT_STYLES, useTheme } from '../theme';
import { Field, InputBox } from './Field';

export interface TextBoxProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  hasError?: boolean;
  icon?: LucideIcon;
  /** An icon button at the right edge. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** A text input without a visible label. */
export function TextBox({
  label,
  hasError,
  icon,
  trailing,
  onFocus,
  onBlur,
  style,
  ...props
}: TextBoxProps): ReactNode {
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isFocused={isFocused} hasError={hasError}>
      {icon && <Icon icon={icon} size={18} color="textMuted" />}
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.accentFill}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </InputBox>
  );
}

export type TextFieldProps = FieldProps & TextBoxProps;

export function TextField({ label, error, hint, fill, ...props }: TextFieldProps): ReactNode {
  return (
    <Field label={label} error={error} hint={hint} fill={fill}>
      <TextBox label={label} hasError={Boolean(error)} {...props} />
    </Field>
  );
}

export interface SearchBoxProps extends TextBoxProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox(props: SearchBoxProps): ReactNode {
  const clearButton = (
    <IconButton label="Clear search" icon={X} color="textMuted" onPress={() => props.onChangeText('')} />
  );
  return (
    <TextBox
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      maxLength={100}
      trailing={props.value ? clearButton : null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: TEXT_STYLES.body.fontSize,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 11,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  trailing: { marginRight: -SPACING.md, marginVertical: -1 },
});
