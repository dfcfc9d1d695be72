import type { Sale } from '@fineweight/core/sales/sale';

import { atom, useAtomValue } from 'jotai';
import { z } from 'zod';

import { saleSchema } from '@fineweight/core/sales/sale';
import { createStoredAtom } from '../../services/state/storedAtom';

/** `cursor` is null before the first download. Each shard has its own, so a corrupt one is downloaded again. */
const shardSchema = z.object({ cursor: z.number().nullable(), sales: z.array(saleSchema) });

/** A sale's shard is the first hex digit of its id. Android cannot read a stored value above about 2 MB. */
const SHARD_ATOMS = Array.from({ length: 16 }, (_, index) =>
  createStoredAtom({
    key: `sales.v1/${index}`,
    scope: 'user',
    schema: shardSchema,
    defaultValue: { cursor: null, sales: [] },
  }),
);

function mergeSales(storedSales: Sale[], incomingSales: Sale[]): Sale[] {
  const salesById = new Map(storedSales.map((sale) => [sale.id, sale]));
  for (const sale of incomingSales) {
    if (sale.revision > (salesById.get(sale.id)?.revision ?? 0)) salesById.set(sale.id, sale);
  }
  return [...salesById.values()];
}

/** The revision up to which every change is in the mirror, or null before the first download. */
export const saleCursorAtom = atom((get) => {
  const cursors = SHARD_ATOMS.map((shardAtom) => get(shardAtom).cursor);
  return cursors.every((cursor) => cursor !== null) ? Math.min(...cursors) : null;
});

/** Merges sales into the mirror. A callable's result has no `cursor`, because earlier changes may be missing. */
export const storeSalesAtom = atom(null, async (_get, set, sales: Sale[], cursor?: number) => {
  const writes = SHARD_ATOMS.map((shardAtom, index) => {
    const shardSales = sales.filter(({ id }) => parseInt(id.charAt(0), 16) === index);
    return set(shardAtom, (shard) => ({ cursor: cursor ?? shard.cursor, sales: mergeSales(shard.sales, shardSales) }));
  });
  await Promise.all(writes);
});

const salesAtom = atom((get) =>
  SHARD_ATOMS.flatMap((shardAtom) => get(shardAtom).sales).filter(({ isUndone }) => !isUndone),
);

/** Every sale that stands, from the device's mirror. */
export function useSales(): Sale[] {
  return useAtomValue(salesAtom);
}
