import type { KeyValueStorage } from '../../common/keyValueStorage';
import type { SyncHoldingsResponse } from '../contracts';
import type { HoldingFields, HoldingRecord } from '../holding';
import type { HoldingMutation } from '../holdingMutation';
import type { LocalHolding, QueueEntry } from './mutationQueue';
import type { PortfolioSummary } from './portfolioSummary';

import { Mutex } from 'async-mutex';

import { AppError } from '../../common/appError';
import { createId } from '../../common/id';
import { holdingFieldsSchema } from '../holding';
import { getChangedFields } from '../holdingMutation';
import { HoldingCache } from './holdingCache';
import { applyQueue, getRejectedHoldingIds, getSendableMutations, settleQueue } from './mutationQueue';
import { summarizeHoldings } from './portfolioSummary';

export interface HoldingSnapshot {
  summary: PortfolioSummary;
  /** Null until the mirror has been read from storage. */
  holdings: LocalHolding[] | null;
  queue: QueueEntry[];
  /** The revision after which changes must be downloaded. */
  cursor: number;
}

interface StoreChange {
  queue?: QueueEntry[];
  records?: HoldingRecord[];
  cursor?: number;
}

export type SendMutations = (mutations: HoldingMutation[]) => Promise<SyncHoldingsResponse>;

/**
 * One user's holdings on this device: a mirror of the server's records plus a queue of unsent mutations.
 * Every change is persisted before it becomes visible, so a confirmed save survives a restart.
 */
export class HoldingStore {
  private records = new Map<string, HoldingRecord>();
  private readonly listeners = new Set<() => void>();
  private readonly writeMutex = new Mutex();
  private readonly pushMutex = new Mutex();
  private isClosed = false;

  private constructor(
    private readonly cache: HoldingCache,
    private snapshot: HoldingSnapshot,
    private readonly storedRecordCount: number,
  ) {}

  /** Reads only the summary and the queue, so it takes the same time for any number of holdings. */
  static async open(storage: KeyValueStorage, uid: string): Promise<HoldingStore> {
    const cache = new HoldingCache(storage, uid);
    const { header, queue } = await cache.readHeaderAndQueue();
    const summary = header?.summary ?? summarizeHoldings([]);
    return new HoldingStore(
      cache,
      { summary, holdings: null, queue, cursor: header?.cursor ?? 0 },
      header?.recordCount ?? 0,
    );
  }

  readonly getSnapshot = (): HoldingSnapshot => this.snapshot;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Reads the mirror. Every change does this first; calling it early makes the holdings available to screens. */
  loadHoldings(): Promise<void> {
    return this.writeMutex.runExclusive(() => this.loadMirror());
  }

  /** Returns every mirrored record, tombstones included, without the queued mutations. */
  async readRecords(): Promise<HoldingRecord[]> {
    await this.loadHoldings();
    return [...this.records.values()];
  }

  /** Waits for the write in progress and discards later ones, so that the storage can be cleared. */
  close(): Promise<void> {
    return this.writeMutex.runExclusive(() => {
      this.isClosed = true;
    });
  }

  /** A second call with the same `holdingId` does nothing, so a double tap makes one holding. */
  createHolding(holdingId: string, fields: HoldingFields): Promise<void> {
    return this.commitChange(({ queue }) => {
      if (this.findHolding(holdingId)) return {};
      return { queue: [...queue, { mutation: { ...this.createMutationBase(holdingId), type: 'create', fields } }] };
    });
  }

  /** Queues `changes`, which come from `getChangedFields`. Editing a rejected holding replaces its refused mutations. */
  updateHolding(holdingId: string, changes: Partial<HoldingFields>): Promise<void> {
    return this.commitChange(({ queue }) => {
      const holding = this.findHolding(holdingId);
      const record = this.records.get(holdingId);
      const base = this.createMutationBase(holdingId);
      if (!holding && !record) throw new AppError('notFound', `Holding ${holdingId} is not on this device.`);
      if (!holding || !getRejectedHoldingIds(queue).has(holdingId)) {
        return { queue: [...queue, { mutation: { ...base, type: 'update', fields: changes } }] };
      }

      const fields = holdingFieldsSchema.parse({ ...holding, ...changes });
      const mutation: HoldingMutation = record
        ? { ...base, type: 'update', fields: getChangedFields(record, fields) }
        : { ...base, type: 'create', fields };
      return { queue: [...queue.filter((entry) => entry.mutation.holdingId !== holdingId), { mutation }] };
    });
  }

