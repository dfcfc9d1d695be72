import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Card } from '../../ui/Card';
import { formatDate } from '../../ui/formatDate';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useAiQuota } from './useAiQuota';

export function QuotaCard(): ReactNode {
  const { colors } = useTheme();
  const { remainingCount, limit, resetsAt } = useAiQuota();
  return (
    <Card accessible gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="secondaryMedium" color={remainingCount === 0 ? 'warning' : 'text'}>
          {`${remainingCount} of ${limit} AI requests left`}
        </Text>
        <Text variant="secondary" color="textMuted">
          {`Resets ${formatDate(resetsAt)}`}
        </Text>
      </Row>
      <Row style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={[styles.track, { flex: remainingCount / limit, backgroundColor: colors.accentFill }]} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: 2, height: 4 } });
