import { readMarketPrices } from '../../src/markets/readMarketPrices';
import { createRefreshPricesJob } from '../../src/markets/refreshPrices';
import { createFakePriceSource } from '../../test/fakePriceSource';

export { deletePriceAlert, savePriceAlert } from '../../src/markets/priceAlerts';

export const refreshPricesJob = createRefreshPricesJob(() => createFakePriceSource(readMarketPrices));
