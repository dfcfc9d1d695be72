import type { HoldingFields } from '@fineweight/core/portfolio/holding';
import type { CostBasis } from '@fineweight/core/portfolio/holdingForm';
import type { ReactNode } from 'react';

import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { toCalendarDate } from '@fineweight/core/common/calendarDate';
import { MAX_HOLDING_PHOTOS } from '@fineweight/core/portfolio/holding';
import { createHoldingFormSchema, toHoldingFormValues } from '@fineweight/core/portfolio/holdingForm';
import { Button } from '../../../ui/Button';
import { FieldRow } from '../../../ui/form/Field';
import { FormDateField, FormSegmentedField, FormSelectField, FormTextField } from '../../../ui/form/FormFields';
import { useDiscardGuard } from '../../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { DECIMAL_SEPARATOR } from '../../../ui/formatNumber';
import { ErrorNotice } from '../../../ui/Notice';
import { CURRENCY_CODE_OPTIONS, toOptions } from '../../../ui/option';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { useNow } from '../../../ui/useNow';
import { useCurrency } from '../../auth/session';
import { FormPhotoField } from '../../photos/FormPhotoField';
import { CatalogNameField } from './CatalogNameField';
import { HoldingPreview } from './HoldingPreview';
import { MetalContentFields } from './MetalContentFields';

const COST_BASIS_OPTIONS = toOptions<CostBasis>({ perUnit: 'Per unit', total: 'Total' });

const holdingFormSchema = createHoldingFormSchema(DECIMAL_SEPARATOR);

export interface HoldingFormViewProps {
  title: string;
  initialFields: Partial<HoldingFields>;
  onSave: (fields: HoldingFields) => Promise<void>;
  /** The actions on an existing holding. */
  onListForSale?: () => unknown;
  onDelete?: () => Promise<void>;
}

export function HoldingFormView({
  title,
  initialFields,
  onSave,
  onListForSale,
  onDelete,
}: HoldingFormViewProps): ReactNode {
  const defaultValues = toHoldingFormValues(initialFields, useCurrency(), DECIMAL_SEPARATOR);
  const { form, submit, submitError } = useSchemaForm({ schema: holdingFormSchema, defaultValues, onSubmit: onSave });
  const today = toCalendarDate(useNow());
  const [isDeleting, setIsDeleting] = useState(false);
  useDiscardGuard({ isDirty: form.formState.isDirty, isSubmitting: form.formState.isSubmitting || isDeleting });

  async function deleteHolding(): Promise<void> {
    setIsDeleting(true);
    await onDelete?.().finally(() => setIsDeleting(false));
  }

  const footer = (
    <>
      <Column fill>
        <HoldingPreview />
      </Column>
      <View style={styles.saveButton}>
        <Button label="Save" onPress={submit} />
      </View>
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer} banner={<ErrorNotice isBanner error={submitError} />}>
        <CatalogNameField name="name" label="Name" getOtherValues={({ mint }) => ({ mint: mint ?? '' })} />
        <MetalContentFields nameField="name" />
        <FieldRow>
          <FormTextField fill name="cost" label="Cost" inputMode="decimal" />
          <FormSegmentedField fill name="costBasis" label="Cost is" options={COST_BASIS_OPTIONS} />
        </FieldRow>
        <FieldRow>
          <FormSelectField fill name="costCurrency" label="Paid in" options={CURRENCY_CODE_OPTIONS} />
          <FormDateField fill isOptional name="purchasedAt" label="Purchased" maximumDate={today} />
        </FieldRow>
        <FieldRow>
          <FormTextField fill name="year" label="Year" inputMode="numeric" maxLength={4} />
          <FormTextField fill name="mint" label="Mint" autoCapitalize="words" />
        </FieldRow>
        <FormPhotoField name="photoUrls" label="Photos" maxCount={MAX_HOLDING_PHOTOS} />
        <FormTextField name="notes" label="Notes" placeholder="Only you can see these" multiline />
        {onListForSale && <Button label="List for sale" variant="secondary" onPress={onListForSale} />}
        {onDelete && <Button label="Delete holding" variant="destructive" onPress={deleteHolding} />}
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ saveButton: { minWidth: 120 } });
