import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, expect, it } from 'vitest';

import {
  createModerationActionsQuery,
  createOpenReportsQuery,
  createReportCasesQuery,
  createSuspensionsQuery,
} from '@fineweight/core/admin/queries';
import { createAuthorPostsQuery, createCommentsQuery, createFeedQuery } from '@fineweight/core/community/queries';
import { storePosts } from '../../dev/storePosts';
import { firestore } from '../../src/common/firebase';
import { createTestUser } from '../users';
import { connectAs, getAllowedCallers, runQueryAs } from './rulesEnvironment';

const [owner, otherMember, admin] = await Promise.all([
  createTestUser({ plan: 'premium' }),
  createTestUser(),
  createTestUser({ role: 'admin' }),
]);
const callers = { owner, otherMember, admin, signedOut: null };
const MEMBERS = ['owner', 'otherMember', 'admin'];

await storePosts(owner, [{ id: 'active' }]);

describe("the app's queries", () => {
  it.each([
    ['the feed', MEMBERS, createFeedQuery(null)],
    ['a category', MEMBERS, createFeedQuery('pickup')],
    ["an author's posts", ['owner', 'admin'], createAuthorPostsQuery(owner)],
    ['comments', MEMBERS, createCommentsQuery('active')],
    ['the reports queue', ['admin'], createReportCasesQuery()],
    ["a case's reports", ['admin'], createOpenReportsQuery('id')],
    ['suspensions', ['admin'], createSuspensionsQuery()],
    ['the action log', ['admin'], createModerationActionsQuery()],
  ])('for %s are allowed for %j', async (_description, readers, query) => {
    expect(await getAllowedCallers(callers, (uid) => runQueryAs(uid, query))).toEqual(readers);
  });
});

describe.each([
  ['profiles/{uid}', { displayName: 'New name' }],
  ['users/{uid}/settings/preferences', { currency: 'GBP' }],
  ['users/{uid}/blockedUsers/other', { id: 'other', createdAt: 0 }],
  ['users/{uid}/savedEvents/show', { eventId: 'show', createdAt: 0 }],
  [
    'users/{uid}/favorites/dealer_other',
    { id: 'dealer_other', targetType: 'dealer', targetId: 'other', listing: null, createdAt: 0 },
  ],
])('a direct write to %s', (pathTemplate, fields) => {
  async function writeAs(uid) {
    await firestore.doc('events/show').set({});
    await connectAs(uid).doc(pathTemplate.replace('{uid}', uid)).set(fields, { merge: true });
  }

  it('is allowed for an active owner', async () => {
    await assertSucceeds(writeAs(owner));
  });

  it('is refused for a suspended owner', async () => {
    await assertFails(writeAs(await createTestUser({ status: 'suspended' })));
  });

  it('is refused for a deleted owner', async () => {
    const uid = await createTestUser();
    await firestore.doc(`deletedUsers/${uid}`).set({});
    await assertFails(writeAs(uid));
  });
});
