import { describe, expect, it } from 'vitest';

import { getModerationActionPath } from '@fineweight/core/admin/moderation';
import { getReportCaseId, getReportCasePath, getReportId, getReportPath } from '@fineweight/core/admin/report';
import { getUserPath } from '@fineweight/core/auth/user';
import { createId } from '@fineweight/core/common/id';
import { getPostPath } from '@fineweight/core/community/post';
import { createTestListing } from '@fineweight/core/test/listingFixtures';
import { liftSuspension } from '.';
import { storeListings } from '../../dev/storeListings';
import { storePosts } from '../../dev/storePosts';
import { addComment, readCollection, reportAs, resolveAs } from '../../test/community';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { auth, firestore, readDocument } from '../common/firebase';
import { setAdminRole } from './adminRole';

const admin = await createTestUser({ role: 'admin' });

function createUsers(userCount) {
  return Promise.all(Array.from({ length: userCount }, () => createTestUser()));
}

async function storeTarget(targetType, ownerId) {
  const targetId = createId();
  if (targetType === 'post') await storePosts(ownerId, [{ id: targetId }]);
  else await storeListings([createTestListing({ id: targetId, sellerId: ownerId })]);
  return { targetType, targetId };
}

/** Stores a new user's post or listing and reports it from `reporterCount` new users. */
async function createReportedTarget(targetType, reporterCount, ownerFields = {}) {
  const [owner, reporters] = await Promise.all([createTestUser(ownerFields), createUsers(reporterCount)]);
  const target = await storeTarget(targetType, owner);
  for (const reporter of reporters) await reportAs(reporter, target);
  return { owner, target, reporters };
}

async function readStatus({ targetType, targetId }) {
  return (await readDocument(`${targetType}s/${targetId}`)).status;
}

function readCase(target) {
  return readDocument(getReportCasePath(getReportCaseId(target)));
}

async function readNotificationTitles(uid) {
  return (await readCollection(`users/${uid}/notifications`)).map(({ title }) => title);
}

function liftAs(uid, suspendedUid) {
  return invokeAs(uid, liftSuspension, { actionId: createId(), uid: suspendedUid });
}

describe.concurrent.each(['post', 'listing'])('a reported %s', (targetType) => {
  it('stays visible when two users report it repeatedly', async () => {
    const { target, reporters } = await createReportedTarget(targetType, 2);
    for (const reporter of reporters) await reportAs(reporter, target);
    expect(await readStatus(target)).toBe('active');
  });

  it('is hidden by three concurrent reports, and its owner is told', async () => {
    const { owner, target } = await createReportedTarget(targetType, 0);
    await Promise.all((await createUsers(3)).map((reporter) => reportAs(reporter, target)));
    expect(await readStatus(target)).toBe('hidden');
    expect(await readNotificationTitles(owner)).toEqual([`Your ${targetType} is hidden for review`]);
  });

  it('is restored by a dismissal, and its owner is told', async () => {
    const { owner, target } = await createReportedTarget(targetType, 3);
    await resolveAs(admin, target, 'dismiss');
    expect(await readStatus(target)).toBe('active');
    expect(await readNotificationTitles(owner)).toContain(`Your ${targetType} was reviewed`);
  });

  it('is not hidden again by the same users', async () => {
    const { target, reporters } = await createReportedTarget(targetType, 3);
    await resolveAs(admin, target, 'dismiss');
    for (const reporter of reporters) await reportAs(reporter, target);
    expect(await readStatus(target)).toBe('active');
  });

  it('is removed by an admin, and its owner is told', async () => {
    const { owner, target } = await createReportedTarget(targetType, 1);
    await resolveAs(admin, target, 'remove');
    expect(await readStatus(target)).toBe('removed');
    expect(await readNotificationTitles(owner)).toEqual([`Your ${targetType} was removed`]);
  });
});

