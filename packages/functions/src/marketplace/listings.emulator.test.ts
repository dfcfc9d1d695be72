import { describe, expect, it } from 'vitest';

import { getProfilePath } from '@fineweight/core/auth/profile';
import { createId } from '@fineweight/core/common/id';
import { getListingSourcePath } from '@fineweight/core/marketplace/listing';
import { createSellerListingsQuery, ENDED_STATUSES, OPEN_STATUSES } from '@fineweight/core/marketplace/queries';
import { createTestListing, createTestListingFields } from '@fineweight/core/test/listingFixtures';
import { createListing, deleteListing, markListingSold, updateListing } from '.';
import { storeListings } from '../../dev/storeListings';
import { invokeAs } from '../../test/invokeAs';
import { uploadTestPhoto } from '../../test/photos';
import { createTestUser } from '../../test/users';
import { runQuery } from '../common/buildQuery';
import { firestore, readDocument } from '../common/firebase';
import { refreshListingSeller } from './listingSeller';
import { deleteSellerListings, readListing, releaseListing, reserveListing, restoreListing } from './listingStatus';

/** Creates a user with one uploaded photo and a stored listing for each entry of `listingOverrides`. */
async function createSeller(listingOverrides = [], userOptions = {}) {
  const uid = await createTestUser(userOptions);
  const fields = createTestListingFields({ photoUrls: [await uploadTestPhoto(uid)] });
  const listings = listingOverrides.map((overrides) => createTestListing({ sellerId: uid, ...overrides }));
  await storeListings(listings);
  const publish = (request = {}) =>
    invokeAs(uid, createListing, { listingId: createId(), holdingId: null, fields, ...request });
  return { uid, fields, publish, listingId: listings[0]?.id };
}

function readOpenListings(uid) {
  return runQuery(createSellerListingsQuery(uid, OPEN_STATUSES));
}

function changeListing(listingId, change, ...parameters) {
  return firestore.runTransaction(async (transaction) =>
    change(transaction, await readListing(listingId, transaction), ...parameters),
  );
}

