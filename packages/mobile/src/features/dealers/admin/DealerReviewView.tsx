import type { DealerApplication, DealerReview, DealerStatus } from '@fineweight/core/dealers/dealerApplication';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';
import type { Counterpart } from '../../messages/useCounterpart';

import BadgeX from 'lucide-react-native/icons/badge-x';

import { getReadyData } from '../../../services/backend/remoteData';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { formatDate } from '../../../ui/formatDate';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { useCounterpart } from '../../messages/useCounterpart';
import { Avatar } from '../../photos/Avatar';
import { ApplicationDetails } from '../ApplicationDetails';

const STATUS_LABELS: Record<DealerStatus, string> = {
  pending: 'Pending',
  verified: 'Approved',
  rejected: 'Rejected',
  revoked: 'Revoked',
};

function ReviewNotice({ status, review }: { status: DealerStatus; review: DealerReview }): ReactNode {
  const reviewer = useCounterpart(review.reviewerId);
  const attribution = `By ${reviewer.name} on ${formatDate(review.reviewedAt)}.`;
  return (
    <Notice
      tone={status === 'verified' ? 'gain' : 'neutral'}
      title={STATUS_LABELS[status]}
      message={review.reason ? `${attribution} ${review.reason}` : attribution}
    />
  );
}

function ApplicantCard({ applicant, onPress }: { applicant: Counterpart; onPress: () => void }): ReactNode {
  const { name, avatarUrl } = applicant;
  return (
    <Card isFlush>
      <ListRow
        title={name}
        subtitle="Applicant"
        leading={<Avatar name={name} url={avatarUrl} />}
        hasDivider={false}
        onPress={onPress}
      />
    </Card>
  );
}

export interface DealerReviewViewProps {
  application: RemoteData<DealerApplication | null>;
  applicant: Counterpart;
  onOpenApplicant: () => void;
  onApprove: (application: DealerApplication) => Promise<void>;
  /** Rejects a pending application, or revokes a verified one. */
  onRefuse: (application: DealerApplication) => void;
}

export function DealerReviewView({
  application,
  applicant,
  onOpenApplicant,
  onApprove,
  onRefuse,
}: DealerReviewViewProps): ReactNode {
  function renderFooter(data: DealerApplication | null | undefined): ReactNode {
    if (data?.status === 'verified') {
      return <Button fill label="Revoke verification" variant="destructive" onPress={() => onRefuse(data)} />;
    }
    if (data?.status !== 'pending') return null;
    return (
      <>
        <Button fill label="Reject" variant="secondary" onPress={() => onRefuse(data)} />
        <Button fill label="Approve" onPress={() => onApprove(data)} />
      </>
    );
  }

  function renderApplication(data: DealerApplication | null): ReactNode {
    if (!data) return <EmptyState icon={BadgeX} title="No longer available" message="This application was deleted." />;
    return (
      <>
        {data.review && <ReviewNotice status={data.status} review={data.review} />}
        <ApplicantCard applicant={applicant} onPress={onOpenApplicant} />
        <ApplicationDetails application={data} />
      </>
    );
  }

  return (
    <Screen
      title="Application"
      banner={<OfflineBanner remote={application} />}
      footer={renderFooter(getReadyData(application))}
    >
      <RemoteContent remote={application}>{renderApplication}</RemoteContent>
    </Screen>
  );
}
