import type { Holding } from '@fineweight/core/portfolio/holding';
import type { SaleTerms } from '@fineweight/core/sales/sale';
import type { SaleFormValues } from '@fineweight/core/sales/saleForm';
import type { ReactNode } from 'react';

import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { toCalendarDate } from '@fineweight/core/common/calendarDate';
import { toDecimalInput } from '@fineweight/core/common/decimalInput';
import { createSaleFormSchema } from '@fineweight/core/sales/saleForm';
import { FieldRow } from '../../ui/form/Field';
import { FormDateField, FormSelectField, FormTextField } from '../../ui/form/FormFields';
import { FormScreen } from '../../ui/form/FormScreen';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { DECIMAL_SEPARATOR, formatMoney, formatNumber, formatPieces } from '../../ui/formatNumber';
import { ItemHeading } from '../../ui/ItemHeading';
import { CURRENCY_CODE_OPTIONS } from '../../ui/option';
import { useNow } from '../../ui/useNow';
import { useCurrency } from '../auth/session';
import { useBalanceFormat } from '../portfolio/balances';
import { SalePreview } from './SalePreview';

export interface SaleFormViewProps {
  holding: Holding;
  initialTerms: Partial<Pick<SaleTerms, 'quantity' | 'proceeds' | 'currency'>>;
  onSave: (terms: SaleTerms) => Promise<void>;
}

export function SaleFormView({ holding, initialTerms, onSave }: SaleFormViewProps): ReactNode {
  const today = toCalendarDate(useNow());
  const userCurrency = useCurrency();
  const { maskText } = useBalanceFormat();
  const schema = useMemo(() => createSaleFormSchema(holding, DECIMAL_SEPARATOR), [holding]);
  const defaultValues: SaleFormValues = {
    quantity: String(Math.min(initialTerms.quantity ?? Infinity, holding.quantity)),
    proceeds: toDecimalInput(initialTerms.proceeds ?? '', DECIMAL_SEPARATOR),
    fees: '',
    currency: initialTerms.currency ?? userCurrency,
    soldAt: today,
  };
  const schemaForm = useSchemaForm({ schema, defaultValues, onSubmit: onSave });
  const typedTerms = schema.safeParse(useWatch({ control: schemaForm.form.control })).data;
  const position = `${formatPieces(holding)} · cost ${formatMoney(holding.totalCost, holding.costCurrency)}`;

  return (
    <FormScreen title="Record a sale" schemaForm={schemaForm} submitLabel="Record sale">
      <ItemHeading item={holding} subtitle={maskText(position)} />
      <FieldRow>
        <FormTextField
          fill
          name="quantity"
          label="Pieces sold"
          hint={`Of ${formatNumber(holding.quantity)} held`}
          inputMode="numeric"
        />
        <FormDateField fill name="soldAt" label="Sold on" maximumDate={today} />
      </FieldRow>
      <FieldRow>
        <FormTextField fill name="proceeds" label="Proceeds" hint="Total, before fees" inputMode="decimal" />
        <FormSelectField fill name="currency" label="Received in" options={CURRENCY_CODE_OPTIONS} />
      </FieldRow>
      <FormTextField name="fees" label="Fees" placeholder="Shipping, commission, payment" inputMode="decimal" />
      <SalePreview holding={holding} terms={typedTerms} />
    </FormScreen>
  );
}
