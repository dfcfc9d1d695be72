import type { ReportCase, ReportTargetType } from '@fineweight/core/admin/report';
import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Divider } from '../../../ui/Card';
import { formatTimeAgo } from '../../../ui/formatDate';
import { formatCount } from '../../../ui/formatNumber';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useNow } from '../../../ui/useNow';
import { getMemberName, useMember } from '../../auth/useMember';
import { Photo } from '../../photos/Photo';
import { CaseTags } from './CaseTags';

const TITLE_PREFIXES: Record<ReportTargetType, string> = {
  listing: 'Listing by',
  post: 'Post by',
  comment: 'Comment by',
  user: 'Member',
};

export interface ReportCaseRowProps {
  reportCase: ReportCase;
  onPress: () => void;
}

export function ReportCaseRow({ reportCase, onPress }: ReportCaseRowProps): ReactNode {
  const { target, ownerId, content, reportCount, openedAt } = reportCase;
  const now = useNow();
  const ownerName = getMemberName(useMember(ownerId));
  const photoUrl = content?.photoUrls[0];
  return (
    <>
      <Touchable onPress={onPress} style={styles.row}>
        <Row gap="md" align="flex-start">
          <Column fill gap="xs">
            <Text variant="bodyStrong" numberOfLines={1}>
              {TITLE_PREFIXES[target.targetType]} {ownerName}
            </Text>
            <Text variant="secondary" color="textMuted">
              {formatCount(reportCount, 'report')} · {formatTimeAgo(openedAt, now)}
            </Text>
            {content && <Text numberOfLines={2}>{content.title ?? content.body}</Text>}
          </Column>
          {photoUrl ? <Photo url={photoUrl} rendition="thumbnail" style={styles.photo} /> : null}
        </Row>
        <CaseTags reportCase={reportCase} />
      </Touchable>
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: RADIUS.input, height: 64, width: 64 },
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
