import type { QuoteSide } from '@fineweight/core/dealers/queries';
import type { ReactNode } from 'react';

import { useState } from 'react';

import { getDealerPath } from '@fineweight/core/dealers/dealer';
import { createQuoteRequestsQuery } from '@fineweight/core/dealers/queries';
import { getReadyData } from '../../../services/backend/remoteData';
import { useFetchedDocument } from '../../../services/backend/useFetchedData';
import { useLivePages } from '../../../services/backend/useLivePages';
import { useAppNavigation } from '../../../ui/navigation';
import { toOptions } from '../../../ui/option';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Column } from '../../../ui/Stack';
import { useSession } from '../../auth/session';
import { QuoteListView } from './QuoteListView';

const SIDE_OPTIONS = toOptions<QuoteSide>({ dealerId: 'Requests to you', requesterId: 'Your requests' });

function QuoteList({ side }: { side: QuoteSide }): ReactNode {
  const navigation = useAppNavigation();
  const quotes = useLivePages(createQuoteRequestsQuery(useSession().uid, side), ({ updatedAt }) => updatedAt);
  return (
    <QuoteListView
      side={side}
      quotes={quotes}
      onOpenQuote={({ conversationId }) => navigation.navigate('Conversation', { conversationId })}
      onFindDealer={() => navigation.navigate('Dealers')}
    />
  );
}

/** An admin keeps that role when verified, so only the directory entry shows whether they are a dealer. */
function useIsDealer(): boolean {
  const { uid, user } = useSession();
  const adminDealer = getReadyData(useFetchedDocument(user.role === 'admin' ? getDealerPath(uid) : null));
  return user.role === 'dealer' || Boolean(adminDealer);
}

export function QuotesScreen(): ReactNode {
  const isDealer = useIsDealer();
  const [dealerSide, setDealerSide] = useState<QuoteSide>('dealerId');
  const side = isDealer ? dealerSide : 'requesterId';
  return (
    <Screen title="Quotes" layout="fixed">
      {isDealer && (
        <Column inset>
          <SegmentedControl label="Quote requests" options={SIDE_OPTIONS} value={side} onChange={setDealerSide} />
        </Column>
      )}
      <QuoteList key={side} side={side} />
    </Screen>
  );
}
