import type { QuerySpec } from '../common/query';
import type { PriceAlert, PriceAlertFields } from './priceAlert';
import type { FxRate, SpotPrice } from './prices';

import { CURRENCIES } from '../common/currency';
import { METALS } from '../common/metal';
import { getPriceAlertsPath, MAX_PRICE_ALERTS } from './priceAlert';

const REACHED_ALERTS_PAGE_SIZE = 100;

export function createSpotPricesQuery(): QuerySpec<SpotPrice> {
  return { path: 'spotPrices', limit: METALS.length };
}

export function createFxRatesQuery(): QuerySpec<FxRate> {
  return { path: 'fxRates', limit: CURRENCIES.length };
}

export function createPriceAlertsQuery(uid: string): QuerySpec<PriceAlert> {
  return { path: getPriceAlertsPath(uid), orderBy: [['createdAt', 'desc']], limit: MAX_PRICE_ALERTS };
}

/** Matches, across all users, exactly the armed alerts of one kind whose target `spot` has reached. */
export function createReachedPriceAlertsQuery(
  { metal, currency, direction }: Omit<PriceAlertFields, 'targetPrice'>,
  spot: number,
): QuerySpec<PriceAlert> {
  return {
    path: 'priceAlerts',
    isCollectionGroup: true,
    filters: [
      ['status', '==', 'armed'],
      ['metal', '==', metal],
      ['currency', '==', currency],
      ['direction', '==', direction],
      ['targetSortKey', direction === 'above' ? '<=' : '>=', spot],
    ],
    limit: REACHED_ALERTS_PAGE_SIZE,
  };
}