describe.concurrent('submitReport', () => {
  it("groups a target's reports by reason", async () => {
    const { target } = await createReportedTarget('post', 2);
    await reportAs(await createTestUser(), target, 'scam');
    expect(await readCase(target)).toMatchObject({ reportCount: 3, reasonCounts: { spam: 2, scam: 1 } });
  });

  it('hides a restored post when three other users report it', async () => {
    const { target } = await createReportedTarget('post', 3);
    await resolveAs(admin, target, 'dismiss');
    for (const reporter of await createUsers(3)) await reportAs(reporter, target);
    expect(await readStatus(target)).toBe('hidden');
  });

  it('does not suspend a user whom three others report', async () => {
    const [targetId, ...reporters] = await createUsers(4);
    for (const reporter of reporters) await reportAs(reporter, { targetType: 'user', targetId });
    expect(await readStatus({ targetType: 'user', targetId })).toBe('active');
  });

  it("refuses the caller's own content", async () => {
    const { owner, target } = await createReportedTarget('post', 0);
    await expect(reportAs(owner, target)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('refuses a target that does not exist', async () => {
    await expect(reportAs(admin, { targetType: 'post', targetId: createId() })).rejects.toMatchObject({
      code: 'notFound',
    });
  });
});

describe.concurrent('resolveReportCase', () => {
  it('refuses a caller who is not an admin', async () => {
    const { owner, target } = await createReportedTarget('post', 1);
    await expect(resolveAs(owner, target, 'dismiss')).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('records which admin acted', async () => {
    const { owner, target } = await createReportedTarget('post', 1);
    const actionId = createId();
    await resolveAs(admin, target, 'remove', actionId);
    expect(await readDocument(getModerationActionPath(actionId))).toMatchObject({
      type: 'remove',
      adminId: admin,
      ownerId: owner,
      ...target,
    });
  });

  it.each([
    ['dismiss', 'dismissed'],
    ['remove', 'actioned'],
  ])('with %s, gives the reports status %s', async (resolution, status) => {
    const { target, reporters } = await createReportedTarget('post', 1);
    await resolveAs(admin, target, resolution);
    expect(await readDocument(getReportPath(getReportId(getReportCaseId(target), reporters[0])))).toMatchObject({
      status,
    });
  });

  it('treats a retry as a success', async () => {
    const { owner, target } = await createReportedTarget('post', 1);
    const actionId = createId();
    await resolveAs(admin, target, 'remove', actionId);
    await resolveAs(admin, target, 'remove', actionId);
    expect(await readNotificationTitles(owner)).toHaveLength(1);
  });

  it('refuses a case that is already resolved', async () => {
    const { target } = await createReportedTarget('post', 1);
    await resolveAs(admin, target, 'dismiss');
    await expect(resolveAs(admin, target, 'remove')).rejects.toMatchObject({ code: 'conflict' });
  });

  it('lowers commentCount when removing a comment', async () => {
    const { owner, target: post } = await createReportedTarget('post', 0);
    const commentId = await addComment(await createTestUser({ plan: 'premium' }), post.targetId);
    const target = { targetType: 'comment', targetId: commentId, postId: post.targetId };
    await reportAs(owner, target);
    await resolveAs(admin, target, 'remove');
    expect(await readDocument(getPostPath(post.targetId))).toMatchObject({ commentCount: 0 });
  });

  it('can suspend an author who deleted the reported post', async () => {
    const { owner, target } = await createReportedTarget('post', 1);
    await firestore.doc(getPostPath(target.targetId)).delete();
    await resolveAs(admin, target, 'suspend');
    expect(await readDocument(getUserPath(owner))).toMatchObject({ status: 'suspended' });
  });

  it('refuses to suspend an admin', async () => {
    const { target } = await createReportedTarget('post', 1, { role: 'admin' });
    await expect(resolveAs(admin, target, 'suspend')).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('a suspension', () => {
  /** Suspends a seller who has one unreported listing and one that reports have hidden. */
  async function suspendSeller() {
    const { owner, target: reportedListing, reporters } = await createReportedTarget('listing', 3);
    const listing = await storeTarget('listing', owner);
    const target = { targetType: 'user', targetId: owner };
    await reportAs(reporters[0], target);
    await resolveAs(admin, target, 'suspend');
    return { owner, listing, reportedListing };
  }

  it("hides the user's listings", async () => {
    expect(await readStatus((await suspendSeller()).listing)).toBe('hidden');
  });

  it('keeps a listing hidden when its reports are dismissed', async () => {
    const { reportedListing } = await suspendSeller();
    await resolveAs(admin, reportedListing, 'dismiss');
    expect(await readStatus(reportedListing)).toBe('hidden');
  });

  it('is lifted by an admin, and the user is told', async () => {
    const { owner } = await suspendSeller();
    await liftAs(admin, owner);
    expect(await readDocument(getUserPath(owner))).toMatchObject({ status: 'active' });
    expect(await readNotificationTitles(owner)).toContain('Your suspension is lifted');
  });

  it('restores only the listings that it hid when it is lifted', async () => {
    const { owner, listing, reportedListing } = await suspendSeller();
    await liftAs(admin, owner);
    expect([await readStatus(listing), await readStatus(reportedListing)]).toEqual(['active', 'hidden']);
  });

  it('cannot be lifted by a caller who is not an admin', async () => {
    const uid = await createTestUser({ status: 'suspended' });
    await expect(liftAs(await createTestUser(), uid)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('setAdminRole', () => {
  it.each([
    { previousRole: 'member', isAdmin: true, role: 'admin' },
    { previousRole: 'admin', isAdmin: false, role: 'member' },
  ])('changes the role from $previousRole to $role', async ({ previousRole, isAdmin, role }) => {
    const uid = await createTestUser({ role: previousRole });
    const { email } = await auth.createUser({ uid, email: `${uid}@example.com` });
    await setAdminRole(email, isAdmin);
    expect(await readDocument(getUserPath(uid))).toMatchObject({ role });
  });

  it('refuses an account that has not finished onboarding', async () => {
    const { email } = await auth.createUser({ email: `${createId()}@example.com` });
    await expect(setAdminRole(email, true)).rejects.toMatchObject({ code: 'onboardingRequired' });
  });
});
