import { describe, expect, it } from 'vitest';

import { getDeletedUserPath, getUserPath } from '@fineweight/core/auth/user';
import { createId } from '@fineweight/core/common/id';
import { completeOnboarding } from '.';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { firestore, readDocument } from '../common/firebase';

const ONBOARDING = { displayName: 'Sample member', currency: 'EUR' };

describe('completeOnboarding', () => {
  it('creates a free member whatever role and plan the request names', async () => {
    const uid = createId();
    await invokeAs(uid, completeOnboarding, { ...ONBOARDING, role: 'admin', plan: 'premium' });
    expect(await readDocument(getUserPath(uid))).toMatchObject({ authSubject: uid, role: 'member', plan: 'free' });
  });

  it('leaves an existing account unchanged', async () => {
    const uid = await createTestUser({ holdingCount: 7 });
    await invokeAs(uid, completeOnboarding, ONBOARDING);
    expect(await readDocument(getUserPath(uid))).toMatchObject({ holdingCount: 7 });
  });

  it('does not recreate a deleted account', async () => {
    const uid = createId();
    await firestore.doc(getDeletedUserPath(uid)).set({});
    await expect(invokeAs(uid, completeOnboarding, ONBOARDING)).rejects.toMatchObject({ code: 'accountDeleted' });
  });
});
