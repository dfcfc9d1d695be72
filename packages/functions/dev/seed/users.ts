import { getReputationPath } from '@fineweight/core/auth/profile';
import { getUserPath } from '@fineweight/core/auth/user';
import { DAY_MS } from '@fineweight/core/common/time';
import { createUserDocuments } from '../../src/auth/createUserDocuments';
import { auth, getReference } from '../../src/common/firebase';
import { SAMPLE_MEMBERS, TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

export async function seedUsers(): Promise<void> {
  const logins = Object.values({ ...TEST_LOGINS, ...SAMPLE_MEMBERS });
  await auth.deleteUsers(logins.map(({ uid }) => uid));
  for (const { uid, email, displayName, role, plan } of logins) {
    await auth.createUser({ uid, email, password: TEST_PASSWORD, emailVerified: true });
    await createUserDocuments(uid, { displayName, currency: 'USD' });
    const planRenewsAt = plan === 'premium' ? Date.now() + 365 * DAY_MS : null;
    await getReference(getUserPath(uid)).update({ role, plan, planRenewsAt });
    await getReference(getReputationPath(uid)).update({ joinedAt: Date.now() - 400 * DAY_MS });
  }
}
