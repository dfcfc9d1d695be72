import type { ListingSummary } from '@fineweight/core/marketplace/listing';
import type { OfferTerms, OfferType } from '@fineweight/core/messages/offer';
import type { OfferFormValues } from '@fineweight/core/messages/offerForm';
import type { ReactNode } from 'react';

import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { valueListing } from '@fineweight/core/marketplace/premium';
import { createPriceInputSchema } from '@fineweight/core/marketplace/priceInput';
import { getAllowedOfferTypes } from '@fineweight/core/messages/offer';
import { createOfferFormSchema } from '@fineweight/core/messages/offerForm';
import { FactStrip } from '../../../ui/Facts';
import { FormSegmentedField, FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { DECIMAL_SEPARATOR, formatFineOzt, formatMoney } from '../../../ui/formatNumber';
import { Notice } from '../../../ui/Notice';
import { toOptions } from '../../../ui/option';
import { useMarketPrices } from '../../markets/marketPrices';
import { ListingHeader } from '../thread/ListingHeader';
import { formatOfferTerms, formatPremium, NO_PAYMENTS_TEXT } from './formatOffer';

const OFFER_TYPE_OPTIONS = toOptions<OfferType>({ price: 'A price', trade: 'A trade' });

const priceInputSchema = createPriceInputSchema(DECIMAL_SEPARATOR);

export interface OfferFormViewProps {
  listing: ListingSummary;
  /** The offer that this one answers. */
  counteredTerms: OfferTerms | null;
  onSubmit: (terms: OfferTerms) => Promise<void>;
}

export function OfferFormView({ listing, counteredTerms, onSubmit }: OfferFormViewProps): ReactNode {
  const { currency } = listing;
  const prices = useMarketPrices();
  const allowedTypes = getAllowedOfferTypes(listing.type);
  const schema = useMemo(() => createOfferFormSchema(currency, DECIMAL_SEPARATOR), [currency]);
  const defaultValues: OfferFormValues = {
    type: allowedTypes.find((type) => type === counteredTerms?.type) ?? (listing.type === 'trade' ? 'trade' : 'price'),
    amount: '',
    description: '',
  };
  const schemaForm = useSchemaForm({ schema, defaultValues, onSubmit });
  const [type, amountInput] = useWatch({ control: schemaForm.form.control, name: ['type', 'amount'] });

  const { fineOzt, melt } = valueListing(listing, currency, prices);
  const premium = formatPremium({ ...listing, askPrice: priceInputSchema.safeParse(amountInput).data ?? null }, prices);
  const facts = [
    { label: 'Melt value', value: formatMoney(melt, currency) },
    { label: 'Fine weight', value: formatFineOzt(fineOzt) },
    { label: 'Their offer', value: counteredTerms && formatOfferTerms(counteredTerms) },
  ];

  return (
    <FormScreen
      kind="modal"
      title={counteredTerms ? 'Counter-offer' : 'Make offer'}
      banner={<ListingHeader listing={{ summary: listing, availability: 'available' }} />}
      schemaForm={schemaForm}
      submitLabel="Send offer"
    >
      <FactStrip facts={facts} />
      {allowedTypes.length > 1 && <FormSegmentedField name="type" label="I'm offering" options={OFFER_TYPE_OPTIONS} />}
      {type === 'price' ? (
        <FormTextField
          key="amount"
          name="amount"
          label={`Your price (${currency})`}
          hint={premium ?? 'For the whole lot'}
          inputMode="decimal"
        />
      ) : (
        <FormTextField
          key="description"
          name="description"
          label="What you'd trade"
          placeholder="Items, quantity and condition"
          multiline
        />
      )}
      <Notice message={`An offer lasts 24 hours, because spot moves. ${NO_PAYMENTS_TEXT}`} />
    </FormScreen>
  );
}
