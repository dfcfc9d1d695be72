import type { Report } from '@fineweight/core/admin/report';
import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { REPORT_REASON_LABELS } from '@fineweight/core/admin/report';
import { Divider } from '../../../ui/Card';
import { formatTimeAgo } from '../../../ui/formatDate';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useNow } from '../../../ui/useNow';
import { getMemberName, useMember } from '../../auth/useMember';

export interface ReportRowProps {
  report: Report;
}

export function ReportRow({ report: { reporterId, reason, details, createdAt } }: ReportRowProps): ReactNode {
  const now = useNow();
  const reporterName = getMemberName(useMember(reporterId));
  return (
    <>
      <Divider />
      <Column inset gap="xs" style={styles.row}>
        <Text variant="bodyMedium">{REPORT_REASON_LABELS[reason]}</Text>
        {details ? <Text selectable>{details}</Text> : null}
        <Text variant="secondary" color="textMuted">
          {reporterName} · {formatTimeAgo(createdAt, now)}
        </Text>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: SPACING.md } });
