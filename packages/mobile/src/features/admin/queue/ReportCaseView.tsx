import type { Resolution } from '@fineweight/core/admin/moderation';
import type { Report, ReportCase } from '@fineweight/core/admin/report';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { StyleSheet, View } from 'react-native';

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
  function renderAction(resolution: Resolution, label: string): ReactNode {
    const variant = resolution === 'dismiss' ? 'secondary' : 'destructive';
    return (
      <View style={styles.action}>
        <Button variant={variant} label={label} onPress={() => onResolve(resolution)} />
      </View>
    );
  }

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
    <Row fill wrap gap="sm">
      {renderAction('dismiss', 'Dismiss')}
      {content && renderAction('remove', 'Remove')}
      {renderAction('suspend', 'Suspend')}
    </Row>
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

// Each button keeps the width of its label, so with large text the row wraps.
const styles = StyleSheet.create({ action: { flexGrow: 1 } });
