import type { ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from './theme';

import { Text as NativeText, StyleSheet } from 'react-native';

import { TEXT_STYLES, useTheme } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, so that figures line up and do not shift as they change. */
  isTabular?: boolean;
}

export function Text({ variant = 'body', color = 'text', align, isTabular, style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  const isLarge = variant === 'total' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isLarge ? 1.3 : 2}
      style={[TEXT_STYLES[variant], { color: colors[color], textAlign: align }, isTabular && styles.tabular, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ tabular: { fontVariant: ['tabular-nums'] } });
