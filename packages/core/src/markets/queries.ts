import type { QuerySpec } from '../common/query';
import type { FxRate, SpotPrice } from './prices';

import { CURRENCIES } from '../common/currency';
import { METALS } from '../common/metal';

export function createSpotPricesQuery(): QuerySpec<SpotPrice> {
  return { path: 'spotPrices', limit: METALS.length };
}

export function createFxRatesQuery(): QuerySpec<FxRate> {
  return { path: 'fxRates', limit: CURRENCIES.length };
}
