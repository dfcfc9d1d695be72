import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { describe, expect, it } from 'vitest';

import { getFavoriteId, getFavoritePath } from '@fineweight/core/favorites/favorite';
import {
  createFavoritesQuery,
  createWishCandidatesQuery,
  createWishItemsQuery,
} from '@fineweight/core/favorites/queries';
import { getWishItemPath } from '@fineweight/core/favorites/wishItem';
import { getListingPath, getListingSourcePath } from '@fineweight/core/marketplace/listing';
import { createSellerListingsQuery, ENDED_STATUSES, OPEN_STATUSES } from '@fineweight/core/marketplace/queries';
import { createTestListing } from '@fineweight/core/test/listingFixtures';
import { storeListings } from '../../dev/storeListings';
import { createTestUser } from '../users';
import { connectAs, runQueryAs } from './rulesEnvironment';

const owner = await createTestUser();
const member = await createTestUser();
const callers = { owner, member, admin: await createTestUser({ role: 'admin' }), signedOut: null };
const MEMBERS = ['owner', 'member', 'admin'];

const listings = Object.fromEntries(
  [...OPEN_STATUSES, ...ENDED_STATUSES].map((status) => [status, createTestListing({ sellerId: owner, status })]),
);
await storeListings(Object.values(listings));

/** Returns the names of the callers whose request the rules allow. */
async function getAllowedCallers(request) {
  const allowedNames = [];
  for (const [name, uid] of Object.entries(callers)) {
    try {
      await request(uid);
      allowedNames.push(name);
    } catch (error) {
      if (error.code !== 'permission-denied') throw error;
    }
  }
  return allowedNames;
}

function saveFavorite(callerUid, ownerUid, overrides = {}) {
  const { id: targetId, title, metal, form } = listings.active;
  const target = { targetType: 'listing', targetId, listing: { title, metal, form }, ...overrides };
  const id = getFavoriteId(target.targetType, target.targetId);
  return connectAs(callerUid)
    .doc(getFavoritePath(ownerUid, id))
    .set({ id, createdAt: Date.now(), ...target });
}

describe('listings', () => {
  it.each([
    ['active', MEMBERS],
    ['sold', MEMBERS],
    ['hidden', ['owner', 'admin']],
    ['removed', ['owner', 'admin']],
  ])('with status %s are read by %j', async (status, expected) => {
    expect(await getAllowedCallers((uid) => connectAs(uid).doc(getListingPath(listings[status].id)).get())).toEqual(
      expected,
    );
  });

  it.each([
    [['active'], MEMBERS],
    [OPEN_STATUSES, ['owner', 'admin']],
    [ENDED_STATUSES, ['owner', 'admin']],
  ])('of one seller with a status in %j are queried by %j', async (statuses, expected) => {
    expect(await getAllowedCallers((uid) => runQueryAs(uid, createSellerListingsQuery(owner, statuses)))).toEqual(
      expected,
    );
  });

  it.each([
    ['created', (client) => client.doc(getListingPath('new')).set(listings.active)],
    ['updated', (client) => client.doc(getListingPath(listings.hidden.id)).update({ status: 'active' })],
    ['deleted', (client) => client.doc(getListingPath(listings.active.id)).delete()],
  ])('are %s by no client', async (_operation, write) => {
    expect(await getAllowedCallers((uid) => write(connectAs(uid)))).toEqual([]);
  });

  it('link to their holding for the seller alone', async () => {
    const path = getListingSourcePath(owner, listings.active.id);
    expect(await getAllowedCallers((uid) => connectAs(uid).doc(path).get())).toEqual(['owner']);
  });
});

describe('favorites', () => {
  it('are queried by their owner alone', async () => {
    expect(await getAllowedCallers((uid) => runQueryAs(uid, createFavoritesQuery(owner)))).toEqual(['owner']);
  });

  it('are saved by their owner alone', async () => {
    expect(await getAllowedCallers((uid) => saveFavorite(uid, member))).toEqual(['member']);
  });

  it('are deleted by their owner alone', async () => {
    expect(await getAllowedCallers((uid) => connectAs(uid).doc(getFavoritePath(owner, 'id')).delete())).toEqual([
      'owner',
    ]);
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
  const path = getWishItemPath(owner, 'id');

  it('are queried by every member', async () => {
    expect(await getAllowedCallers((uid) => runQueryAs(uid, createWishItemsQuery(owner)))).toEqual(MEMBERS);
  });

  it('are not searchable across users', () =>
    assertFails(runQueryAs(member, createWishCandidatesQuery({ metal: 'gold', form: 'coin' }, ['']))));

  it('are saved by no client', async () => {
    expect(await getAllowedCallers((uid) => connectAs(uid).doc(path).set({ description: 'Ducats' }))).toEqual([]);
  });

  it('are deleted by their owner alone', async () => {
    expect(await getAllowedCallers((uid) => connectAs(uid).doc(path).delete())).toEqual(['owner']);
  });
});
