import type { Currency } from '@fineweight/core/common/currency';
import type { ListingFormValues } from '@fineweight/core/marketplace/listingForm';
import type { ListingValuation } from '@fineweight/core/marketplace/premium';
import type { ReactNode } from 'react';

import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useWatch } from 'react-hook-form';

import { isSuspiciouslyCheap, SUSPICIOUS_DISCOUNT_PERCENT, valueListing } from '@fineweight/core/marketplace/premium';
import { createPriceInputSchema } from '@fineweight/core/marketplace/priceInput';
import { DECIMAL_SEPARATOR, formatFineOzt, formatMoney, formatSignedPercent } from '../../../ui/formatNumber';
import { Notice } from '../../../ui/Notice';
import { Text } from '../../../ui/Text';
import { useMarketPrices } from '../../markets/marketPrices';
import { useTypedMetalContent } from '../../portfolio/form/MetalContentFields';

const askPriceInputSchema = createPriceInputSchema(DECIMAL_SEPARATOR);

/** Values the enclosing form in the listing's currency. Returns null while its metal content is invalid. */
function useTypedValuation(): (ListingValuation & { currency: Currency }) | null {
  const prices = useMarketPrices();
  const content = useTypedMetalContent();
  const [type, priceInput, currency] = useWatch<ListingFormValues, ['type', 'askPrice', 'currency']>({
    name: ['type', 'askPrice', 'currency'],
  });
  if (!content) return null;
  const askPrice = type === 'trade' ? null : (askPriceInputSchema.safeParse(priceInput).data ?? null);
  return { ...valueListing({ ...content, askPrice, currency }, currency, prices), currency };
}

/** The premium over spot and the melt value of the enclosing listing form, as it is typed. */
export function PremiumPreview(): ReactNode {
  const valuation = useTypedValuation();
  if (!valuation) {
    return (
      <Text variant="secondary" color="textMuted">
        Add weight and purity to see your premium.
      </Text>
    );
  }
  const { fineOzt, melt, premiumPercent, currency } = valuation;
  return (
    <>
      <Text variant="bodyMedium" color={isSuspiciouslyCheap(premiumPercent) ? 'warning' : 'text'} isTabular>
        {premiumPercent ? `${formatSignedPercent(premiumPercent)} over spot` : `${formatFineOzt(fineOzt)} fine`}
      </Text>
      <Text variant="secondary" color="textMuted">
        {melt ? `${formatMoney(melt, currency)} melt` : 'Melt unavailable'}
      </Text>
    </>
  );
}

export function LowPriceWarning(): ReactNode {
  const valuation = useTypedValuation();
  if (!isSuspiciouslyCheap(valuation?.premiumPercent ?? null)) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      message={`That's more than ${SUSPICIOUS_DISCOUNT_PERCENT}% below melt, so buyers will see a warning. Check the price, weight and quantity.`}
    />
  );
}
