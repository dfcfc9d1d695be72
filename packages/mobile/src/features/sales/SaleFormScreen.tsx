import type { LocalHolding } from '@fineweight/core/portfolio/sync/mutationQueue';
import type { SaleTerms } from '@fineweight/core/sales/sale';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../ui/navigation';

import { useState } from 'react';

import { AppError } from '@fineweight/core/common/appError';
import { createId } from '@fineweight/core/common/id';
import { useIsOnline } from '../../services/connectivity/isOnline';
import { useAppNavigation } from '../../ui/navigation';
import { showErrorToast, showToast } from '../../ui/toast';
import { useHolding } from '../portfolio/holdingStoreContext';
import { MissingHoldingView } from '../portfolio/MissingHoldingView';
import { SaleFormView } from './SaleFormView';
import { useSaleActions } from './useSaleActions';

function hasTerms(sale: SaleTerms, terms: SaleTerms): boolean {
  return (Object.keys(terms) as (keyof SaleTerms)[]).every((name) => sale[name] === terms[name]);
}

export function SaleFormScreen({ route }: RouteProps<'SaleForm'>): ReactNode {
  const { holdingId, ...initialTerms } = route.params;
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { recordSale, undoSale } = useSaleActions();
  const [saleId] = useState(createId);
  const currentHolding = useHolding(holdingId);
  // The form keeps the holding as it was opened. A sale whose response was lost can then be submitted again.
  const [holding, setHolding] = useState<LocalHolding>();
  if (currentHolding && !holding) setHolding(currentHolding);
  if (!holding) return <MissingHoldingView isLoading={currentHolding === undefined} />;

  async function saveSale(terms: SaleTerms, heldQuantity: number): Promise<void> {
    if (isOnline && currentHolding?.syncState) {
      throw new AppError('holdingNotSynced', `Holding ${holdingId} has queued mutations.`);
    }
    const sale = await recordSale(saleId, holdingId, terms);
    // After a lost response, the server answers an edited retry with the sale that it recorded first.
    const message = hasTerms(sale, terms) ? 'Sale recorded' : 'Already recorded, with your earlier figures';
    showToast(message, { action: { label: 'Undo', onPress: () => undoSale(saleId).catch(showErrorToast) } });

    // The detail screen of a holding that was sold whole has nothing left to show.
    const isAboveDetail = navigation.getState().routes.at(-2)?.name === 'HoldingDetail';
    navigation.pop(isAboveDetail && sale.quantity >= heldQuantity ? 2 : 1);
  }

  return (
    <SaleFormView holding={holding} initialTerms={initialTerms} onSave={(terms) => saveSale(terms, holding.quantity)} />
  );
}
