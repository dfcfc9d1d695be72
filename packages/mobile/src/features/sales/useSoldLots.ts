import type { SoldLot } from '@fineweight/core/markets/valueHistory';

import { useSales } from './saleMirror';

/** The metal that was held and then sold. The array keeps its identity until a sale changes. */
export function useSoldLots(): readonly SoldLot[] {
  return useSales();
}
