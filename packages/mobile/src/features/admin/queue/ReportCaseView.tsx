import type { Resolution } from '@fineweight/core/admin/moderation';
import type { Report, ReportCase } from '@fineweight/core/admin/report';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { REPORT_TARGET_NOUNS } from '@fineweight/core/admin/report';
import { getReadyData } from '../../../services/backend/remoteData';
import { Button, TextButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { formatCount } from '../../../ui/formatNumber';
import { Notice } from '../../../ui/Notice';
import { List } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { SectionHeader } from '../../../ui/SectionHeader';
import { ListSkeleton } from '../../../ui/Skeleton';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { PhotoCarousel } from '../../photos/PhotoCarousel';
import { MemberRow } from '../MemberRow';
import { ReportRow } from './ReportRow';

export interface ReportCaseViewProps {
  reportCase: ReportCase;
  reports: RemoteData<Report[]>;
  onOpenOwner: () => void;
  onOpenContent: () => void;
  onResolve: (resolution: Resolution) => Promise<void>;
}

export function ReportCaseView({
  reportCase: { target, ownerId, content, reportCount, isHidden },
  reports,
  onOpenOwner,
  onOpenContent,
  onResolve,
}: ReportCaseViewProps): ReactNode {
  const header = (
    <>
      <MemberRow uid={ownerId} subtitle="View profile" hasDivider={false} onPress={onOpenOwner} />
      {content && (
        <Column inset>
          <Card gap="sm">
            {content.title ? <Text variant="bodyStrong">{content.title}</Text> : null}
            {content.body ? <Text selectable>{content.body}</Text> : null}
            <PhotoCarousel urls={content.photoUrls} />
          </Card>
          <Row gap="md" justify="space-between">
            <Text variant="secondary" color="textMuted">
              As last reported
            </Text>
            <TextButton label="See it now" trailingIcon={ChevronRight} onPress={onOpenContent} />
          </Row>
        </Column>
      )}
      <SectionHeader title={formatCount(reportCount, 'report')} />
    </>
  );
  const banner = (
    <>
      <OfflineBanner />
      {isHidden && <Notice isBanner tone="warning" icon={EyeOff} message="Hidden from members until you decide." />}
    </>
  );
  const footer = (
    <>
      <Button fill variant="secondary" label="Dismiss" onPress={() => onResolve('dismiss')} />
      {content && <Button fill variant="destructive" label="Remove" onPress={() => onResolve('remove')} />}
      <Button fill variant="destructive" label="Suspend" onPress={() => onResolve('suspend')} />
    </>
  );

  return (
    <Screen title={`Reported ${REPORT_TARGET_NOUNS[target.targetType]}`} layout="fixed" banner={banner} footer={footer}>
      <List
        items={getReadyData(reports) ?? []}
        ListHeaderComponent={header}
        renderItem={(report) => <ReportRow report={report} />}
        empty={
          <RemoteContent remote={reports} skeleton={<ListSkeleton rowCount={2} />}>
            {() => null}
          </RemoteContent>
        }
      />
    </Screen>
  );
}
