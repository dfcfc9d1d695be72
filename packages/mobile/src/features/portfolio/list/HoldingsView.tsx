import type { HoldingFilter, HoldingSort } from '@fineweight/core/portfolio/holdingList';
import type { LocalHolding, QueueEntry } from '@fineweight/core/portfolio/sync/mutationQueue';
import type { ReactNode } from 'react';

import FileUp from 'lucide-react-native/icons/file-up';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { filterHoldings, sortHoldings } from '@fineweight/core/portfolio/holdingList';
import { getMetalTotals } from '@fineweight/core/portfolio/totals';
import { Button, IconButton } from '../../../ui/Button';
import { ChipRow } from '../../../ui/ChipRow';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchBox } from '../../../ui/form/TextField';
import { formatCount } from '../../../ui/formatNumber';
import { MetalCluster } from '../../../ui/MetalCluster';
import { METAL_OPTIONS, PRODUCT_FORM_OPTIONS, toOptions } from '../../../ui/option';
import { OptionMenu } from '../../../ui/OptionMenu';
import { List } from '../../../ui/PagedList';
import { Screen } from '../../../ui/Screen';
import { ListSkeleton } from '../../../ui/Skeleton';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useMarketPrices } from '../../markets/marketPrices';
import { StaleBadge } from '../../markets/StaleBadge';
import { useBalanceFormat } from '../balances';
import { HoldingRow } from '../HoldingRow';
import { SyncBanner } from '../SyncBanner';
import { usePortfolioValuation } from '../usePortfolioValuation';

const NO_FILTER: HoldingFilter = { metal: null, form: null, searchText: '' };
const METAL_FILTER_OPTIONS = [{ value: null, label: 'All metals' }, ...METAL_OPTIONS];
const FORM_FILTER_OPTIONS = [{ value: null, label: 'All forms' }, ...PRODUCT_FORM_OPTIONS];
const SORT_OPTIONS = toOptions<HoldingSort>({
  newest: 'Newest',
  value: 'Value',
  gain: 'Gain',
  fineWeight: 'Weight',
  name: 'Name',
});

export interface HoldingsViewProps {
  /** Null while they are being read. */
  holdings: LocalHolding[] | null;
  queue: QueueEntry[];
  holdingLimit: number;
  onImport: () => void;
  onAddHolding: () => void;
  onOpenHolding: (holdingId: string) => void;
}

export function HoldingsView({
  holdings,
  queue,
  holdingLimit,
  onImport,
  onAddHolding,
  onOpenHolding,
}: HoldingsViewProps): ReactNode {
  const prices = useMarketPrices();
  const { formatBalance } = useBalanceFormat();
  const [filter, setFilter] = useState(NO_FILTER);
  const [sort, setSort] = useState<HoldingSort>('newest');
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  const deferredFilter = useDeferredValue(filter);
  const sortedHoldings = useMemo(() => sortHoldings(holdings ?? [], sort, prices), [holdings, prices, sort]);
  const matches = useMemo(() => filterHoldings(sortedHoldings, deferredFilter), [deferredFilter, sortedHoldings]);
  const { melt } = usePortfolioValuation(useMemo(() => getMetalTotals(matches), [matches]));

  const isLimitShown = Number.isFinite(holdingLimit) && matches.length === holdings?.length;
  const countText = isLimitShown ? `${matches.length} of ${holdingLimit}` : formatCount(matches.length, 'holding');

  function toggleSearch(): void {
    setIsSearchOpen(!isSearchOpen);
    setFilter({ ...filter, searchText: '' });
  }

  const actions = (
    <>
      <IconButton
        label={isSearchOpen ? 'Close search' : 'Search'}
        icon={isSearchOpen ? SearchX : Search}
        onPress={toggleSearch}
      />
      <IconButton label="Import a spreadsheet" icon={FileUp} onPress={onImport} />
      <IconButton label="Add holding" icon={Plus} onPress={onAddHolding} />
    </>
  );
  const empty =
    holdings?.length === 0 ? (
      <EmptyState art={<MetalCluster />} title="No holdings yet" message="Add a coin or a bar to start your stack.">
        <Button label="Add your first holding" onPress={onAddHolding} />
      </EmptyState>
    ) : (
      <EmptyState icon={SearchX} title="No matching holdings" message="Try another word, metal or form.">
        <Button label="Clear filters" variant="secondary" onPress={() => setFilter(NO_FILTER)} />
      </EmptyState>
    );

  return (
    <Screen title="Holdings" layout="fixed" actions={actions} banner={<SyncBanner queue={queue} />}>
      {isSearchOpen && (
        <Column inset>
          <SearchBox
            label="Search holdings"
            autoFocus
            value={filter.searchText}
            onChangeText={(searchText) => setFilter({ ...filter, searchText })}
          />
        </Column>
      )}
      <ChipRow
        label="Metal"
        options={METAL_FILTER_OPTIONS}
        value={filter.metal}
        onChange={(metal) => setFilter({ ...filter, metal })}
      />
      <Row inset wrap style={styles.toolbar}>
        <Row wrap gap="xs" style={styles.summary}>
          {holdings && (
            <Text variant="secondary" color="textMuted">
              {countText} · {formatBalance(melt)}
            </Text>
          )}
          <StaleBadge />
        </Row>
        <OptionMenu
          label="Form"
          options={FORM_FILTER_OPTIONS}
          value={filter.form}
          onChange={(form) => setFilter({ ...filter, form })}
        />
        <OptionMenu label="Sort by" options={SORT_OPTIONS} value={sort} onChange={setSort} />
      </Row>
      {holdings ? (
        <List
          items={matches}
          empty={empty}
          renderItem={(holding) => <HoldingRow holding={holding} onPress={onOpenHolding} />}
        />
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1, flexShrink: 1 }, toolbar: { columnGap: SPACING.md } });
