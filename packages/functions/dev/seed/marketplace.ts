import type { CatalogProduct } from '@fineweight/core/catalog/catalog';
import type { Listing, ListingFields } from '@fineweight/core/marketplace/listing';
import type { MarketPrices } from '@fineweight/core/markets/prices';
import type { SampleListing } from './sampleListings';

import { CATALOG, getPieceContent, getPieceFineOzt } from '@fineweight/core/catalog/catalog';
import { HOUR_MS } from '@fineweight/core/common/time';
import { getListingPath } from '@fineweight/core/marketplace/listing';
import { createListingRecord } from '@fineweight/core/marketplace/listingRecord';
import { getMeltValue } from '@fineweight/core/markets/prices';
import { readMarketPrices } from '../../src/markets/readMarketPrices';
import { storeListings } from '../storeListings';
import { getSampleId } from './sampleId';
import { SAMPLE_LISTINGS } from './sampleListings';
import { storeSamplePhoto } from './samplePhotos';

const LISTING_INTERVAL_MS = 7 * HOUR_MS;

/** The first listings have several photos, for the carousel. */
const GALLERY_LISTING_COUNT = 2;
const GALLERY_PHOTO_COUNT = 3;

const SALE_DESCRIPTIONS = [
  'Kept sealed since new, and it checks out on my scale. Insured shipping included.',
  'Light handling marks, nothing deep. Happy to meet at a coin shop so you can have it tested.',
  'From a smoke-free safe. Ships the next business day with tracking and signature.',
  'Bullion grade, with some toning at the edge. More photos on request.',
];
const TRADE_DESCRIPTION = 'Looking to swap for gold of about the same melt value. See my wish list for ideas.';

/** A variant modulo 3 selects a picture of one, two or three pieces, and modulo 4 its backdrop. */
function getPictureVariant(index: number, quantity: number): number {
  return index * 3 + Math.min(quantity, 3) - 1;
}

function findProduct(productId: string): CatalogProduct {
  const product = CATALOG.find(({ id }) => id === productId);
  if (!product) throw new Error(`The catalog has no product with id ${productId}.`);
  return product;
}

function createSampleFields(
  sample: SampleListing,
  index: number,
  prices: MarketPrices,
): Omit<ListingFields, 'photoUrls'> {
  const [, productId, title, quantity, premiumPercent, { type = 'sale', currency = 'USD' } = {}] = sample;
  const product = findProduct(productId);
  const lot = { title, metal: product.metal, form: product.form, quantity, ...getPieceContent(product), currency };
  if (premiumPercent === null) return { ...lot, type: 'trade', askPrice: null, description: TRADE_DESCRIPTION };

  const melt = getMeltValue(product.metal, getPieceFineOzt(product).times(quantity), currency, prices);
  if (!melt) throw new Error('Spot prices and rates must be seeded before listings.');
  const askPrice = melt.times(1 + premiumPercent / 100).toFixed(0);
  return { ...lot, type, askPrice, description: SALE_DESCRIPTIONS[index % SALE_DESCRIPTIONS.length] ?? '' };
}

async function createSampleListing(sample: SampleListing, index: number, prices: MarketPrices): Promise<Listing> {
  const [{ uid, displayName, role }, productId, , quantity, , options] = sample;
  const { metal, form, name } = findProduct(productId);
  const id = getSampleId(`listing/${index}`);
  const photoUrls = await Promise.all(
    Array.from({ length: index < GALLERY_LISTING_COUNT ? GALLERY_PHOTO_COUNT : 1 }, (_, photoIndex) =>
      storeSamplePhoto({
        uid,
        documentPath: getListingPath(id),
        metal,
        form,
        label: name.replace(/ \(.*\)/, ''),
        variant: getPictureVariant(index + photoIndex, quantity),
      }),
    ),
  );
  const listing = createListingRecord(
    { ...createSampleFields(sample, index, prices), photoUrls },
    {
      id,
      sellerId: uid,
      seller: { displayName, isVerifiedDealer: role === 'dealer' },
      createdAt: Date.now() - (index + 1) * LISTING_INTERVAL_MS,
    },
  );
  return options?.isSold ? { ...listing, status: 'sold' } : listing;
}

export async function seedMarketplace(): Promise<void> {
  const prices = await readMarketPrices();
  await storeListings(
    await Promise.all(SAMPLE_LISTINGS.map((sample, index) => createSampleListing(sample, index, prices))),
  );
}
