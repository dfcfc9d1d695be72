import type { HoldingFormValues } from '@fineweight/core/portfolio/holdingForm';
import type { ReactNode } from 'react';

import { useWatch } from 'react-hook-form';

import { createCostInputSchema, getTotalCost } from '@fineweight/core/portfolio/holdingForm';
import { valueHolding } from '@fineweight/core/portfolio/valuation';
import { DECIMAL_SEPARATOR, formatFineOzt, formatMoney, formatSignedMoney } from '../../../ui/formatNumber';
import { Text } from '../../../ui/Text';
import { getChangeColor } from '../../../ui/tone';
import { useCurrency } from '../../auth/session';
import { useMarketPrices } from '../../markets/marketPrices';
import { useTypedMetalContent } from './MetalContentFields';

const costInputSchema = createCostInputSchema(DECIMAL_SEPARATOR);

/** The fine weight, melt value and gain of the enclosing holding form, as it is typed. */
export function HoldingPreview(): ReactNode {
  const currency = useCurrency();
  const prices = useMarketPrices();
  const content = useTypedMetalContent();
  const [costInput, costBasis, costCurrency] = useWatch<HoldingFormValues, ['cost', 'costBasis', 'costCurrency']>({
    name: ['cost', 'costBasis', 'costCurrency'],
  });
  if (!content)
    return (
      <Text variant="secondary" color="textMuted">
        Add weight and purity to see the melt value.
      </Text>
    );

  const cost = costInputSchema.safeParse(costInput).data;
  const totalCost = getTotalCost(cost ?? '0', costBasis, content.quantity);
  const { fineOzt, melt, gain } = valueHolding({ ...content, totalCost, costCurrency }, currency, prices);
  return (
    <>
      <Text variant="bodyMedium" isTabular>
        {melt ? `${formatMoney(melt, currency)} melt` : 'Melt unavailable'}
      </Text>
      <Text variant="secondary" color="textMuted">
        {formatFineOzt(fineOzt)} fine
        {cost && gain ? (
          <Text variant="secondary" color={getChangeColor(gain)}>{`  ${formatSignedMoney(gain, currency)}`}</Text>
        ) : null}
      </Text>
    </>
  );
}
