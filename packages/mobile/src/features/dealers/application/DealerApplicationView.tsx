import type { DealerApplication, DealerStatus } from '@fineweight/core/dealers/dealerApplication';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';
import type { NoticeProps } from '../../../ui/Notice';

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import BadgeX from 'lucide-react-native/icons/badge-x';
import Clock from 'lucide-react-native/icons/clock';

import { canReapply } from '@fineweight/core/dealers/dealerApplication';
import { getReadyData } from '../../../services/backend/remoteData';
import { Button } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { ApplicationDetails } from '../ApplicationDetails';

/** A review's reason replaces `message`. */
const STATUS_NOTICES: Record<DealerStatus, NoticeProps> = {
  pending: {
    tone: 'accent',
    icon: Clock,
    title: 'In review',
    message: "We're checking your business. You'll get a notification with the outcome.",
  },
  verified: {
    tone: 'gain',
    icon: BadgeCheck,
    title: "You're a verified dealer",
    message: 'Members can find you in the directory and ask you for quotes.',
  },
  rejected: { tone: 'loss', icon: BadgeX, title: 'Not approved', message: 'You can apply again.' },
  revoked: { tone: 'loss', icon: BadgeX, title: 'Verification revoked', message: 'You can apply again.' },
};

export interface DealerApplicationViewProps {
  application: RemoteData<DealerApplication | null>;
  onReapply: () => void;
  onOpenProfile: () => void;
}

export function DealerApplicationView({
  application,
  onReapply,
  onOpenProfile,
}: DealerApplicationViewProps): ReactNode {
  const loadedApplication = getReadyData(application);

  function renderFooter(): ReactNode {
    if (loadedApplication?.status === 'verified')
      return <Button fill label="View your profile" onPress={onOpenProfile} />;
    return (
      loadedApplication &&
      canReapply(loadedApplication) && <Button fill label="Edit and apply again" onPress={onReapply} />
    );
  }

  function renderApplication(data: DealerApplication): ReactNode {
    const notice = STATUS_NOTICES[data.status];
    return (
      <>
        <Notice {...notice} message={data.review?.reason ?? notice.message} />
        <ApplicationDetails application={data} />
      </>
    );
  }

  return (
    <Screen title="Dealer application" banner={<OfflineBanner remote={application} />} footer={renderFooter()}>
      <RemoteContent remote={application}>{(data) => data && renderApplication(data)}</RemoteContent>
    </Screen>
  );
}
