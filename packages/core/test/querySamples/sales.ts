import { createSaleChangesQuery } from '../../src/sales/queries';

export const querySamples = { createSaleChangesQuery: [createSaleChangesQuery('uid', 0)] };
