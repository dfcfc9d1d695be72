import type { CallableContract } from '../common/callable';

import { z } from 'zod';

import { idSchema } from '../common/id';
import { priceAlertFieldsSchema } from './priceAlert';

const savePriceAlertSchema = z.object({ alertId: idSchema, fields: priceAlertFieldsSchema });

/** Creates, edits or rearms the alert. It is armed afterwards in every case. */
export const savePriceAlertContract: CallableContract<typeof savePriceAlertSchema, null> = {
  name: 'savePriceAlert',
  requestSchema: savePriceAlertSchema,
};

const deletePriceAlertSchema = z.object({ alertId: idSchema });

export const deletePriceAlertContract: CallableContract<typeof deletePriceAlertSchema, null> = {
  name: 'deletePriceAlert',
  requestSchema: deletePriceAlertSchema,
};
