import type { PricedLot } from '@fineweight/core/marketplace/premium';
import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { getPremiumPercent, isSuspiciouslyCheap } from '@fineweight/core/marketplace/premium';
import { formatSignedPercent } from '../../ui/formatNumber';
import { Row } from '../../ui/Stack';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useCurrency } from '../auth/session';
import { useMarketPrices } from '../markets/marketPrices';
import { formatListingPrice } from './formatListing';

export interface ListingPriceProps {
  listing: PricedLot;
  /** Pushes the premium to the right edge. */
  isSpread?: boolean;
}

/** The price in the user's currency, or "Trade", beside the premium over spot. */
export function ListingPrice({ listing, isSpread }: ListingPriceProps): ReactNode {
  const currency = useCurrency();
  const prices = useMarketPrices();
  const premiumPercent = getPremiumPercent(listing, prices);
  const premiumText = premiumPercent && formatSignedPercent(premiumPercent, 1);
  return (
    <Row wrap justify={isSpread ? 'space-between' : 'flex-start'} style={isSpread ? undefined : styles.packed}>
      <Text variant="bodyStrong" isTabular numberOfLines={1}>
        {formatListingPrice(listing, currency, prices)}
      </Text>
      {premiumText && (
        <View aria-label={`${premiumText} over spot`}>
          <Tag label={premiumText} tone={isSuspiciouslyCheap(premiumPercent) ? 'warning' : 'neutral'} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ packed: { columnGap: SPACING.sm } });
