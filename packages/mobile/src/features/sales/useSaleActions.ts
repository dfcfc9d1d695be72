import type { SaleResponse } from '@fineweight/core/sales/contracts';
import type { Sale, SaleTerms } from '@fineweight/core/sales/sale';

import { useSetAtom } from 'jotai';

import { getErrorCode } from '@fineweight/core/common/appError';
import { recordSaleContract, undoSaleContract } from '@fineweight/core/sales/contracts';
import { useCallable } from '../../services/backend/useCallable';
import { showToast } from '../../ui/toast';
import { useRequirePremium } from '../membership/useRequirePremium';
import { useHoldingStore } from '../portfolio/holdingStoreContext';
import { storeSalesAtom } from './saleMirror';

export interface SaleActions {
  recordSale(saleId: string, holdingId: string, terms: SaleTerms): Promise<Sale>;
  /** Resolves to false when the holding would exceed the free limit and the user does not upgrade. */
  undoSale(saleId: string): Promise<boolean>;
}

/** Both actions need a connection, and show their result at once instead of waiting for the listeners. */
export function useSaleActions(): SaleActions {
  const holdingStore = useHoldingStore();
  const storeSales = useSetAtom(storeSalesAtom);
  const requirePremium = useRequirePremium();
  const callRecordSale = useCallable(recordSaleContract);
  const callUndoSale = useCallable(undoSaleContract);

  async function storeResponse({ sale, records }: SaleResponse): Promise<Sale> {
    await Promise.all([storeSales([sale]), holdingStore.applyRecords(records)]);
    return sale;
  }

  return {
    recordSale: (saleId, holdingId, terms) => callRecordSale({ saleId, holdingId, ...terms }).then(storeResponse),

    async undoSale(saleId) {
      try {
        await storeResponse(await callUndoSale({ saleId }));
      } catch (error) {
        if (getErrorCode(error) !== 'holdingLimitReached') throw error;
        if (!(await requirePremium('holdings'))) return false;
        await storeResponse(await callUndoSale({ saleId }));
      }
      showToast('Sale undone. The pieces are back in your stack.');
      return true;
    },
  };
}
