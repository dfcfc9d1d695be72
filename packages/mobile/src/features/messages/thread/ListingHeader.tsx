import type { MarketPrices } from '@fineweight/core/markets/prices';
import type { ReactNode } from 'react';
import type { ConversationListing } from '../useConversationListing';

import { TextButton } from '../../../ui/Button';
import { formatMoney } from '../../../ui/formatNumber';
import { UNAVAILABLE_LISTING_TEXT } from '../../marketplace/formatListing';
import { useMarketPrices } from '../../markets/marketPrices';
import { ItemThumbnail } from '../../photos/ItemThumbnail';
import { formatPremium } from '../offers/formatOffer';
import { SubjectHeader } from './SubjectHeader';

export interface ListingHeaderProps {
  listing: ConversationListing;
  onOpen?: () => void;
  /** Shows the offer button. */
  onMakeOffer?: () => void;
}

function formatSubtitle({ summary, availability }: ConversationListing, prices: MarketPrices): string {
  if (availability === 'unavailable') return UNAVAILABLE_LISTING_TEXT;
  const price = summary.askPrice === null ? 'For trade' : formatMoney(summary.askPrice, summary.currency);
  const detail = availability === 'reserved' ? 'Deal pending' : formatPremium(summary, prices);
  return detail ? `${price} · ${detail}` : price;
}

export function ListingHeader({ listing, onOpen, onMakeOffer }: ListingHeaderProps): ReactNode {
  const prices = useMarketPrices();
  const { summary, availability } = listing;
  return (
    <SubjectHeader
      art={<ItemThumbnail url={summary.photoUrl} size={40} metal={summary.metal} form={summary.form} />}
      title={summary.title}
      subtitle={formatSubtitle(listing, prices)}
      onPress={availability === 'unavailable' ? undefined : onOpen}
      action={onMakeOffer && <TextButton label="Offer" accessibilityLabel="Make offer" onPress={onMakeOffer} />}
    />
  );
}
