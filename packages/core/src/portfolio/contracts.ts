import type { CallableContract } from '../common/callable';
import type { HoldingRecord } from './holding';
import type { MutationStatus } from './holdingMutation';

import { z } from 'zod';

import { idSchema } from '../common/id';

export const MAX_MUTATIONS_PER_REQUEST = 100;

/** Only the ids are checked with the request. A mutation with invalid fields gets its own `invalid` result. */
const uncheckedMutationSchema = z.looseObject({ id: idSchema, holdingId: idSchema });
export type UncheckedMutation = z.infer<typeof uncheckedMutationSchema>;

const syncHoldingsSchema = z.object({
  mutations: z.array(uncheckedMutationSchema).min(1).max(MAX_MUTATIONS_PER_REQUEST),
});

export interface MutationResult {
  mutationId: string;
  status: MutationStatus;
}

export interface SyncHoldingsResponse {
  results: MutationResult[];
  /** The current state of every holding that the request named. */
  records: HoldingRecord[];
}

export const syncHoldingsContract: CallableContract<typeof syncHoldingsSchema, SyncHoldingsResponse> = {
  name: 'syncHoldings',
  requestSchema: syncHoldingsSchema,
};
