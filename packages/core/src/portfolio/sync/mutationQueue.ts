import type { MutationResult } from '../contracts';
import type { Holding, HoldingRecord } from '../holding';
import type { HoldingMutation, MutationRejection } from '../holdingMutation';

import { MAX_MUTATIONS_PER_REQUEST } from '../contracts';
import { applyHoldingMutation } from '../holdingMutation';

export interface QueueEntry {
  mutation: HoldingMutation;
  /** Set when the server refused the mutation. It stays queued until the user resolves it. */
  rejection?: MutationRejection;
}

/** A holding as the screens show it: the mirrored record with the queued mutations applied. */
export interface LocalHolding extends Holding {
  /** Absent when the server has this exact holding. */
  syncState?: 'pending' | MutationRejection;
}

export function applyQueue(records: ReadonlyMap<string, HoldingRecord>, queue: QueueEntry[]): LocalHolding[] {
  const holdings = new Map<string, HoldingRecord & LocalHolding>(records);
  for (const { mutation, rejection } of queue) {
    const previous = holdings.get(mutation.holdingId);
    const record = applyHoldingMutation(previous, mutation).record ?? previous;
    const earlierRejection = previous?.syncState === 'pending' ? undefined : previous?.syncState;
    if (record) holdings.set(record.id, { ...record, syncState: earlierRejection ?? rejection ?? 'pending' });
  }
  return [...holdings.values()].filter(({ isDeleted }) => !isDeleted);
}

export function getRejectedHoldingIds(queue: QueueEntry[], rejection?: MutationRejection): Set<string> {
  const rejectedEntries = queue.filter((entry) => entry.rejection && (!rejection || entry.rejection === rejection));
  return new Set(rejectedEntries.map(({ mutation }) => mutation.holdingId));
}

/** Returns the next batch. A rejection holds back that holding's later edits, but never its deletion. */
export function getSendableMutations(queue: QueueEntry[]): HoldingMutation[] {
  const rejectedIds = getRejectedHoldingIds(queue);
  return queue
    .filter(
      ({ mutation, rejection }) => !rejection && (mutation.type === 'delete' || !rejectedIds.has(mutation.holdingId)),
    )
    .slice(0, MAX_MUTATIONS_PER_REQUEST)
    .map(({ mutation }) => mutation);
}

/** Removes the settled entries and marks the rejected ones. A settled deletion removes its holding's entries. */
export function settleQueue(queue: QueueEntry[], results: MutationResult[]): QueueEntry[] {
  const statuses = new Map(results.map(({ mutationId, status }) => [mutationId, status]));
  const settledDeletions = queue.filter(({ mutation }) => mutation.type === 'delete' && statuses.has(mutation.id));
  const deletedIds = new Set(settledDeletions.map(({ mutation }) => mutation.holdingId));

  return queue.flatMap((entry) => {
    const status = statuses.get(entry.mutation.id);
    if (status === 'applied' || status === 'superseded' || deletedIds.has(entry.mutation.holdingId)) return [];
    return [status ? { ...entry, rejection: status } : entry];
  });
}
