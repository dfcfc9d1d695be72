import type { IdentifyResult } from '@fineweight/core/ai/aiRequest';
import type { ReactNode } from 'react';

import { METAL_LABELS } from '@fineweight/core/common/metal';
import { getFineOzt } from '@fineweight/core/common/weight';
import { getMeltValue } from '@fineweight/core/markets/prices';
import { FactTable } from '../../../ui/Facts';
import { formatExactNumber, formatFineOzt, formatMoney } from '../../../ui/formatNumber';
import { useAppNavigation } from '../../../ui/navigation';
import { Text } from '../../../ui/Text';
import { useCurrency } from '../../auth/session';
import { useMarketPrices } from '../../markets/marketPrices';
import { PhotoCarousel } from '../../photos/PhotoCarousel';
import { ResultFrame } from '../ResultFrame';
import { Identification } from '../ResultParts';

export interface IdentifyResultViewProps {
  result: IdentifyResult;
  photoUrls: string[];
  onDelete: () => Promise<void>;
}

export function IdentifyResultView({ result, photoUrls, onDelete }: IdentifyResultViewProps): ReactNode {
  const navigation = useAppNavigation();
  const currency = useCurrency();
  const { productId, ...item } = result.item;
  const fineOzt = getFineOzt({ ...item, quantity: 1 });
  const meltValue = getMeltValue(item.metal, fineOzt, currency, useMarketPrices());
  const addToHoldings = (): void => navigation.navigate('HoldingForm', { initialFields: { ...item, photoUrls } });

  return (
    <ResultFrame
      tool="identify"
      primaryAction={{ label: 'Add to holdings', onPress: addToHoldings }}
      onDelete={onDelete}
    >
      <Identification result={result} unsureAdvice="Try a sharper photo of both sides." />
      <PhotoCarousel urls={photoUrls} />
      <FactTable
        facts={[
          { label: 'Metal', value: `${METAL_LABELS[item.metal]} · ${formatExactNumber(item.purity)}` },
          {
            label: 'Weight',
            value: `${formatExactNumber(item.unitWeight)} ${item.weightUnit} · ${formatFineOzt(fineOzt)} fine`,
          },
          { label: 'Melt value', value: formatMoney(meltValue, currency) },
          { label: 'Year', value: item.year?.toString() },
        ]}
      />
      <Text color="textMuted">{result.explanation}</Text>
    </ResultFrame>
  );
}
