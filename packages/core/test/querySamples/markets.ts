import { createFxRatesQuery, createSpotPricesQuery } from '../../src/markets/queries';

export const querySamples = {
  createSpotPricesQuery: [createSpotPricesQuery()],
  createFxRatesQuery: [createFxRatesQuery()],
};
