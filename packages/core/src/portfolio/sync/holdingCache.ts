import type { KeyValueStorage } from '../../common/keyValueStorage';
import type { HoldingRecord } from '../holding';
import type { QueueEntry } from './mutationQueue';
import type { PortfolioSummary } from './portfolioSummary';

import { z } from 'zod';

import { getUserKeyPrefix, parseStoredJson } from '../../common/keyValueStorage';
import { metalTotalsSchema } from '../totals';

const FORMAT_VERSION = 1;

/** A record's shard is the first two hex digits of its id. Android cannot read a stored value above about 2 MB. */
const SHARD_NAMES = Array.from({ length: 256 }, (_, index) => index.toString(16).padStart(2, '0'));
const SHARDS_PER_READ = 32;

export interface CacheHeader {
  /** The highest revision downloaded. Every change up to it is in the mirror. */
  cursor: number;
  recordCount: number;
  summary: PortfolioSummary;
}

export interface CacheUpdate {
  header: CacheHeader;
  queue: QueueEntry[];
  records: ReadonlyMap<string, HoldingRecord>;
  changedIds: string[];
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

function getShardName(holdingId: string): string {
  return holdingId.slice(0, 2).toLowerCase();
}

/** One user's mirror, queue and summary in device storage. */
export class HoldingCache {
  private readonly keyPrefix: string;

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
    const records = new Map<string, HoldingRecord>();
    for (let index = 0; index < SHARD_NAMES.length; index += SHARDS_PER_READ) {
      const shards = await this.readValues(SHARD_NAMES.slice(index, index + SHARDS_PER_READ));
      for (const record of shards.filter(Array.isArray).flat() as (HoldingRecord | null)[]) {
        if (record?.id) records.set(record.id, record);
      }
    }
    return records;
  }

  /** Writes the header, the queue and the changed shards in one atomic call. */
  async writeUpdate({ header, queue, records, changedIds }: CacheUpdate): Promise<void> {
    const shards = new Map(changedIds.map((id): [string, HoldingRecord[]] => [getShardName(id), []]));
    if (shards.size > 0) records.forEach((record) => shards.get(getShardName(record.id))?.push(record));
    const values = Object.entries({ header, queue, ...Object.fromEntries(shards) });
    await this.storage.setMany(
      Object.fromEntries(values.map(([name, value]) => [this.keyPrefix + name, JSON.stringify(value)])),
    );
  }

  private async readValues(names: string[]): Promise<unknown[]> {
    const keys = names.map((name) => this.keyPrefix + name);
    const texts = await this.storage.getMany(keys);
    return keys.map((key) => parseStoredJson(texts[key]));
  }
}
