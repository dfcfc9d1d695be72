import type { ReactNode } from 'react';
import type { ChoiceProps } from './option';

import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { MIN_TOUCH_SIZE, RADIUS, SPACING, useTheme } from './theme';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.surface }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.segment, isSelected && { backgroundColor: colors.surfaceRaised }]}>
              <Text
                variant="secondaryMedium"
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
                maxFontSizeMultiplier={1.4}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { borderRadius: RADIUS.input - 2, flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs },
  touchArea: { flex: 1, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  track: { borderRadius: RADIUS.input, flexDirection: 'row' },
});
