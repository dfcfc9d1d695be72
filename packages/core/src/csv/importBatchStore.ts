import type { KeyValueStorage } from '../common/keyValueStorage';
import type { ImportRow } from './contracts';

import { AppError } from '../common/appError';
import { getUserKeyPrefix, parseStoredJson } from '../common/keyValueStorage';
import { IMPORT_BATCH_SIZE } from './contracts';

/** The rows of the confirmed import in device storage, one key for each batch, so that it survives a restart. */
export class ImportBatchStore {
  private readonly keyPrefix: string;

  constructor(
    private readonly storage: KeyValueStorage,
    uid: string,
  ) {
    this.keyPrefix = `${getUserKeyPrefix(uid)}importBatches.v1/`;
  }

  async writeRows(rows: readonly ImportRow[]): Promise<void> {
    for (let startIndex = 0; startIndex < rows.length; startIndex += IMPORT_BATCH_SIZE) {
      const batch = rows.slice(startIndex, startIndex + IMPORT_BATCH_SIZE);
      await this.storage.setMany({ [this.keyPrefix + startIndex]: JSON.stringify(batch) });
    }
  }

  /** Returns the batch that starts at row `startIndex`. Throws when it is missing or corrupt. */
  async readBatch(startIndex: number): Promise<ImportRow[]> {
    const key = this.keyPrefix + startIndex;
    const batch = parseStoredJson((await this.storage.getMany([key]))[key]);
    if (!Array.isArray(batch)) throw new AppError('notFound', `No import batch starts at row index ${startIndex}.`);
    return batch as ImportRow[];
  }

  async removeRows(): Promise<void> {
    const keys = await this.storage.getAllKeys();
    await this.storage.removeMany(keys.filter((key) => key.startsWith(this.keyPrefix)));
  }
}
