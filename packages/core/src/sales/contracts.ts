import type { CallableContract } from '../common/callable';
import type { HoldingRecord } from '../portfolio/holding';
import type { Sale } from './sale';

import { z } from 'zod';

import { idSchema } from '../common/id';
import { saleTermsSchema } from './sale';

export interface SaleResponse {
  sale: Sale;
  /** The holdings that the request wrote. A repeated request writes none. */
  records: HoldingRecord[];
}

const recordSaleSchema = saleTermsSchema.extend({ saleId: idSchema, holdingId: idSchema });

export const recordSaleContract: CallableContract<typeof recordSaleSchema, SaleResponse> = {
  name: 'recordSale',
  requestSchema: recordSaleSchema,
};

const undoSaleSchema = z.object({ saleId: idSchema });

export const undoSaleContract: CallableContract<typeof undoSaleSchema, SaleResponse> = {
  name: 'undoSale',
  requestSchema: undoSaleSchema,
};
