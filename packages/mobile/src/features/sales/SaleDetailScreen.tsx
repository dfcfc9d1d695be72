import type { ReactNode } from 'react';
import type { RouteProps } from '../../ui/navigation';

import { useState } from 'react';

import { useAppNavigation } from '../../ui/navigation';
import { usePrompts } from '../../ui/prompts';
import { SaleDetailView } from './SaleDetailView';
import { useSales } from './saleMirror';
import { useSaleActions } from './useSaleActions';

export function SaleDetailScreen({ route }: RouteProps<'SaleDetail'>): ReactNode {
  const { saleId } = route.params;
  const navigation = useAppNavigation();
  const { confirmAction } = usePrompts();
  const { undoSale } = useSaleActions();
  const sales = useSales();
  // An undone sale leaves the list, and this screen still shows it while it closes.
  const [sale] = useState(() => sales.find(({ id }) => id === saleId));

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Undo this sale?',
      message: 'The pieces and their cost go back into your stack, and the sale is removed.',
      confirmLabel: 'Undo sale',
      isDestructive: true,
    });
    if (isConfirmed && (await undoSale(saleId))) navigation.goBack();
  }

  return <SaleDetailView sale={sale} onUndo={confirmUndo} />;
}
