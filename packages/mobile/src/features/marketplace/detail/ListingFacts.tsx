import type { Listing } from '@fineweight/core/marketplace/listing';
import type { ReactNode } from 'react';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { METAL_LABELS, PRODUCT_FORM_LABELS } from '@fineweight/core/common/metal';
import { isSuspiciouslyCheap, SUSPICIOUS_DISCOUNT_PERCENT, valueListing } from '@fineweight/core/marketplace/premium';
import { FactStrip, FactTable } from '../../../ui/Facts';
import { formatDate } from '../../../ui/formatDate';
import {
  formatExactNumber,
  formatFineOzt,
  formatMoney,
  formatNumber,
  formatSignedPercent,
} from '../../../ui/formatNumber';
import { Notice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useCurrency } from '../../auth/session';
import { useMarketPrices } from '../../markets/marketPrices';
import { StaleBadge } from '../../markets/StaleBadge';
import { formatListingPrice, LISTING_TYPE_LABELS } from '../formatListing';

export interface ListingFactsProps {
  listing: Listing;
}

/** The title, the price, and how the price compares with melt. */
export function ListingHeadline({ listing }: ListingFactsProps): ReactNode {
  const currency = useCurrency();
  const prices = useMarketPrices();
  const { fineOzt, price, melt, premiumPercent } = valueListing(listing, currency, prices);
  const isCheap = isSuspiciouslyCheap(premiumPercent);
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text role="heading" variant="header">
          {listing.title}
        </Text>
        <Row wrap gap="sm">
          <Text variant="title" isTabular>
            {formatListingPrice(listing, currency, prices)}
          </Text>
          {listing.status === 'active' && listing.type !== 'trade' && (
            <Tag label={LISTING_TYPE_LABELS[listing.type]} tone="accent" />
          )}
          <StaleBadge />
        </Row>
        {price && listing.currency !== currency && (
          <Text variant="secondary" color="textMuted">
            The seller asks {formatMoney(listing.askPrice, listing.currency)}
          </Text>
        )}
      </Column>
      <FactStrip
        facts={[
          { label: 'Melt value', value: formatMoney(melt, currency) },
          {
            label: 'Over spot',
            value: premiumPercent && formatSignedPercent(premiumPercent),
            color: isCheap ? 'warning' : undefined,
          },
          { label: 'Fine weight', value: formatFineOzt(fineOzt) },
        ]}
      />
      {isCheap && (
        <Notice
          tone="warning"
          icon={TriangleAlert}
          title="Priced well below melt"
          message={`This is more than ${SUSPICIOUS_DISCOUNT_PERCENT}% under its metal value, which is the usual sign of a fake. Have it tested before you pay.`}
        />
      )}
    </Column>
  );
}

export function ListingFacts({ listing }: ListingFactsProps): ReactNode {
  const currency = useCurrency();
  const { price, fineOzt } = valueListing(listing, currency, useMarketPrices());
  const { metal, form, quantity, unitWeight, weightUnit, purity, createdAt } = listing;
  return (
    <FactTable
      facts={[
        { label: 'Metal', value: METAL_LABELS[metal] },
        { label: 'Form', value: PRODUCT_FORM_LABELS[form] },
        { label: 'Quantity', value: formatNumber(quantity) },
        { label: 'Unit weight', value: `${formatExactNumber(unitWeight)} ${weightUnit}` },
        { label: 'Purity', value: formatExactNumber(purity) },
        { label: 'Price per piece', value: price && quantity > 1 ? formatMoney(price.div(quantity), currency) : null },
        { label: 'Price per fine ozt', value: price && formatMoney(price.div(fineOzt), currency) },
        { label: 'Listed', value: formatDate(createdAt) },
      ]}
    />
  );
}
