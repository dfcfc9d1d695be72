import type { ReactNode } from 'react';
import type { StackProps } from './Stack';

import { StyleSheet, View } from 'react-native';

import { Column } from './Stack';
import { RADIUS, SPACING, useTheme } from './theme';

export interface CardProps extends StackProps {
  /** Removes the padding, for a card made of rows. */
  isFlush?: boolean;
}

export function Card({ isFlush, style, ...props }: CardProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      style={[
        styles.card,
        !isFlush && styles.padded,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...props}
    />
  );
}

export function Divider(): ReactNode {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
  divider: { height: 1 },
  padded: { padding: SPACING.md },
});
