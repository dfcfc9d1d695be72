import type { DealerApplicationFields } from '@fineweight/core/dealers/dealerApplication';
import type { ReactNode } from 'react';

import { useState } from 'react';

import { createId } from '@fineweight/core/common/id';
import { applyAsDealerContract } from '@fineweight/core/dealers/contracts';
import { getDealerApplicationPath } from '@fineweight/core/dealers/dealerApplication';
import { getReadyData } from '../../../services/backend/remoteData';
import { useCallable } from '../../../services/backend/useCallable';
import { useLiveDocument } from '../../../services/backend/useLiveData';
import { useAppNavigation } from '../../../ui/navigation';
import { useSession } from '../../auth/session';
import { useRequestPushPermission } from '../../notifications/useRequestPushPermission';
import { DealerApplicationFormView } from './DealerApplicationFormView';
import { DealerApplicationView } from './DealerApplicationView';

/** Shows the form until its submission is stored, and the status from then on. */
export function DealerApplicationScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { uid } = useSession();
  const applyAsDealer = useCallable(applyAsDealerContract);
  const requestPushPermission = useRequestPushPermission();
  const remoteApplication = useLiveDocument(getDealerApplicationPath(uid));
  const application = getReadyData(remoteApplication);
  const [submissionId, setSubmissionId] = useState(createId);
  const [isReapplying, setIsReapplying] = useState(false);

  async function submitApplication(fields: DealerApplicationFields): Promise<void> {
    await applyAsDealer({ ...fields, submissionId });
    void requestPushPermission();
  }

  function startReapplying(): void {
    setSubmissionId(createId());
    setIsReapplying(true);
  }

  if (application === null || (application && isReapplying && application.submissionId !== submissionId)) {
    return <DealerApplicationFormView initialFields={application} onSubmit={submitApplication} />;
  }
  return (
    <DealerApplicationView
      application={remoteApplication}
      onReapply={startReapplying}
      onOpenProfile={() => navigation.navigate('DealerProfile', { dealerId: uid })}
    />
  );
}
