import type { PriceResult } from '@fineweight/core/ai/aiRequest';
import type { ReactNode } from 'react';

import { isQuoteStale } from '@fineweight/core/markets/prices';
import { Card } from '../../../ui/Card';
import { FactStrip } from '../../../ui/Facts';
import { formatDate, formatTime } from '../../../ui/formatDate';
import { formatCount, formatFineOzt, formatMoney, formatSignedPercent } from '../../../ui/formatNumber';
import { ListRow } from '../../../ui/ListRow';
import { useAppNavigation } from '../../../ui/navigation';
import { Column, Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useNow } from '../../../ui/useNow';
import { ItemThumbnail } from '../../photos/ItemThumbnail';
import { ResultFrame } from '../ResultFrame';
import { Identification } from '../ResultParts';

export function formatPriceRange({ lowPrice, highPrice, currency }: PriceResult): string {
  return `${formatMoney(lowPrice, currency)} – ${formatMoney(highPrice, currency)}`;
}

function Comparables({ result: { comparables, item, currency } }: { result: PriceResult }): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Column gap="sm">
      <Text role="heading" variant="bodyStrong">
        Comparable listings
      </Text>
      {comparables.length === 0 ? (
        <Text color="textMuted">No one had listed this item for sale.</Text>
      ) : (
        <Card isFlush>
          {comparables.map(({ id, title, photoUrl, unitPrice, premiumPercent }, index) => (
            <ListRow
              key={id}
              title={title}
              subtitle={`${formatMoney(unitPrice, currency)} each · ${formatSignedPercent(premiumPercent, 1)} to melt`}
              leading={<ItemThumbnail url={photoUrl} metal={item.metal} form={item.form} />}
              hasDivider={index < comparables.length - 1}
              onPress={() => navigation.navigate('ListingDetail', { listingId: id })}
            />
          ))}
        </Card>
      )}
    </Column>
  );
}

export interface PriceResultViewProps {
  result: PriceResult;
  onDelete: () => Promise<void>;
}

export function PriceResultView({ result, onDelete }: PriceResultViewProps): ReactNode {
  const navigation = useAppNavigation();
  const { quantity, currency, spotAsOf, lowPremiumPercent, highPremiumPercent } = result;
  const isStale = isQuoteStale(spotAsOf, useNow());
  const primaryAction = { label: 'Find a dealer', onPress: () => navigation.navigate('Dealers') };

  return (
    <ResultFrame tool="price" primaryAction={primaryAction} onDelete={onDelete}>
      <Column gap="xs">
        <Text variant="secondary" color="textMuted">
          {`Likely range for ${formatCount(quantity, 'piece')}`}
        </Text>
        <Text variant="title" isTabular>
          {formatPriceRange(result)}
        </Text>
        <Text variant="secondaryMedium" color="accentText">
          {`Premium ${formatSignedPercent(String(lowPremiumPercent), 1)} to ${formatSignedPercent(String(highPremiumPercent), 1)}`}
        </Text>
      </Column>
      <Column gap="sm">
        <FactStrip
          facts={[
            { label: 'Melt value', value: formatMoney(result.meltValue, currency) },
            { label: 'Spot per ozt', value: formatMoney(result.spotPerOzt, currency) },
            { label: 'Fine weight', value: formatFineOzt(result.fineOzt) },
          ]}
        />
        <Row wrap gap="sm">
          <Text variant="secondary" color="textMuted">
            {`Spot as of ${formatDate(spotAsOf)}, ${formatTime(spotAsOf)}`}
          </Text>
          {isStale && <Tag label="Stale" tone="warning" />}
        </Row>
      </Column>
      <Identification result={result} unsureAdvice="Add the size, mint and year." />
      <Text color="textMuted">{result.explanation}</Text>
      <Comparables result={result} />
    </ResultFrame>
  );
}
