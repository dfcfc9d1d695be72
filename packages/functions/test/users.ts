import type { Onboarding } from '@fineweight/core/auth/contracts';
import type { User } from '@fineweight/core/auth/user';

import { getUserPath } from '@fineweight/core/auth/user';
import { createId } from '@fineweight/core/common/id';
import { createUserDocuments } from '../src/auth/createUserDocuments';
import { firestore } from '../src/common/firebase';

/** Creates an onboarded user and returns the uid. Options other than the name and currency are `User` fields. */
export async function createTestUser({
  displayName = 'Test member',
  currency = 'USD',
  ...userFields
}: Partial<Onboarding & User> = {}): Promise<string> {
  const uid = createId();
  await createUserDocuments(uid, { displayName, currency });
  await firestore.doc(getUserPath(uid)).set(userFields, { merge: true });
  return uid;
}
