import type { DealerApplication } from '@fineweight/core/dealers/dealerApplication';

import { getReputationPath } from '@fineweight/core/auth/profile';
import { getDealerPath } from '@fineweight/core/dealers/dealer';
import { getDealerApplicationPath } from '@fineweight/core/dealers/dealerApplication';
import { createDealer } from '@fineweight/core/dealers/dealerDirectory';
import { firestore, getReference } from '../src/common/firebase';

/** Writes an application for seeds and tests, and the directory entry and badge of a verified one. */
export async function storeDealerApplication(application: DealerApplication): Promise<void> {
  const { id, status, submittedAt } = application;
  const batch = firestore.batch();
  batch.set(getReference(getDealerApplicationPath(id)), application);
  if (status === 'verified') {
    batch.set(getReference(getDealerPath(id)), createDealer(id, application, submittedAt));
    batch.update(getReference(getReputationPath(id)), { isVerifiedDealer: true });
  }
  await batch.commit();
}
