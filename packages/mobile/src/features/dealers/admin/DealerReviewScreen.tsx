import type { DealerApplication } from '@fineweight/core/dealers/dealerApplication';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { approveDealerContract } from '@fineweight/core/dealers/contracts';
import { getDealerApplicationPath } from '@fineweight/core/dealers/dealerApplication';
import { useCallable } from '../../../services/backend/useCallable';
import { useLiveDocument } from '../../../services/backend/useLiveData';
import { useAppNavigation } from '../../../ui/navigation';
import { usePrompts } from '../../../ui/prompts';
import { useCounterpart } from '../../messages/useCounterpart';
import { DealerReviewView } from './DealerReviewView';
import { useFinishReview } from './useFinishReview';

export function DealerReviewScreen({ route }: RouteProps<'DealerReview'>): ReactNode {
  const { dealerId } = route.params;
  const navigation = useAppNavigation();
  const { confirmAction } = usePrompts();
  const approveDealer = useCallable(approveDealerContract);
  const finishReview = useFinishReview(dealerId);
  const application = useLiveDocument(getDealerApplicationPath(dealerId));
  const applicant = useCounterpart(dealerId);

  async function approveApplication({ businessName, submissionId }: DealerApplication): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Approve ${businessName}?`,
      message: 'They get the verified badge, appear in the directory and can receive quote requests.',
      confirmLabel: 'Approve dealer',
    });
    if (!isConfirmed) return;
    await approveDealer({ dealerId, submissionId });
    finishReview('Dealer approved');
  }

  function openRefusalForm({ submissionId, status }: DealerApplication): void {
    navigation.navigate('DealerRefusal', {
      dealerId,
      submissionId,
      action: status === 'verified' ? 'revoke' : 'reject',
    });
  }

  return (
    <DealerReviewView
      application={application}
      applicant={applicant}
      onOpenApplicant={() => navigation.navigate('MemberProfile', { uid: dealerId })}
      onApprove={approveApplication}
      onRefuse={openRefusalForm}
    />
  );
}
