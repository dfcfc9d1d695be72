import { z } from 'zod';

export const BILLING_PERIODS = ['monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

/** The subscription product ids. Both stores use the same ones. */
export const PRODUCT_IDS: Record<BillingPeriod, string> = {
  monthly: 'com.fineweight.premium.monthly',
  yearly: 'com.fineweight.premium.yearly',
};

export const productIdSchema = z.enum(PRODUCT_IDS);

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'com.fineweight.app';

export const storeSchema = z.enum(['appStore', 'playStore']);
export type Store = z.infer<typeof storeSchema>;