describe('createListing', () => {
  it("publishes under the seller's name", async () => {
    const { uid, publish } = await createSeller([], { displayName: 'bar_hound' });
    await publish();
    expect(await readOpenListings(uid)).toMatchObject([{ status: 'active', seller: { displayName: 'bar_hound' } }]);
  });

  it('keeps the link to the holding out of the public document', async () => {
    const { uid, publish } = await createSeller();
    const source = { listingId: createId(), holdingId: createId() };
    await publish(source);
    expect(await readDocument(getListingSourcePath(uid, source.listingId))).toEqual(source);
    expect(JSON.stringify(await readListing(source.listingId))).not.toContain(source.holdingId);
  });

  it('answers a retry of the last allowed listing without a duplicate or an error', async () => {
    const { uid, publish } = await createSeller([{}, {}]);
    const listingId = createId();
    expect([await publish({ listingId }), await publish({ listingId })]).toEqual([{ isNew: true }, { isNew: false }]);
    expect(await readOpenListings(uid)).toHaveLength(3);
  });

  it('leaves exactly 3 listings after 20 concurrent creates by a free user', async () => {
    const { uid, publish } = await createSeller();
    const outcomes = await Promise.allSettled(Array.from({ length: 20 }, () => publish()));
    expect(await readOpenListings(uid)).toHaveLength(3);
    expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(17).fill('listingLimitReached'));
  }, 90_000);

  it('allows a Premium user 25 listings and no more', async () => {
    const { publish } = await createSeller(Array(24).fill({}), { plan: 'premium' });
    await publish();
    await expect(publish()).rejects.toMatchObject({ code: 'listingLimitReached' });
  });

  it('keeps existing listings after a downgrade and refuses a new one', async () => {
    const { uid, publish } = await createSeller(Array(5).fill({}), { plan: 'premium', planRenewsAt: Date.now() - 1 });
    await expect(publish()).rejects.toMatchObject({ code: 'listingLimitReached' });
    expect(await readOpenListings(uid)).toHaveLength(5);
  });

  it('counts a hidden listing toward the limit', async () => {
    const { publish } = await createSeller([{}, {}, { status: 'hidden' }]);
    await expect(publish()).rejects.toMatchObject({ code: 'listingLimitReached' });
  });

  it('does not count ended listings', async () => {
    const { publish } = await createSeller([{}, {}, { status: 'sold' }, { status: 'removed' }]);
    expect(await publish()).toEqual({ isNew: true });
  });

  it.each([{ askPrice: null }, { type: 'trade' }, { photoUrls: [] }])('refuses the fields %j', async (overrides) => {
    const { fields, publish } = await createSeller();
    await expect(publish({ fields: { ...fields, ...overrides } })).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

describe('managing a listing', () => {
  it.each(Object.entries({ createListing, updateListing, markListingSold, deleteListing }))(
    "%s refuses another user's listing",
    async (_name, callable) => {
      const { listingId } = await createSeller([{}]);
      const { uid, fields } = await createSeller();
      await expect(invokeAs(uid, callable, { listingId, fields, holdingId: null })).rejects.toMatchObject({
        code: 'forbidden',
      });
    },
  );

  it('updates the search fields with an edit', async () => {
    const { uid, fields, listingId } = await createSeller([{}]);
    await invokeAs(uid, updateListing, { listingId, fields: { ...fields, title: 'Ducat', askPrice: '500' } });
    expect(await readListing(listingId)).toMatchObject({
      priceCents: 50_000,
      searchPrefixes: expect.arrayContaining(['duc']),
    });
  });

  it.each([
    [{ status: 'sold' }, 'listingUnavailable'],
    [{ status: 'hidden' }, 'listingUnavailable'],
    [{ acceptedOfferId: 'offer' }, 'listingReserved'],
  ])('refuses to edit a listing with %j', async (overrides, code) => {
    const { uid, fields, listingId } = await createSeller([overrides]);
    await expect(invokeAs(uid, updateListing, { listingId, fields })).rejects.toMatchObject({ code });
  });

  it('accepts marking a sold listing sold again', async () => {
    const { uid, listingId } = await createSeller([{ status: 'sold' }]);
    await expect(invokeAs(uid, markListingSold, { listingId })).resolves.toBeNull();
  });

  it('does not let the seller make a hidden listing readable by marking it sold', async () => {
    const { uid, listingId } = await createSeller([{ status: 'hidden' }]);
    await expect(invokeAs(uid, markListingSold, { listingId })).rejects.toMatchObject({ code: 'listingUnavailable' });
  });

  it('does not restore a listing that was deleted while hidden', async () => {
    const { uid, listingId } = await createSeller([{ status: 'hidden' }]);
    await invokeAs(uid, deleteListing, { listingId });
    await changeListing(listingId, restoreListing);
    expect(await readListing(listingId)).toMatchObject({ status: 'removed', statusReason: 'seller' });
  });

  it('refuses to reserve a listing for a second offer', async () => {
    const { listingId } = await createSeller([{ acceptedOfferId: 'first' }]);
    await expect(changeListing(listingId, reserveListing, 'second')).rejects.toMatchObject({ code: 'listingReserved' });
  });

  it('keeps a reservation that another offer tries to release', async () => {
    const { listingId } = await createSeller([{ acceptedOfferId: 'first' }]);
    await changeListing(listingId, releaseListing, 'second');
    expect((await readListing(listingId)).acceptedOfferId).toBe('first');
  });

  it('copies a new display name to open listings', async () => {
    const { uid, listingId } = await createSeller([{}]);
    await firestore.doc(getProfilePath(uid)).update({ displayName: 'Renamed' });
    await refreshListingSeller(uid);
    expect((await readListing(listingId)).seller.displayName).toBe('Renamed');
  });

  it("deletes a seller's listings of every status", async () => {
    const statuses = [...OPEN_STATUSES, ...ENDED_STATUSES];
    const { uid } = await createSeller(statuses.map((status) => ({ status })));
    await deleteSellerListings(uid);
    expect(await runQuery(createSellerListingsQuery(uid, statuses))).toEqual([]);
  });
});
