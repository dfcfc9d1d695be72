import { Platform } from 'react-native';

import { PRODUCT_IDS } from '@fineweight/core/membership/products';
import { createStoreBilling } from './storeBilling';

const NATIVE_PURCHASE = { id: '1', receipt: 'signed', isFinished: false };
const STORE_ERROR = { code: 'storeUnavailable' };

afterEach(() => jest.restoreAllMocks());

it('lists the monthly product before the yearly one', async () => {
  const getProducts = async () => [{ id: PRODUCT_IDS.yearly }, { id: PRODUCT_IDS.monthly }];

  const products = await createStoreBilling({ getProducts }).getProducts();

  expect(products.map(({ period }) => period)).toEqual(['monthly', 'yearly']);
});

it('rejects when the store knows none of the products', async () => {
  await expect(createStoreBilling({ getProducts: async () => [] }).getProducts()).rejects.toMatchObject(STORE_ERROR);
});

it.each([
  ['ios', 'appStore'],
  ['android', 'playStore'],
])('labels a purchase on %s with %s', async (os, store) => {
  jest.replaceProperty(Platform, 'OS', os);
  const purchaseProduct = async () => ({ status: 'purchased', purchase: NATIVE_PURCHASE });

  const { purchase } = await createStoreBilling({ purchaseProduct }).purchaseProduct(PRODUCT_IDS.monthly, 'account');

  expect(purchase).toEqual({ ...NATIVE_PURCHASE, store });
});

it.each(['pending', 'cancelled'])('resolves a %s purchase', async (status) => {
  const billing = createStoreBilling({ purchaseProduct: async () => ({ status }) });

  expect(await billing.purchaseProduct(PRODUCT_IDS.monthly, 'account')).toEqual({ status });
});

it('rejects when the store refuses a purchase', async () => {
  const billing = createStoreBilling({ purchaseProduct: () => Promise.reject(new Error('BILLING_UNAVAILABLE')) });

  await expect(billing.purchaseProduct(PRODUCT_IDS.monthly, 'account')).rejects.toMatchObject(STORE_ERROR);
});

it('restores the purchases after syncing', async () => {
  const billing = createStoreBilling({ syncPurchases: async () => true, getPurchases: async () => [NATIVE_PURCHASE] });

  expect(await billing.restorePurchases()).toMatchObject([NATIVE_PURCHASE]);
});

it("resolves a restore to null when the store's sign-in is cancelled", async () => {
  expect(await createStoreBilling({ syncPurchases: async () => false }).restorePurchases()).toBeNull();
});
