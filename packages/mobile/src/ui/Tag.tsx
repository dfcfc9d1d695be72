import type { ReactNode } from 'react';
import type { Tone } from './tone';

import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { RADIUS, useTheme } from './theme';
import { TONE_COLORS } from './tone';

export interface TagProps {
  label: string;
  tone?: Tone;
}

export function Tag({ label, tone = 'neutral' }: TagProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Text variant="caption" color={foreground} isTabular>
        {label}
      </Text>
    </View>
  );
}

export interface CountBadgeProps {
  count: number;
}

export function CountBadge({ count }: CountBadgeProps): ReactNode {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors.accentFill }]}>
      <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: 10,
    justifyContent: 'center',
    minHeight: 18,
    minWidth: 18,
    paddingHorizontal: 5,
  },
  tag: { borderRadius: RADIUS.tag, paddingHorizontal: 6, paddingVertical: 2 },
});
