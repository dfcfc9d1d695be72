import type { ReactNode } from 'react';
import type { StackProps } from '../Stack';

import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from '../theme';

/** Points at the default text size. Three fields fit a row at 390 points, and fewer with large text. */
const MIN_FILL_WIDTH = 104;

export interface FieldProps {
  label: string;
  error?: string;
  hint?: string;
  /** Shares the width of a `FieldRow` with its siblings. */
  fill?: boolean;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, error, hint, fill, children }: FieldProps & { children: ReactNode }): ReactNode {
  const { fontScale } = useWindowDimensions();
  return (
    <Column style={[styles.field, fill && { flexBasis: MIN_FILL_WIDTH * fontScale, flexGrow: 1 }]}>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="secondary" color="loss">
          {error}
        </Text>
      ) : null}
      {!error && hint ? (
        <Text variant="secondary" color="textMuted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export function FieldRow(props: StackProps): ReactNode {
  return <Row wrap gap="sm" align="flex-start" {...props} />;
}

export interface InputBoxProps extends StackProps {
  isFocused?: boolean;
  hasError?: boolean;
}

/** The outline that every input shares. */
export function InputBox({ isFocused, hasError, style, ...props }: InputBoxProps): ReactNode {
  const { colors } = useTheme();
  const restingBorderColor = isFocused ? colors.accentText : colors.border;
  return (
    <Row
      gap="sm"
      style={[
        styles.box,
        { backgroundColor: colors.surface, borderColor: hasError ? colors.loss : restingBorderColor },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: RADIUS.input, borderWidth: 1, minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACING.md },
  field: { gap: 6 },
});
