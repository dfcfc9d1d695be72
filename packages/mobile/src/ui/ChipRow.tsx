import type { ReactNode } from 'react';
import type { ChoiceProps } from './option';

import { ScrollView, StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, role = 'radio' }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const colorStyle = isSelected
    ? { backgroundColor: colors.accentTint, borderColor: colors.accentTint }
    : { borderColor: colors.border };
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.touchArea}>
      <View style={[styles.chip, colorStyle]}>
        <Text variant="secondaryMedium" color={isSelected ? 'accentText' : 'textMuted'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A scrolling row of single-choice filters. It spans the screen and adds its own edge padding. */
export function ChipRow<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: { borderRadius: RADIUS.input, borderWidth: 1, paddingHorizontal: SPACING.md, paddingVertical: 7 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  touchArea: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
});
