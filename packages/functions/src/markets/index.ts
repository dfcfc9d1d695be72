import { defineSecret, defineString } from 'firebase-functions/params';

import { createHttpPriceSource } from './httpPriceSource';
import { createRefreshPricesJob } from './refreshPrices';

const priceSourceUrl = defineString('PRICE_SOURCE_URL', {
  description: "The vendor's URL for the latest USD rates, with {key} in place of the API key.",
});
const priceSourceKey = defineSecret('PRICE_SOURCE_KEY');

export { deletePriceAlert, savePriceAlert } from './priceAlerts';

export const refreshPricesJob = createRefreshPricesJob(
  () => createHttpPriceSource({ urlTemplate: priceSourceUrl.value(), apiKey: priceSourceKey.value() }),
  { secrets: [priceSourceKey] },
);
