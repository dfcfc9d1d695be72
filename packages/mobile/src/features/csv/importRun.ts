import type { ImportRow } from '@fineweight/core/csv/contracts';

import { atom } from 'jotai';
import { z } from 'zod';

import { createId } from '@fineweight/core/common/id';
import { MAX_FILE_NAME_LENGTH } from '@fineweight/core/csv/contracts';
import { ImportBatchStore } from '@fineweight/core/csv/importBatchStore';
import { servicesAtom } from '../../services/services';
import { createStoredAtom, signedInUidAtom } from '../../services/state/storedAtom';

const importRunSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  rowCount: z.number(),
  /** The rows that the server has confirmed. The run is finished when it equals `rowCount`. */
  sentCount: z.number(),
  createdCount: z.number(),
});
export type ImportRun = z.infer<typeof importRunSchema>;

/** The confirmed import, from its first batch until the user dismisses its result. */
export const importRunAtom = createStoredAtom<ImportRun | null>({
  key: 'importRun.v1',
  scope: 'user',
  schema: importRunSchema.nullable(),
  defaultValue: null,
});

/** The refusal that paused the run. Clearing it resumes the run. */
export const importErrorAtom = atom<unknown>(null);

export const importBatchStoreAtom = atom(
  (get) => new ImportBatchStore(get(servicesAtom).storage, get(signedInUidAtom) ?? ''),
);

/** Stores the rows on the device first, so that the import resumes after a restart. */
export const startImportAtom = atom(null, async (get, set, fileName: string, rows: ImportRow[]) => {
  await get(importBatchStoreAtom).writeRows(rows.map(({ importKey, fields }) => ({ importKey, fields })));
  set(importErrorAtom, null);
  await set(importRunAtom, {
    id: createId(),
    fileName: fileName.slice(0, MAX_FILE_NAME_LENGTH),
    rowCount: rows.length,
    sentCount: 0,
    createdCount: 0,
  });
});

/** Stops the run or dismisses its result. The holdings that it created stay. */
export const clearImportAtom = atom(null, async (get, set) => {
  await set(importRunAtom, null);
  await get(importBatchStoreAtom).removeRows();
});
