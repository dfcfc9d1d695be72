import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../ui/theme';

export interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  fraction: number;
}

export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.surfaceRaised }]}
    >
      <View style={[styles.fill, { backgroundColor: colors.accentFill, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { borderRadius: 3, height: '100%', minWidth: 6 },
  track: { borderRadius: 3, height: 6 },
});
