import type { Currency } from '@fineweight/core/common/currency';
import type { Metal } from '@fineweight/core/common/metal';
import type { EpochMs } from '@fineweight/core/common/time';
import type { MarketPrices } from '@fineweight/core/markets/prices';
import type { PricePoint } from '@fineweight/core/markets/priceSeries';
import type { ReactNode } from 'react';

import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { Decimal } from '@fineweight/core/common/decimal';
import { METALS } from '@fineweight/core/common/metal';
import { getSpotPerOzt } from '@fineweight/core/markets/prices';
import { clipToRange, getDailyChangePercent, getPriceHistory } from '@fineweight/core/markets/priceSeries';
import { DAY_PATTERN } from '../../../chart/utils/timeFormat';
import { formatTime } from '../../../ui/formatDate';
import { formatMoney } from '../../../ui/formatNumber';
import { Column, Row } from '../../../ui/Stack';
import { useNow } from '../../../ui/useNow';
import { useCurrency } from '../../auth/session';
import { useMarketPrices } from '../marketPrices';
import { MetalCard } from './MetalCard';

/** Screen widths, in points at the default text size, below which the cards need another arrangement. */
const MIN_INLINE_WIDTH = 360;
const MIN_TWO_COLUMN_WIDTH = 280;
const MAX_INLINE_PRICE_LENGTH = 10;

export interface MetalCardsProps {
  /** The 1D series, or undefined while it is not on the device. */
  dayPoints: PricePoint[] | undefined;
  selectedMetal: Metal;
  onSelect: (metal: Metal) => void;
}

/** The stored change is in US dollars. In another currency it also includes the move of the exchange rate. */
function getChangePercent(
  metal: Metal,
  currency: Currency,
  prices: MarketPrices,
  dayPoints: PricePoint[],
): Decimal | null {
  if (currency !== 'USD') return getDailyChangePercent(dayPoints, metal, currency);
  const storedChange = prices.spotPrices[metal]?.change24hPct;
  return storedChange ? new Decimal(storedChange) : null;
}

function formatUpdateTime(asOf: EpochMs, now: EpochMs): string {
  return isSameDay(asOf, now) ? formatTime(asOf) : format(asOf, DAY_PATTERN);
}

export function MetalCards({ dayPoints, selectedMetal, onSelect }: MetalCardsProps): ReactNode {
  const currency = useCurrency();
  const prices = useMarketPrices();
  const now = useNow();
  const { width, fontScale } = useWindowDimensions();
  const cards = useMemo(
    () =>
      METALS.map((metal) => ({
        metal,
        asOf: prices.spotPrices[metal]?.asOf,
        priceText: formatMoney(getSpotPerOzt(metal, currency, prices), currency),
        changePercent: getChangePercent(metal, currency, prices, dayPoints ?? []),
        dayHistory: getPriceHistory(clipToRange(dayPoints ?? [], '1D'), metal, currency),
      })),
    [currency, dayPoints, prices],
  );

  const hasTwoColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  const hasLongPrice = cards.some(({ priceText }) => priceText.length > MAX_INLINE_PRICE_LENGTH);
  const rows = hasTwoColumns ? [cards.slice(0, 2), cards.slice(2)] : cards.map((card) => [card]);
  return (
    <Column inset gap="sm" role="radiogroup" aria-label="Metal">
      {rows.map((rowCards, rowIndex) => (
        <Row key={rowIndex} gap="sm" align="stretch">
          {rowCards.map(({ asOf, ...card }) => (
            <MetalCard
              key={card.metal}
              {...card}
              updateTimeText={asOf === undefined ? null : formatUpdateTime(asOf, now)}
              isStacked={hasTwoColumns && (hasLongPrice || width / fontScale < MIN_INLINE_WIDTH)}
              isSelected={card.metal === selectedMetal}
              onPress={() => onSelect(card.metal)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
