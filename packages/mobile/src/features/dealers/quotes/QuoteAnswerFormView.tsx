import type { QuoteAnswerFields, QuoteRequestFields } from '@fineweight/core/dealers/quote';
import type { ReactNode } from 'react';

import { MAX_QUOTE_VALIDITY_MINUTES } from '@fineweight/core/dealers/quote';
import { createQuoteAnswerFormSchema } from '@fineweight/core/dealers/quoteForms';
import { Card } from '../../../ui/Card';
import { FieldRow } from '../../../ui/form/Field';
import { FormSegmentedField, FormSelectField, FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { DECIMAL_SEPARATOR } from '../../../ui/formatNumber';
import { CURRENCY_CODE_OPTIONS } from '../../../ui/option';
import { Text } from '../../../ui/Text';
import { useCurrency } from '../../auth/session';
import { formatQuoteDirection } from './formatQuote';

const VALIDITY_OPTIONS = [
  { value: 15, label: '15 min' },
  { value: 60, label: '1 hour' },
  { value: 24 * 60, label: '1 day' },
  { value: MAX_QUOTE_VALIDITY_MINUTES, label: '1 week' },
];

const quoteAnswerFormSchema = createQuoteAnswerFormSchema(DECIMAL_SEPARATOR);

export interface QuoteAnswerFormViewProps {
  request: QuoteRequestFields;
  onSubmit: (fields: QuoteAnswerFields) => Promise<void>;
}

export function QuoteAnswerFormView({ request, onSubmit }: QuoteAnswerFormViewProps): ReactNode {
  const defaultValues = { amount: '', currency: useCurrency(), validityMinutes: 60, note: '' };
  const schemaForm = useSchemaForm({ schema: quoteAnswerFormSchema, defaultValues, onSubmit });
  return (
    <FormScreen kind="modal" title="Your price" schemaForm={schemaForm} submitLabel="Send quote">
      <Card gap="xs">
        <Text variant="bodyMedium">{request.items}</Text>
        <Text variant="secondary" color="textMuted">
          {formatQuoteDirection(request, false)}
        </Text>
      </Card>
      <FieldRow>
        <FormTextField fill name="amount" label="Total price" inputMode="decimal" />
        <FormSelectField fill name="currency" label="Currency" options={CURRENCY_CODE_OPTIONS} />
      </FieldRow>
      <FormSegmentedField name="validityMinutes" label="The price holds for" options={VALIDITY_OPTIONS} />
      <FormTextField name="note" label="Note (optional)" placeholder="Shipping, payment, condition" multiline />
    </FormScreen>
  );
}
