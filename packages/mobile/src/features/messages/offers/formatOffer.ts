import type { PricedLot } from '@fineweight/core/marketplace/premium';
import type { MarketPrices } from '@fineweight/core/markets/prices';
import type { OfferTerms } from '@fineweight/core/messages/offer';

import { getPremiumPercent } from '@fineweight/core/marketplace/premium';
import { formatMoney, formatNumber, formatSignedPercent } from '../../../ui/formatNumber';

export const NO_PAYMENTS_TEXT = 'Fineweight moves no money. Arrange payment and delivery between you.';

export function formatOfferTerms(terms: OfferTerms): string {
  return terms.type === 'price' ? formatMoney(terms.amount, terms.currency) : terms.description;
}

/** "+1.48% over spot" or "0.50% under spot". Returns null without a price or a spot price. */
export function formatPremium(lot: PricedLot, prices: MarketPrices): string | null {
  const percent = getPremiumPercent(lot, prices);
  if (!percent) return null;
  return percent.isNegative()
    ? `${formatNumber(percent.abs(), 2)}% under spot`
    : `${formatSignedPercent(percent)} over spot`;
}
