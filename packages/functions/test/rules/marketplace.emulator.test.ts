import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, expect, it } from 'vitest';

import { getFavoriteId, getFavoritePath } from '@fineweight/core/favorites/favorite';
import {
  createFavoritesQuery,
  createWishCandidatesQuery,
  createWishItemsQuery,
} from '@fineweight/core/favorites/queries';
import { createSellerListingsQuery, ENDED_STATUSES, OPEN_STATUSES } from '@fineweight/core/marketplace/queries';
import { createTestListing } from '@fineweight/core/test/listingFixtures';
import { storeListings } from '../../dev/storeListings';
import { createTestUser } from '../users';
import { connectAs, getAllowedCallers, runQueryAs } from './rulesEnvironment';

const owner = await createTestUser();
const member = await createTestUser();
const callers = { owner, member, admin: await createTestUser({ role: 'admin' }), signedOut: null };
const MEMBERS = ['owner', 'member', 'admin'];

const listing = createTestListing({ sellerId: owner });
await storeListings([listing]);

function saveFavorite(callerUid, ownerUid, overrides = {}) {
  const { id: targetId, title, metal, form } = listing;
  const target = { targetType: 'listing', targetId, listing: { title, metal, form }, ...overrides };
  const id = getFavoriteId(target.targetType, target.targetId);
  return connectAs(callerUid)
    .doc(getFavoritePath(ownerUid, id))
    .set({ id, createdAt: Date.now(), ...target });
}

describe('listings', () => {
  it.each([
    [['active'], MEMBERS],
    [OPEN_STATUSES, ['owner', 'admin']],
    [ENDED_STATUSES, ['owner', 'admin']],
  ])('of one seller with a status in %j are queried by %j', async (statuses, expected) => {
    expect(
      await getAllowedCallers(callers, (uid) => runQueryAs(uid, createSellerListingsQuery(owner, statuses))),
    ).toEqual(expected);
  });
});

describe('favorites', () => {
  it('are queried by their owner alone', async () => {
    expect(await getAllowedCallers(callers, (uid) => runQueryAs(uid, createFavoritesQuery(owner)))).toEqual(['owner']);
  });

  it('are saved by their owner alone', async () => {
    expect(await getAllowedCallers(callers, (uid) => saveFavorite(uid, member))).toEqual(['member']);
  });

  it("refuse the user's own listing", () => assertFails(saveFavorite(owner, owner)));

  it('refuse a suspended user', async () => {
    const uid = await createTestUser({ status: 'suspended' });
    await assertFails(saveFavorite(uid, uid));
  });

  it.each(['dealer', 'holding'])('accept a %s', (targetType) =>
    assertSucceeds(saveFavorite(member, member, { targetType, listing: null })),
  );

  it.each([{ targetType: 'post', listing: null }, { targetId: 'missing' }, { listing: null }, { note: 'extra' }])(
    'refuse %j',
    (overrides) => assertFails(saveFavorite(member, member, overrides)),
  );
});

describe('wish items', () => {
  it('are queried by every member', async () => {
    expect(await getAllowedCallers(callers, (uid) => runQueryAs(uid, createWishItemsQuery(owner)))).toEqual(MEMBERS);
  });

  it('are not searchable across users', () =>
    assertFails(runQueryAs(member, createWishCandidatesQuery({ metal: 'gold', form: 'coin' }, ['']))));
});
