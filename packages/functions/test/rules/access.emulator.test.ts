// Who can read, write and delete a document of each collection. The other files test queries and valid writes.
import { describe, expect, it } from 'vitest';

import { firestore } from '../../src/common/firebase';
import { findCollectionIds } from '../account/findCollectionIds';
import { createTestUser } from '../users';
import { connectAs, getAllowedCallers } from './rulesEnvironment';

const [owner, otherMember, admin, deletedMember] = await Promise.all([
  createTestUser({ plan: 'premium' }),
  createTestUser(),
  createTestUser({ role: 'admin' }),
  createTestUser({ role: 'admin' }),
]);
const callers = { owner, otherMember, admin, deletedMember, signedOut: null };

const NOBODY = [];
const OWNER = ['owner'];
const ADMIN = ['admin'];
const OWNER_AND_ADMIN = ['owner', 'admin'];
const MEMBERS = ['owner', 'otherMember', 'admin'];

/** The documents whose fields the rules read. */
const STORED_DOCUMENTS = {
  [`deletedUsers/${deletedMember}`]: {},
  'listings/active': { sellerId: owner, status: 'active' },
  'listings/sold': { sellerId: owner, status: 'sold' },
  'listings/hidden': { sellerId: owner, status: 'hidden' },
  'listings/removed': { sellerId: owner, status: 'removed' },
  'posts/active': { authorId: owner, status: 'active' },
  'posts/hidden': { authorId: owner, status: 'hidden' },
  'posts/removed': { authorId: owner, status: 'removed' },
  'conversations/id': { participantIds: [owner, 'counterpart'], unreadUids: [owner] },
  'quoteRequests/sent': { requesterId: owner, dealerId: 'counterpart' },
  'quoteRequests/received': { requesterId: 'counterpart', dealerId: owner },
  'reports/id': { reporterId: owner, ownerId: otherMember },
  'photos/id': { ownerUid: owner },
  'subscriptionReceipts/id': { uid: owner },
};
await Promise.all(Object.entries(STORED_DOCUMENTS).map(([path, fields]) => firestore.doc(path).set(fields)));

/** A path, the callers who can read it, and those who can delete it, if any. */
const ACCESS_CASES = [
  ['users/{uid}', OWNER],
  ['users/{uid}/aiRequests/id', OWNER],
  ['users/{uid}/blockedUsers/id', OWNER, OWNER],
  ['users/{uid}/dealPartners/id', NOBODY],
  ['users/{uid}/eventReminders/id', OWNER],
  ['users/{uid}/favorites/id', OWNER, OWNER],
  ['users/{uid}/holdingMutations/id', NOBODY],
  ['users/{uid}/holdings/id', OWNER],
  ['users/{uid}/imports/id', OWNER],
  ['users/{uid}/listingSources/id', OWNER],
  ['users/{uid}/notifications/id', OWNER],
  ['users/{uid}/priceAlerts/id', OWNER],
  ['users/{uid}/rateLimits/id', NOBODY],
  ['users/{uid}/sales/id', OWNER],
  ['users/{uid}/savedEvents/id', OWNER, OWNER],
  ['users/{uid}/savedReplies/id', OWNER],
  ['users/{uid}/settings/preferences', OWNER],
  ['profiles/{uid}', MEMBERS],
  ['profiles/{uid}/wishItems/id', MEMBERS, OWNER],
  ['reputations/{uid}', MEMBERS],
  ['events/id', MEMBERS],
  ['fxRates/USD', MEMBERS],
  ['newsItems/id', MEMBERS],
  ['priceSeries/1D', MEMBERS],
  ['spotPrices/gold', MEMBERS],
  ['listings/active', MEMBERS],
  ['listings/sold', MEMBERS],
  ['listings/hidden', OWNER_AND_ADMIN],
  ['listings/removed', OWNER_AND_ADMIN],
  ['conversations/id', OWNER],
  ['conversations/id/messages/id', OWNER],
  ['dealers/{uid}', MEMBERS],
  ['dealerApplications/{uid}', OWNER_AND_ADMIN],
  ['quoteRequests/sent', OWNER],
  ['quoteRequests/received', OWNER],
  ['posts/active', MEMBERS],
  ['posts/hidden', OWNER_AND_ADMIN],
  ['posts/removed', OWNER_AND_ADMIN],
  ['posts/active/comments/id', MEMBERS],
  ['posts/hidden/comments/id', OWNER_AND_ADMIN],
  ['posts/active/likes/{uid}', OWNER],
  ['reports/id', OWNER_AND_ADMIN],
  ['reportCases/id', ADMIN],
  ['moderationActions/id', ADMIN],
  ['suspensions/{uid}', ADMIN],
  ['deletedUsers/{uid}', NOBODY],
  ['photos/id', NOBODY],
  ['photos/id/renditions/full', NOBODY],
  ['subscriptionReceipts/id', NOBODY],
  ['unknownCollection/id', NOBODY],
];

it('has a case for every collection that the code or the rules name', () => {
  const coveredIds = ACCESS_CASES.map(([path]) => path.split('/').at(-2));
  expect(findCollectionIds().filter((collectionId) => !coveredIds.includes(collectionId))).toEqual([]);
});

describe.each(ACCESS_CASES)('%s', (pathTemplate, readers, deleters = NOBODY) => {
  const getDocumentAs = (uid) => connectAs(uid).doc(pathTemplate.replace('{uid}', owner));

  it(`is readable by ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await getAllowedCallers(callers, (uid) => getDocumentAs(uid).get())).toEqual(readers);
  });

  it('accepts an arbitrary write from nobody', async () => {
    const writeAs = (uid) => getDocumentAs(uid).set({ value: 1 }, { merge: true });
    expect(await getAllowedCallers(callers, writeAs)).toEqual(NOBODY);
  });

  it(`is deletable by ${deleters.join(', ') || 'nobody'}`, async () => {
    expect(await getAllowedCallers(callers, (uid) => getDocumentAs(uid).delete())).toEqual(deleters);
  });
});
