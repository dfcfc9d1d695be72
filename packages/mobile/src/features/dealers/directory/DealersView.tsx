import type { Dealer, Specialty } from '@fineweight/core/dealers/dealer';
import type { DealerFilter } from '@fineweight/core/dealers/dealerDirectory';
import type { ReactNode } from 'react';
import type { PagedItems, RemoteData } from '../../../services/backend/remoteData';
import type { Option } from '../../../ui/option';

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import SearchX from 'lucide-react-native/icons/search-x';

import { SPECIALTY_LABELS } from '@fineweight/core/dealers/dealer';
import { Button } from '../../../ui/Button';
import { ChipRow } from '../../../ui/ChipRow';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchBox } from '../../../ui/form/TextField';
import { toOptions } from '../../../ui/option';
import { PagedList } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { DealerRow } from '../DealerRow';
import { QuotesButton } from '../quotes/QuotesButton';

export const NO_DEALER_FILTER: DealerFilter = { searchText: '', specialty: null };

const SPECIALTY_OPTIONS: Option<Specialty | null>[] = [{ value: null, label: 'All' }, ...toOptions(SPECIALTY_LABELS)];

export interface DealersViewProps {
  dealers: RemoteData<PagedItems<Dealer>>;
  filter: DealerFilter;
  /** The user has applied before, with any outcome. */
  hasApplication: boolean;
  onChangeFilter: (filter: DealerFilter) => void;
  onOpenDealer: (dealerId: string) => void;
  onOpenApplication: () => void;
}

export function DealersView({
  dealers,
  filter,
  hasApplication,
  onChangeFilter,
  ...props
}: DealersViewProps): ReactNode {
  const isFiltered = filter.searchText !== '' || filter.specialty !== null;
  const emptyState = isFiltered ? (
    <EmptyState icon={SearchX} title="No dealers match" message="Try another name, city or specialty.">
      <Button label="Show all dealers" variant="secondary" onPress={() => onChangeFilter(NO_DEALER_FILTER)} />
    </EmptyState>
  ) : (
    <EmptyState icon={BadgeCheck} title="No dealers yet" message="Dealers appear here once we've verified them." />
  );
  const applicationLabel = hasApplication ? 'Your dealer application' : 'Apply as dealer';

  return (
    <Screen
      title="Dealers"
      layout="fixed"
      actions={<QuotesButton />}
      banner={<OfflineBanner remote={dealers} />}
      footer={<Button fill label={applicationLabel} variant="secondary" onPress={props.onOpenApplication} />}
    >
      <Column gap="xs">
        <Column inset>
          <SearchBox
            label="Search dealers"
            placeholder="Search name, city or specialty"
            value={filter.searchText}
            onChangeText={(searchText) => onChangeFilter({ ...filter, searchText })}
          />
        </Column>
        <ChipRow
          label="Specialty"
          options={SPECIALTY_OPTIONS}
          value={filter.specialty}
          onChange={(specialty) => onChangeFilter({ ...filter, specialty })}
        />
      </Column>
      <RemoteContent remote={dealers}>
        {(pages) => (
          <PagedList
            pages={pages}
            empty={emptyState}
            renderItem={(dealer) => <DealerRow dealer={dealer} onPress={() => props.onOpenDealer(dealer.id)} />}
          />
        )}
      </RemoteContent>
    </Screen>
  );
}
