import type { Holding } from '@fineweight/core/portfolio/holding';
import type { SaleTerms } from '@fineweight/core/sales/sale';
import type { SaleFormValues } from '@fineweight/core/sales/saleForm';
import type { ReactNode } from 'react';

import { useMemo } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { toCalendarDate } from '@fineweight/core/common/calendarDate';
import { CURRENCIES } from '@fineweight/core/common/currency';
import { toDecimalInput } from '@fineweight/core/common/decimalInput';
import { createSaleFormSchema } from '@fineweight/core/sales/saleForm';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { FieldRow } from '../../ui/form/Field';
import { FormDateField, FormSelectField, FormTextField } from '../../ui/form/FormFields';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { DECIMAL_SEPARATOR, formatMoney, formatNumber } from '../../ui/formatNumber';
import { MetalArt } from '../../ui/MetalArt';
import { ErrorNotice } from '../../ui/Notice';
import { OfflineBanner } from '../../ui/RemoteContent';
import { Screen } from '../../ui/Screen';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useNow } from '../../ui/useNow';
import { useCurrency } from '../auth/session';
import { useBalanceFormat } from '../portfolio/balances';
import { describePieces } from './describePieces';
import { SalePreview } from './SalePreview';

const CURRENCY_CODE_OPTIONS = CURRENCIES.map((currency) => ({ value: currency, label: currency }));

export interface SaleFormViewProps {
  holding: Holding;
  initialTerms: Partial<Pick<SaleTerms, 'quantity' | 'proceeds' | 'currency'>>;
  onSave: (terms: SaleTerms) => Promise<void>;
}

function HoldingCard({ holding }: { holding: Holding }): ReactNode {
  const { maskText } = useBalanceFormat();
  const { name, metal, form, totalCost, costCurrency } = holding;
  return (
    <Card>
      <Row gap="md">
        <MetalArt metal={metal} form={form} />
        <Column fill>
          <Text variant="bodyMedium" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" color="textMuted">
            {maskText(`${describePieces(holding)} · cost ${formatMoney(totalCost, costCurrency)}`)}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

export function SaleFormView({ holding, initialTerms, onSave }: SaleFormViewProps): ReactNode {
  const today = toCalendarDate(useNow());
  const userCurrency = useCurrency();
  const schema = useMemo(() => createSaleFormSchema(holding, DECIMAL_SEPARATOR), [holding]);
  const defaultValues: SaleFormValues = {
    quantity: String(Math.min(initialTerms.quantity ?? Infinity, holding.quantity)),
    proceeds: toDecimalInput(initialTerms.proceeds ?? '', DECIMAL_SEPARATOR),
    fees: '',
    currency: initialTerms.currency ?? userCurrency,
    soldAt: today,
  };
  const { form, submit, submitError } = useSchemaForm({ schema, defaultValues, onSubmit: onSave });
  const typedTerms = schema.safeParse(useWatch({ control: form.control })).data;
  useDiscardGuard(form.formState);

  return (
    <FormProvider {...form}>
      <Screen
        title="Record a sale"
        banner={submitError ? <ErrorNotice isBanner error={submitError} /> : <OfflineBanner />}
        footer={<Button fill label="Record sale" onPress={submit} />}
      >
        <HoldingCard holding={holding} />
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
      </Screen>
    </FormProvider>
  );
}
