import type { SearchFilters } from '@fineweight/core/marketplace/searchCriteria';
import type { ReactNode } from 'react';

import { FormProvider } from 'react-hook-form';

import { toDecimalInput } from '@fineweight/core/common/decimalInput';
import { createFilterFormSchema, NO_SEARCH_FILTERS } from '@fineweight/core/marketplace/searchCriteria';
import { Button } from '../../../ui/Button';
import { FieldRow } from '../../../ui/form/Field';
import { FormSegmentedField, FormTextField } from '../../../ui/form/FormFields';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { DECIMAL_SEPARATOR } from '../../../ui/formatNumber';
import { PRODUCT_FORM_OPTIONS, toOptions } from '../../../ui/option';
import { Sheet } from '../../../ui/Sheet';
import { Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useCurrency } from '../../auth/session';

const ANY_OPTION = { value: null, label: 'Any' };
const FORM_OPTIONS = [ANY_OPTION, ...PRODUCT_FORM_OPTIONS];
const TYPE_OPTIONS = [ANY_OPTION, ...toOptions({ sale: 'For sale', trade: 'For trade' })];

const filterFormSchema = createFilterFormSchema(DECIMAL_SEPARATOR);

interface FilterFormProps {
  filters: SearchFilters;
  onApply: (filters: SearchFilters) => void;
}

function FilterForm({ filters, onApply }: FilterFormProps): ReactNode {
  const currency = useCurrency();
  const { form, submit } = useSchemaForm({
    schema: filterFormSchema,
    defaultValues: {
      form: filters.form,
      type: filters.type,
      minPrice: toDecimalInput(filters.minPrice ?? '', DECIMAL_SEPARATOR),
      maxPrice: toDecimalInput(filters.maxPrice ?? '', DECIMAL_SEPARATOR),
    },
    onSubmit: async (chosenFilters) => onApply(chosenFilters),
  });
  return (
    <FormProvider {...form}>
      <FormSegmentedField name="form" label="Form" options={FORM_OPTIONS} />
      <FormSegmentedField name="type" label="Offered" options={TYPE_OPTIONS} />
      <FieldRow>
        <FormTextField fill name="minPrice" label={`Min price (${currency})`} placeholder="Any" inputMode="decimal" />
        <FormTextField fill name="maxPrice" label={`Max price (${currency})`} placeholder="Any" inputMode="decimal" />
      </FieldRow>
      <Text variant="secondary" color="textMuted">
        A price range leaves out trade-only listings.
      </Text>
      <Row gap="sm">
        <Button fill label="Reset" variant="secondary" onPress={() => onApply(NO_SEARCH_FILTERS)} />
        <Button fill label="Show listings" onPress={submit} />
      </Row>
    </FormProvider>
  );
}

export interface FilterSheetProps extends FilterFormProps {
  isOpen: boolean;
  onClose: () => void;
}

/** A closed sheet unmounts its content, so the form starts from `filters` each time it opens. */
export function FilterSheet({ isOpen, onClose, ...formProps }: FilterSheetProps): ReactNode {
  return (
    <Sheet isOpen={isOpen} title="Filters" onClose={onClose}>
      <FilterForm {...formProps} />
    </Sheet>
  );
}