  deleteHolding(holdingId: string): Promise<void> {
    return this.commitChange(({ queue }) => ({
      queue: [...queue, { mutation: { ...this.createMutationBase(holdingId), type: 'delete' } }],
    }));
  }

  /** Makes the holdings that were over the plan limit sendable again. */
  retryLimitedHoldings(): Promise<void> {
    return this.commitChange(({ queue }) => {
      const limitedIds = getRejectedHoldingIds(queue, 'limitReached');
      return {
        queue: queue.map((entry) => (limitedIds.has(entry.mutation.holdingId) ? { mutation: entry.mutation } : entry)),
      };
    });
  }

  /** Stores the changes that follow `afterRevision`. The cursor advances only when no earlier page is missing. */
  applyChangePage(afterRevision: number, records: HoldingRecord[]): Promise<void> {
    if (records.length === 0) return Promise.resolve();
    const lastRevision = Math.max(afterRevision, ...records.map(({ revision }) => revision));
    return this.commitChange(({ cursor }) => ({
      records,
      cursor: afterRevision <= cursor ? Math.max(cursor, lastRevision) : cursor,
    }));
  }

  /** Stores records that a callable returned. The cursor stays, because earlier revisions may still be missing. */
  applyRecords(records: HoldingRecord[]): Promise<void> {
    return this.commitChange(() => ({ records }));
  }

  /**
   * Sends the queue in order, and calls `onSuperseded` for each holding whose change lost to a newer one.
   * A failed request rejects and leaves its mutations queued.
   */
  pushMutations(send: SendMutations, onSuperseded: (record: HoldingRecord) => void): Promise<void> {
    return this.pushMutex.runExclusive(async () => {
      while (!this.isClosed) {
        const mutations = getSendableMutations(this.snapshot.queue);
        if (mutations.length === 0) return;
        const { results, records } = await send(mutations);
        await this.commitChange(({ queue }) => ({ records, queue: settleQueue(queue, results) }));

        const superseded = mutations.filter((_, index) => results[index]?.status === 'superseded');
        records.filter(({ id }) => superseded.some(({ holdingId }) => holdingId === id)).forEach(onSuperseded);
      }
    });
  }

  private findHolding(holdingId: string): LocalHolding | undefined {
    return this.snapshot.holdings?.find(({ id }) => id === holdingId);
  }

  /** An edit is never dated before the version that it edits, even when this device's clock is behind. */
  private createMutationBase(holdingId: string): Pick<HoldingMutation, 'id' | 'holdingId' | 'updatedAt'> {
    const current = this.findHolding(holdingId) ?? this.records.get(holdingId);
    return { id: createId(), holdingId, updatedAt: Math.max(Date.now(), current?.updatedAt ?? 0) };
  }

  private async loadMirror(): Promise<void> {
    if (this.snapshot.holdings) return;
    this.records = await this.cache.readRecords();
    // A different count means that a shard is corrupt. Resetting the cursor downloads the mirror again.
    const cursor = this.records.size === this.storedRecordCount ? this.snapshot.cursor : 0;
    const holdings = applyQueue(this.records, this.snapshot.queue);
    this.publishSnapshot({ ...this.snapshot, cursor, holdings, summary: summarizeHoldings(holdings) });
  }

  private commitChange(getChange: (snapshot: HoldingSnapshot) => StoreChange): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      if (this.isClosed) return;
      await this.loadMirror();
      const {
        queue = this.snapshot.queue,
        cursor = this.snapshot.cursor,
        records: incoming = [],
      } = getChange(this.snapshot);
      const newerRecords = incoming.filter(({ id, revision }) => revision > (this.records.get(id)?.revision ?? 0));
      const records = new Map(this.records);
      for (const record of newerRecords) records.set(record.id, record);

      const holdings = applyQueue(records, queue);
      const summary = summarizeHoldings(holdings);
      const header = { cursor, recordCount: records.size, summary };
      await this.cache.writeUpdate({ header, queue, changedRecords: newerRecords });
      this.records = records;
      this.publishSnapshot({ summary, holdings, queue, cursor });
    });
  }

  private publishSnapshot(snapshot: HoldingSnapshot): void {
    this.snapshot = snapshot;
    this.listeners.forEach((listener) => listener());
  }
}
