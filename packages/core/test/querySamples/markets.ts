import { ALERT_DIRECTIONS } from '../../src/markets/priceAlert';
import {
  createFxRatesQuery,
  createPriceAlertsQuery,
  createReachedPriceAlertsQuery,
  createSpotPricesQuery,
} from '../../src/markets/queries';

export const querySamples = {
  createSpotPricesQuery: [createSpotPricesQuery()],
  createFxRatesQuery: [createFxRatesQuery()],
  createPriceAlertsQuery: [createPriceAlertsQuery('uid')],
  createReachedPriceAlertsQuery: ALERT_DIRECTIONS.map((direction) =>
    createReachedPriceAlertsQuery({ metal: 'gold', currency: 'USD', direction }, 4000),
  ),
};

export const unindexedFields = ['priceSeries.points'];
