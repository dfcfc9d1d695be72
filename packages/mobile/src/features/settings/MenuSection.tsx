import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '../../ui/SectionHeader';
import { SPACING } from '../../ui/theme';

export interface MenuSectionProps {
  title: string;
  children: ReactNode;
}

/** A heading over full-width rows. */
export function MenuSection({ title, children }: MenuSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <SectionHeader title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingTop: SPACING.sm } });
