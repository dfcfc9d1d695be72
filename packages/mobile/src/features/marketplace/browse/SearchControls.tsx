import type { Metal } from '@fineweight/core/common/metal';
import type { ListingSort, SearchCriteria, SearchFilters } from '@fineweight/core/marketplace/searchCriteria';
import type { ReactNode } from 'react';

import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hasPriceRange } from '@fineweight/core/marketplace/searchCriteria';
import { getOldestQuoteTime } from '@fineweight/core/markets/prices';
import { IconButton } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ChipRow } from '../../../ui/ChipRow';
import { SearchBox } from '../../../ui/form/TextField';
import { formatTime } from '../../../ui/formatDate';
import { METAL_OPTIONS, toOptions } from '../../../ui/option';
import { OptionMenu } from '../../../ui/OptionMenu';
import { usePrompts } from '../../../ui/prompts';
import { Column, Row } from '../../../ui/Stack';
import { CountBadge } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING } from '../../../ui/theme';
import { useMarketPrices } from '../../markets/marketPrices';
import { StaleBadge } from '../../markets/StaleBadge';
import { FilterSheet } from './FilterSheet';

const METAL_FILTER_OPTIONS = [{ value: null, label: 'All' }, ...METAL_OPTIONS];
const SORT_OPTIONS = toOptions<ListingSort>({
  newest: 'Newest',
  priceAscending: 'Lowest price',
  priceDescending: 'Highest price',
  lowestPremium: 'Lowest premium',
});

export function countFilters(filters: SearchFilters): number {
  return [filters.form, filters.type, hasPriceRange(filters)].filter(Boolean).length;
}

export interface SearchControlsProps {
  criteria: SearchCriteria;
  onChangeCriteria: (changes: Partial<SearchCriteria>) => void;
}

export function SearchControls({ criteria, onChangeCriteria }: SearchControlsProps): ReactNode {
  const { chooseOption } = usePrompts();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const quoteTime = getOldestQuoteTime(useMarketPrices());
  const filterCount = countFilters(criteria);

  // Premiums are comparable only within one metal, so the two choices depend on each other.
  function changeMetal(metal: Metal | null): void {
    onChangeCriteria(metal === null && criteria.sort === 'lowestPremium' ? { metal, sort: 'newest' } : { metal });
  }

  async function changeSort(sort: ListingSort): Promise<void> {
    if (sort !== 'lowestPremium' || criteria.metal) return onChangeCriteria({ sort });
    const metalOption = await chooseOption('Lowest premium on which metal?', METAL_OPTIONS);
    if (metalOption) onChangeCriteria({ sort, metal: metalOption.value });
  }

  function applyFilters(filters: SearchFilters): void {
    setIsFilterSheetOpen(false);
    onChangeCriteria(filters);
  }

  return (
    <>
      <Row inset gap="sm" style={styles.searchRow}>
        <Column fill>
          <SearchBox
            label="Search listings"
            placeholder="Search coins, bars, rounds"
            value={criteria.text}
            onChangeText={(text) => onChangeCriteria({ text })}
          />
        </Column>
        <View>
          <Card isFlush style={styles.filterButton}>
            <IconButton
              label={filterCount > 0 ? `Filters, ${filterCount} applied` : 'Filters'}
              icon={SlidersHorizontal}
              color={filterCount > 0 ? 'accentText' : 'text'}
              onPress={() => setIsFilterSheetOpen(true)}
            />
          </Card>
          <View aria-hidden style={styles.filterBadge}>
            <CountBadge count={filterCount} />
          </View>
        </View>
      </Row>
      <ChipRow label="Metal" options={METAL_FILTER_OPTIONS} value={criteria.metal} onChange={changeMetal} />
      <Row inset gap="md" style={styles.sortRow}>
        <Row fill wrap gap="xs">
          <Text variant="secondary" color="textMuted">
            {quoteTime === null ? 'Waiting for spot prices' : `Premiums at ${formatTime(quoteTime)} spot`}
          </Text>
          <StaleBadge />
        </Row>
        <OptionMenu label="Sort by" options={SORT_OPTIONS} value={criteria.sort} onChange={changeSort} />
      </Row>
      <FilterSheet
        isOpen={isFilterSheetOpen}
        filters={criteria}
        onApply={applyFilters}
        onClose={() => setIsFilterSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  filterBadge: { pointerEvents: 'none', position: 'absolute', right: -5, top: -5 },
  filterButton: { borderRadius: RADIUS.input },
  searchRow: { paddingVertical: SPACING.xs },
  sortRow: { marginTop: -SPACING.xs },
});
