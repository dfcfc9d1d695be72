import type { EpochMs } from '../common/time';
import type { MutationResult, UncheckedMutation } from './contracts';
import type { HoldingRecord } from './holding';
import type { MutationStatus } from './holdingMutation';

import { applyHoldingMutation, holdingMutationSchema } from './holdingMutation';

/** The stored state that a batch of mutations is resolved against. */
export interface BatchState {
  records: ReadonlyMap<string, HoldingRecord>;
  /** The statuses of mutations that an earlier request settled, by mutation id. */
  settledStatuses: ReadonlyMap<string, MutationStatus>;
  holdingCount: number;
  holdingLimit: number;
  now: EpochMs;
}

export interface BatchOutcome {
  results: MutationResult[];
  /** The results that this batch settled. Storing them makes a retry a no-op. */
  settledResults: MutationResult[];
  changedRecords: HoldingRecord[];
}

/** Returns 1 for a holding that counts toward the plan limit, otherwise 0. */
export function countLiveHolding(record: HoldingRecord | null | undefined): number {
  return record && !record.isDeleted ? 1 : 0;
}

/** Resolves mutations in order. Each is validated separately, so one invalid mutation does not block the rest. */
export function applyMutationBatch(mutations: UncheckedMutation[], state: BatchState): BatchOutcome {
  const changedRecords = new Map<string, HoldingRecord>();
  const settledResults: MutationResult[] = [];
  let { holdingCount } = state;

  function settleMutation(uncheckedMutation: UncheckedMutation): MutationStatus {
    const { data: mutation } = holdingMutationSchema.safeParse(uncheckedMutation);
    if (!mutation) return 'invalid';

    const previousRecord = changedRecords.get(mutation.holdingId) ?? state.records.get(mutation.holdingId);
    const updatedAt = Math.min(mutation.updatedAt, state.now);
    const { status, record } = applyHoldingMutation(previousRecord, { ...mutation, updatedAt });
    if (record) {
      const countChange = countLiveHolding(record) - countLiveHolding(previousRecord);
      if (countChange > 0 && holdingCount >= state.holdingLimit) return 'limitReached';
      holdingCount += countChange;
      changedRecords.set(record.id, record);
    }
    if (status !== 'invalid') settledResults.push({ mutationId: mutation.id, status });
    return status;
  }

  const results = mutations.map((mutation) => ({
    mutationId: mutation.id,
    status: state.settledStatuses.get(mutation.id) ?? settleMutation(mutation),
  }));
  return { results, settledResults, changedRecords: [...changedRecords.values()] };
}
