import type { QuoteRequestFields } from '@fineweight/core/dealers/quote';
import type { QuoteRequestFormValues } from '@fineweight/core/dealers/quoteForms';
import type { ReactNode } from 'react';

import { quoteRequestFormSchema } from '@fineweight/core/dealers/quoteForms';
import { FormSegmentedField, FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Notice } from '../../../ui/Notice';
import { toOptions } from '../../../ui/option';

const DIRECTION_OPTIONS = toOptions<QuoteRequestFields['direction']>({ buy: 'Buy', sell: 'Sell' });
const DEFAULT_VALUES: QuoteRequestFormValues = { direction: 'buy', items: '', quantity: '1' };

export interface QuoteRequestFormViewProps {
  businessName: string;
  onSubmit: (fields: QuoteRequestFields) => Promise<void>;
}

export function QuoteRequestFormView({ businessName, onSubmit }: QuoteRequestFormViewProps): ReactNode {
  const schemaForm = useSchemaForm({ schema: quoteRequestFormSchema, defaultValues: DEFAULT_VALUES, onSubmit });
  return (
    <FormScreen kind="modal" title="Request quote" schemaForm={schemaForm} submitLabel="Send request">
      <FormSegmentedField name="direction" label="I want to" options={DIRECTION_OPTIONS} />
      <FormTextField name="items" label="Items" placeholder="1 oz Silver Maple Leafs, any year" multiline />
      <FormTextField name="quantity" label="Quantity" inputMode="numeric" maxLength={7} />
      <Notice
        message={`${businessName} answers in Messages with a price and how long it holds. Asking commits you to nothing.`}
      />
    </FormScreen>
  );
}
