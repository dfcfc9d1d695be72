import type { Metal, ProductForm } from '@fineweight/core/common/metal';
import type { Favorite } from '@fineweight/core/favorites/favorite';
import type { TestLogin } from '../testLogins';

import { getFavoriteId, getFavoritePath } from '@fineweight/core/favorites/favorite';
import { getWishItemPath } from '@fineweight/core/favorites/wishItem';
import { getWishIndexWord } from '@fineweight/core/favorites/wishMatch';
import { firestore, getReference } from '../../src/common/firebase';
import { readListing } from '../../src/marketplace/listingStatus';
import { SAMPLE_MEMBERS, TEST_LOGINS } from '../testLogins';
import { getSampleId } from './sampleId';

type SampleWish = [owner: TestLogin, description: string, metal: Metal, form: ProductForm, maxPrice: string | null];
type FavoriteTarget = Pick<Favorite, 'targetType' | 'targetId' | 'listing'>;

const { free, premium, dealer } = TEST_LOGINS;

const SAMPLE_WISHES: SampleWish[] = [
  [dealer, 'Gold Sovereigns', 'gold', 'coin', null],
  [dealer, 'Kilo silver bars', 'silver', 'bar', '2200'],
  [free, '1/4 oz Gold Libertad', 'gold', 'coin', '1400'],
  [free, 'Carson City Morgans', 'silver', 'coin', null],
  [free, '10 g platinum bar', 'platinum', 'bar', '700'],
  [premium, '1/2 oz Gold Eagle', 'gold', 'coin', '2300'],
  [premium, 'Palladium rounds', 'palladium', 'round', null],
  [SAMPLE_MEMBERS.barHound, 'Vintage poured bars', 'silver', 'bar', null],
  [SAMPLE_MEMBERS.sovereignFan, 'Shield back Sovereigns', 'gold', 'coin', '1200'],
];

/** The last one is sold. */
const FAVORITE_LISTING_INDEXES = [4, 9, 15, 59];

async function readListingTarget(index: number): Promise<FavoriteTarget> {
  const { id, title, metal, form } = await readListing(getSampleId(`listing/${index}`));
  return { targetType: 'listing', targetId: id, listing: { title, metal, form } };
}

export async function seedFavorites(): Promise<void> {
  const batch = firestore.batch();
  const now = Date.now();

  for (const [index, [{ uid }, description, metal, form, maxPrice]] of SAMPLE_WISHES.entries()) {
    const id = getSampleId(`wish/${index}`);
    const fields = { description, metal, form, maxPrice, currency: 'USD' as const };
    const indexWord = getWishIndexWord(description);
    batch.set(getReference(getWishItemPath(uid, id)), {
      ...fields,
      id,
      userId: uid,
      indexWord,
      createdAt: now - index,
    });
  }

  const targets: FavoriteTarget[] = [
    ...(await Promise.all(FAVORITE_LISTING_INDEXES.map(readListingTarget))),
    { targetType: 'dealer', targetId: dealer.uid, listing: null },
    { targetType: 'holding', targetId: getSampleId('holding/gold-eagle-1oz'), listing: null },
    { targetType: 'holding', targetId: getSampleId('holding/morgan-dollar'), listing: null },
  ];
  for (const [index, target] of targets.entries()) {
    const id = getFavoriteId(target.targetType, target.targetId);
    batch.set(getReference(getFavoritePath(free.uid, id)), { ...target, id, createdAt: now - index });
  }
  await batch.commit();
}
