import type { ReactNode } from 'react';
import type { FlexAlignType, ViewProps, ViewStyle } from 'react-native';

import { StyleSheet, View } from 'react-native';

import { SPACING } from './theme';

export interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  align?: FlexAlignType;
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent row or column. */
  fill?: boolean;
  wrap?: boolean;
  /** Adds the screen-edge padding on the left and right. */
  inset?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, inset, style, ...props }: StackProps): ReactNode {
  const layout = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, fill && styles.fill, wrap && styles.wrap, inset && styles.inset, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: StackProps): ReactNode {
  return <Column align={align} style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  inset: { paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
