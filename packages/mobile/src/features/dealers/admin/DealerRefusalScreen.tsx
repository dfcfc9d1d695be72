import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { rejectDealerContract, revokeDealerContract } from '@fineweight/core/dealers/contracts';
import { useCallable } from '../../../services/backend/useCallable';
import { FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Notice } from '../../../ui/Notice';
import { useFinishReview } from './useFinishReview';

const REFUSALS = {
  reject: {
    contract: rejectDealerContract,
    title: 'Reject application',
    consequence: 'The applicant sees your reason, and can correct the application and send it again.',
    toastMessage: 'Application rejected',
  },
  revoke: {
    contract: revokeDealerContract,
    title: 'Revoke verification',
    consequence: 'The dealer loses the badge, leaves the directory and can no longer quote. They see your reason.',
    toastMessage: 'Verification revoked',
  },
};

const reasonFormSchema = rejectDealerContract.requestSchema.pick({ reason: true });

export function DealerRefusalScreen({ route }: RouteProps<'DealerRefusal'>): ReactNode {
  const { dealerId, submissionId, action } = route.params;
  const { contract, title, consequence, toastMessage } = REFUSALS[action];
  const refuseDealer = useCallable(contract);
  const finishReview = useFinishReview(dealerId);

  async function submitReason({ reason }: { reason: string }): Promise<void> {
    await refuseDealer({ dealerId, submissionId, reason });
    finishReview(toastMessage);
  }

  const schemaForm = useSchemaForm({ schema: reasonFormSchema, defaultValues: { reason: '' }, onSubmit: submitReason });
  return (
    <FormScreen kind="modal" title={title} schemaForm={schemaForm} submitLabel={title} submitVariant="destructive">
      <FormTextField name="reason" label="Reason" multiline autoFocus />
      <Notice message={consequence} />
    </FormScreen>
  );
}
