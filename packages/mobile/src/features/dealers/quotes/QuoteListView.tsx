import type { QuoteSide } from '@fineweight/core/dealers/queries';
import type { QuoteRequest } from '@fineweight/core/dealers/quote';
import type { ReactNode } from 'react';
import type { RemoteData } from '../../../services/backend/remoteData';
import type { LivePagedItems } from '../../../services/backend/useLivePages';

import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { PagedList } from '../../../ui/PagedList';
import { OfflineBanner, RemoteContent } from '../../../ui/RemoteContent';
import { useNow } from '../../../ui/useNow';
import { QuoteRow } from './QuoteRow';

export interface QuoteListViewProps {
  side: QuoteSide;
  quotes: RemoteData<LivePagedItems<QuoteRequest>>;
  onOpenQuote: (quote: QuoteRequest) => void;
  onFindDealer: () => void;
}

export function QuoteListView({ side, quotes, onOpenQuote, onFindDealer }: QuoteListViewProps): ReactNode {
  const now = useNow();
  const emptyState =
    side === 'dealerId' ? (
      <EmptyState
        icon={ReceiptText}
        title="No requests yet"
        message="When a member asks you for a price, it appears here."
      />
    ) : (
      <EmptyState icon={ReceiptText} title="No quotes yet" message="Ask a verified dealer for a price to buy or sell.">
        <Button label="Find a dealer" onPress={onFindDealer} />
      </EmptyState>
    );
  const renderRow = (quote: QuoteRequest): ReactNode => (
    <QuoteRow quote={quote} now={now} onPress={() => onOpenQuote(quote)} />
  );

  return (
    <>
      <OfflineBanner remote={quotes} />
      <RemoteContent remote={quotes}>
        {(pages) => (pages.items.length === 0 ? emptyState : <PagedList pages={pages} renderItem={renderRow} />)}
      </RemoteContent>
    </>
  );
}
