import { describe, expect, it } from 'vitest';

import { createId } from '@fineweight/core/common/id';
import { createWishItemsQuery } from '@fineweight/core/favorites/queries';
import { getWishItemPath, MAX_WISH_ITEMS } from '@fineweight/core/favorites/wishItem';
import { getBlockedUserPath } from '@fineweight/core/messages/blockedUser';
import { createTestListing } from '@fineweight/core/test/listingFixtures';
import { storeListings } from '../../dev/storeListings';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { runQuery } from '../common/buildQuery';
import { firestore } from '../common/firebase';
import { notifyWishMatches } from './notifyWishMatches';
import { saveWishItem } from './saveWishItem';

const WISH_FIELDS = { metal: 'gold', form: 'coin', description: 'Sovereigns', maxPrice: null, currency: 'USD' };

function saveWish(uid, overrides = {}, wishId = createId()) {
  return invokeAs(uid, saveWishItem, { wishId, fields: { ...WISH_FIELDS, ...overrides } });
}

/** Fills the wish list with wishes that share an index word with a Sovereign but do not match one. */
async function fillWishList(uid) {
  const wishIds = Array.from({ length: MAX_WISH_ITEMS }, () => createId());
  const wish = { ...WISH_FIELDS, maxPrice: '1', userId: uid, indexWord: 'sovereign', createdAt: 1 };
  const batch = firestore.batch();
  for (const id of wishIds) batch.set(firestore.doc(getWishItemPath(uid, id)), { ...wish, id });
  await batch.commit();
  return wishIds;
}

async function publishSovereign(sellerId?) {
  const listing = createTestListing({
    title: '1912 Sovereign',
    askPrice: '1000',
    sellerId: sellerId ?? (await createTestUser()),
  });
  await storeListings([listing]);
  await notifyWishMatches(listing.id);
  return listing;
}

async function readNotifications(uid) {
  return (await firestore.collection(`users/${uid}/notifications`).get()).docs.map((document) => document.data());
}

describe('saveWishItem', () => {
  it('replaces the wish with the same id', async () => {
    const uid = await createTestUser();
    const wishId = createId();
    await saveWish(uid, {}, wishId);
    await saveWish(uid, { description: 'Ducats' }, wishId);
    expect(await runQuery(createWishItemsQuery(uid))).toMatchObject([{ description: 'Ducats', indexWord: 'ducat' }]);
  });

  it('refuses a wish beyond the limit', async () => {
    const uid = await createTestUser();
    await fillWishList(uid);
    await expect(saveWish(uid)).rejects.toMatchObject({ code: 'wishLimitReached' });
  });

  it('edits a wish of a full list', async () => {
    const uid = await createTestUser();
    const [wishId] = await fillWishList(uid);
    await expect(saveWish(uid, { description: 'Ducats' }, wishId)).resolves.toBeNull();
  });
});

describe('notifyWishMatches', () => {
  it('notifies once, although two wishes match and it runs twice', async () => {
    const uid = await createTestUser();
    await saveWish(uid);
    await saveWish(uid, { description: 'any', maxPrice: '1000' });
    const listing = await publishSovereign();
    await notifyWishMatches(listing.id);
    expect(await readNotifications(uid)).toMatchObject([{ link: { params: { listingId: listing.id } } }]);
  });

  it('does not notify for a price above the maximum', async () => {
    const uid = await createTestUser();
    await saveWish(uid, { maxPrice: '999' });
    await publishSovereign();
    expect(await readNotifications(uid)).toEqual([]);
  });

  it('does not notify the seller', async () => {
    const uid = await createTestUser();
    await saveWish(uid);
    await publishSovereign(uid);
    expect(await readNotifications(uid)).toEqual([]);
  });

  it('does not notify a user who blocked the seller', async () => {
    const [uid, sellerId] = await Promise.all([createTestUser(), createTestUser()]);
    await saveWish(uid);
    await firestore.doc(getBlockedUserPath(uid, sellerId)).set({ id: sellerId });
    await publishSovereign(sellerId);
    expect(await readNotifications(uid)).toEqual([]);
  });

  it('reaches a wish beyond the first page of candidates', async () => {
    const uid = await createTestUser();
    await saveWish(uid);
    // These uids sort before every UUID.
    await Promise.all([fillWishList('-first'), fillWishList('-second')]);
    await publishSovereign();
    expect(await readNotifications(uid)).toHaveLength(1);
  });
});
