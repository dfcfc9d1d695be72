import type { ReactNode } from 'react';

import { useAtomValue } from 'jotai';

import { useAppNavigation } from '../../ui/navigation';
import { useExportCsv } from '../csv/useExportCsv';
import { saleCursorAtom, useSales } from './saleMirror';
import { SalesView } from './SalesView';

export function SalesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const sales = useSales();
  const isDownloaded = useAtomValue(saleCursorAtom) !== null;
  const exportCsv = useExportCsv();
  return (
    <SalesView
      sales={isDownloaded ? { status: 'ready', data: sales } : { status: 'loading' }}
      onOpenSale={({ id }) => navigation.navigate('SaleDetail', { saleId: id })}
      onOpenHoldings={() => navigation.navigate('Holdings')}
      onExport={() => exportCsv('sales')}
    />
  );
}
