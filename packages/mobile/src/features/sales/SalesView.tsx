import type { SalesYear } from '@fineweight/core/sales/realizedGain';
import type { Sale } from '@fineweight/core/sales/sale';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../services/backend/remoteData';

import HandCoins from 'lucide-react-native/icons/hand-coins';
import Share from 'lucide-react-native/icons/share';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { groupSalesByYear } from '@fineweight/core/sales/realizedGain';
import { getReadyData } from '../../services/backend/remoteData';
import { Button, IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FactStrip } from '../../ui/Facts';
import { formatCount } from '../../ui/formatNumber';
import { List } from '../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { getChangeColor } from '../../ui/tone';
import { useBalanceFormat } from '../portfolio/balances';
import { GainHeadline } from './GainHeadline';
import { SaleRow } from './SaleRow';
import { useRealizedGain } from './useRealizedGain';

export interface SalesViewProps {
  sales: RemoteData<Sale[]>;
  onOpenSale: (sale: Sale) => void;
  onOpenHoldings: () => void;
  onExport: () => Promise<void>;
}

type ListItem = Sale | (SalesYear & { id: string });

function YearHeader({ year, sales }: SalesYear): ReactNode {
  const { formatGain } = useBalanceFormat();
  const { gain } = useRealizedGain(sales);
  return (
    <Row inset gap="sm" align="baseline" style={styles.yearHeader}>
      <Text role="heading" variant="bodyStrong">
        {year}
      </Text>
      <Text variant="secondary" color="textMuted" style={styles.saleCount}>
        {formatCount(sales.length, 'sale')}
      </Text>
      <Text variant="bodyStrong" color={getChangeColor(gain)} isTabular>
        {formatGain(gain)}
      </Text>
    </Row>
  );
}

function SalesList({ sales, onOpenSale }: { sales: Sale[]; onOpenSale: (sale: Sale) => void }): ReactNode {
  const { formatBalance } = useBalanceFormat();
  const realizedGain = useRealizedGain(sales);
  const items = useMemo(
    () => groupSalesByYear(sales).flatMap((year): ListItem[] => [{ ...year, id: year.year }, ...year.sales]),
    [sales],
  );
  const summary = (
    <Column inset gap="lg" style={styles.summary}>
      <GainHeadline realizedGain={realizedGain} />
      <FactStrip
        facts={[
          { label: 'Proceeds', value: formatBalance(realizedGain.proceeds) },
          { label: 'Cost', value: formatBalance(realizedGain.cost) },
          { label: 'Fees', value: formatBalance(realizedGain.fees) },
        ]}
      />
    </Column>
  );
  return (
    <List
      items={items}
      ListHeaderComponent={summary}
      getItemType={(item) => ('sales' in item ? 'year' : 'sale')}
      renderItem={(item) => ('sales' in item ? <YearHeader {...item} /> : <SaleRow sale={item} onPress={onOpenSale} />)}
    />
  );
}

export function SalesView({ sales, onOpenSale, onOpenHoldings, onExport }: SalesViewProps): ReactNode {
  const hasSales = Boolean(getReadyData(sales)?.length);
  return (
    <Screen
      title="Sales"
      layout="fixed"
      banner={<OfflineBanner remote={sales} />}
      actions={hasSales && <IconButton label="Export sales" icon={Share} onPress={onExport} />}
    >
      <RemoteContent remote={sales}>
        {(readySales) =>
          hasSales ? (
            <SalesList sales={readySales} onOpenSale={onOpenSale} />
          ) : (
            <EmptyState
              icon={HandCoins}
              title="No sales yet"
              message="When you sell, open the holding and choose Record a sale to see what you made."
            >
              <Button label="Open your holdings" variant="secondary" onPress={onOpenHoldings} />
            </EmptyState>
          )
        }
      </RemoteContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  saleCount: { flex: 1 },
  summary: { paddingTop: SPACING.sm },
  yearHeader: { paddingBottom: SPACING.xs, paddingTop: SPACING.xl },
});
