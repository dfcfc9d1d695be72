import type { ReactNode } from 'react';
import type { ColorName } from './theme';

import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider } from './Card';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { SPACING } from './theme';

export interface Fact {
  label: string;
  /** A fact without a value is left out. */
  value: string | null | undefined;
  color?: ColorName;
}

export interface FactsProps {
  facts: Fact[];
}

/** A card of two to four figures side by side. They wrap when they do not fit. */
export function FactStrip({ facts }: FactsProps): ReactNode {
  return (
    <Card>
      <Row wrap gap="md" align="flex-start">
        {facts
          .filter(({ value }) => value)
          .map(({ label, value, color }) => (
            <Column key={label} accessible style={styles.stripItem}>
              <Text variant="secondary" color="textMuted">
                {label}
              </Text>
              <Text variant="bodyMedium" color={color} isTabular>
                {value}
              </Text>
            </Column>
          ))}
      </Row>
    </Card>
  );
}

/** A card with one labelled value on each row. */
export function FactTable({ facts }: FactsProps): ReactNode {
  return (
    <Card isFlush>
      {facts
        .filter(({ value }) => value)
        .map(({ label, value, color }, index) => (
          <Fragment key={label}>
            {index > 0 && <Divider />}
            <Row accessible gap="lg" align="flex-start" style={styles.tableRow}>
              <Text color="textMuted" style={styles.tableLabel}>
                {label}
              </Text>
              <Text color={color} align="right" style={styles.tableValue}>
                {value}
              </Text>
            </Row>
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  stripItem: { flexGrow: 1 },
  tableLabel: { maxWidth: '55%' },
  tableRow: { padding: SPACING.md },
  tableValue: { flex: 1 },
});
