import type { KeyValueStorage } from '../../common/keyValueStorage';
import type { HoldingRecord } from '../holding';
import type { QueueEntry } from './mutationQueue';
import type { PortfolioSummary } from './portfolioSummary';

import { z } from 'zod';

import { getUserKeyPrefix, parseStoredJson } from '../../common/keyValueStorage';
import { metalTotalsSchema } from '../totals';

const FORMAT_VERSION = 1;

/** Android cannot read a stored value above about 2 MB. A record with the longest notes takes about 8 KB. */
const RECORDS_PER_SHARD = 200;
const SHARD_NAME_PREFIX = 'shard/';
const SHARDS_PER_READ = 5;

export interface CacheHeader {
  /** The highest revision downloaded. Every change up to it is in the mirror. */
  cursor: number;
  recordCount: number;
  summary: PortfolioSummary;
}

export interface CacheUpdate {
  header: CacheHeader;
  queue: QueueEntry[];
  changedRecords: HoldingRecord[];
}

// These check the structure only. The fields were validated before they were stored.
const headerSchema = z.object({
  cursor: z.number(),
  recordCount: z.number(),
  summary: z.object({
    holdingCount: z.number(),
    totals: z.array(metalTotalsSchema),
    recentHoldings: z.array(z.looseObject({ id: z.string() })),
  }),
});
const queueSchema = z.array(z.looseObject({ mutation: z.looseObject({ id: z.string(), holdingId: z.string() }) }));

/** Records by id. */
type Shard = Map<string, HoldingRecord>;

/** A corrupt value gives an empty shard. */
function parseShard(value: unknown): Shard {
  const records = Array.isArray(value) ? (value as HoldingRecord[]).filter((record) => record?.id) : [];
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns `shards` with a modified copy in place of each one that receives a record. */
function addRecords(shards: Shard[], records: HoldingRecord[]): Shard[] {
  const nextShards = [...shards];
  for (const record of records) {
    const hasRoomInLast = (nextShards.at(-1)?.size ?? Infinity) < RECORDS_PER_SHARD;
    const existingIndex = nextShards.findIndex((shard) => shard.has(record.id));
    const appendIndex = hasRoomInLast ? nextShards.length - 1 : nextShards.length;
    const index = existingIndex >= 0 ? existingIndex : appendIndex;
    const shard = nextShards[index];
    nextShards[index] = (shard && shard !== shards[index] ? shard : new Map(shard)).set(record.id, record);
  }
  return nextShards;
}

/**
 * One user's mirror, queue and summary in device storage. New records fill the last shard, so that storing a
 * downloaded page rewrites a few shards however large the mirror is.
 */
export class HoldingCache {
  private readonly keyPrefix: string;
  private shards: Shard[] = [];

  constructor(
    private readonly storage: KeyValueStorage,
    uid: string,
  ) {
    this.keyPrefix = `${getUserKeyPrefix(uid)}holdings.v${FORMAT_VERSION}/`;
  }

  /** The header is null when it is missing or corrupt. The queue has its own key and survives that. */
  async readHeaderAndQueue(): Promise<{ header: CacheHeader | null; queue: QueueEntry[] }> {
    const [header, queue] = await this.readValues(['header', 'queue']);
    return {
      header: headerSchema.safeParse(header).success ? (header as CacheHeader) : null,
      queue: queueSchema.safeParse(queue).success ? (queue as QueueEntry[]) : [],
    };
  }

  /** Returns the records of every readable shard. Reading in parts lets the interface respond in between. */
  async readRecords(): Promise<Map<string, HoldingRecord>> {
    const shardKeyPrefix = this.keyPrefix + SHARD_NAME_PREFIX;
    const shardKeys = (await this.storage.getAllKeys()).filter((key) => key.startsWith(shardKeyPrefix));
    const shardCount = Math.max(0, ...shardKeys.map((key) => Number(key.slice(shardKeyPrefix.length)) + 1));
    const shardNames = Array.from({ length: shardCount }, (_, index) => SHARD_NAME_PREFIX + index);

    const shards: Shard[] = [];
    for (let index = 0; index < shardCount; index += SHARDS_PER_READ) {
      const values = await this.readValues(shardNames.slice(index, index + SHARDS_PER_READ));
      shards.push(...values.map(parseShard));
    }
    this.shards = shards;
    return new Map(shards.flatMap((shard) => [...shard]));
  }

  /** Writes the header, the queue and the changed shards in one atomic call. `readRecords` must have run. */
  async writeUpdate({ header, queue, changedRecords }: CacheUpdate): Promise<void> {
    const shards = addRecords(this.shards, changedRecords);
    const entries = {
      [`${this.keyPrefix}header`]: JSON.stringify(header),
      [`${this.keyPrefix}queue`]: JSON.stringify(queue),
    };
    shards.forEach((shard, index) => {
      if (shard === this.shards[index]) return;
      entries[this.keyPrefix + SHARD_NAME_PREFIX + index] = JSON.stringify([...shard.values()]);
    });
    await this.storage.setMany(entries);
    this.shards = shards;
  }

  private async readValues(names: string[]): Promise<unknown[]> {
    const keys = names.map((name) => this.keyPrefix + name);
    const texts = await this.storage.getMany(keys);
    return keys.map((key) => parseStoredJson(texts[key]));
  }
}
