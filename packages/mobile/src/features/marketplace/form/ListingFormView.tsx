import type { ListingFields, ListingType } from '@fineweight/core/marketplace/listing';
import type { ListingFormValues } from '@fineweight/core/marketplace/listingForm';
import type { ReactNode } from 'react';

import { useEffect, useEffectEvent } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { MAX_LISTING_PHOTOS } from '@fineweight/core/marketplace/listing';
import { createListingFormSchema } from '@fineweight/core/marketplace/listingForm';
import { Button } from '../../../ui/Button';
import { FieldRow } from '../../../ui/form/Field';
import { FormSegmentedField, FormSelectField, FormTextField } from '../../../ui/form/FormFields';
import { useDiscardGuard } from '../../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { DECIMAL_SEPARATOR } from '../../../ui/formatNumber';
import { ErrorNotice } from '../../../ui/Notice';
import { CURRENCY_CODE_OPTIONS, toOptions } from '../../../ui/option';
import { OfflineBanner } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { Column } from '../../../ui/Stack';
import { showErrorToast } from '../../../ui/toast';
import { FormPhotoField } from '../../photos/FormPhotoField';
import { CatalogNameField } from '../../portfolio/form/CatalogNameField';
import { MetalContentFields } from '../../portfolio/form/MetalContentFields';
import { LowPriceWarning, PremiumPreview } from './PremiumPreview';

const TYPE_OPTIONS = toOptions<ListingType>({ sale: 'Sale', trade: 'Trade', both: 'Sale or trade' });

const listingFormSchema = createListingFormSchema(DECIMAL_SEPARATOR);

export interface ListingFormViewProps {
  title: string;
  submitLabel: string;
  defaultValues: ListingFormValues;
  banner?: ReactNode;
  /** Called on every change. A form that saves a draft can be left without confirmation. */
  onSaveDraft?: (values: ListingFormValues) => Promise<void>;
  onSubmit: (fields: ListingFields) => Promise<void>;
}

function PriceFields(): ReactNode {
  const type = useWatch<ListingFormValues, 'type'>({ name: 'type' });
  if (type === 'trade') return null;
  return (
    <>
      <FieldRow>
        <FormTextField fill name="askPrice" label="Asking price" hint="For the whole lot" inputMode="decimal" />
        <FormSelectField fill name="currency" label="Currency" options={CURRENCY_CODE_OPTIONS} />
      </FieldRow>
      <LowPriceWarning />
    </>
  );
}

export function ListingFormView({
  title,
  submitLabel,
  defaultValues,
  banner,
  onSaveDraft,
  onSubmit,
}: ListingFormViewProps): ReactNode {
  const { form, submit, submitError } = useSchemaForm({ schema: listingFormSchema, defaultValues, onSubmit });
  const { isDirty, isSubmitting } = form.formState;
  useDiscardGuard({ isDirty: isDirty && !onSaveDraft, isSubmitting });

  const saveDraft = useEffectEvent((values: ListingFormValues) => void onSaveDraft?.(values).catch(showErrorToast));
  useEffect(() => {
    const subscription = form.watch(() => saveDraft(form.getValues()));
    return () => subscription.unsubscribe();
  }, [form]);

  const footer = (
    <>
      <Column fill>
        <PremiumPreview />
      </Column>
      <View style={styles.submitButton}>
        <Button label={submitLabel} onPress={submit} />
      </View>
    </>
  );
  const banners = (
    <>
      {submitError ? <ErrorNotice isBanner error={submitError} /> : <OfflineBanner />}
      {banner}
    </>
  );
  return (
    <FormProvider {...form}>
      <Screen title={title} footer={footer} banner={banners}>
        <FormPhotoField name="photoUrls" label="Photos" maxCount={MAX_LISTING_PHOTOS} />
        <CatalogNameField name="title" label="Title" />
        <MetalContentFields nameField="title" />
        <FormSegmentedField name="type" label="Offered for" options={TYPE_OPTIONS} />
        <PriceFields />
        <FormTextField
          name="description"
          label="Description"
          placeholder="Condition, packaging, shipping or pickup"
          multiline
        />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ submitButton: { minWidth: 120 } });
