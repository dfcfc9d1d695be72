import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { TextButton } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { MIN_TOUCH_SIZE } from './theme';

export interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress: () => unknown };
}

/** A full-width heading with its own edge padding. */
export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  return (
    <Row inset gap="md" justify="space-between" style={styles.header}>
      <Text role="heading" variant="bodyStrong" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { minHeight: MIN_TOUCH_SIZE }, title: { flexShrink: 1 } });
