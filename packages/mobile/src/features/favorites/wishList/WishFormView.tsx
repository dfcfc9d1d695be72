import type { WishFields } from '@fineweight/core/favorites/wishItem';
import type { ReactNode } from 'react';

import Bell from 'lucide-react-native/icons/bell';
import Trash from 'lucide-react-native/icons/trash';

import { createWishFormSchema, toWishFormValues } from '@fineweight/core/favorites/wishItem';
import { IconButton } from '../../../ui/Button';
import { FieldRow } from '../../../ui/form/Field';
import { FormSelectField, FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { DECIMAL_SEPARATOR } from '../../../ui/formatNumber';
import { Notice } from '../../../ui/Notice';
import { METAL_OPTIONS, PRODUCT_FORM_OPTIONS } from '../../../ui/option';
import { usePrompts } from '../../../ui/prompts';
import { useCurrency } from '../../auth/session';

const wishFormSchema = createWishFormSchema(DECIMAL_SEPARATOR);

export interface WishFormViewProps {
  /** The wish to edit. Without it the form adds one. */
  wish?: WishFields;
  onSave: (fields: WishFields) => Promise<void>;
  onDelete: () => Promise<void>;
}

export function WishFormView({ wish, onSave, onDelete }: WishFormViewProps): ReactNode {
  const { confirmAction } = usePrompts();
  const defaultValues = toWishFormValues(wish ?? {}, useCurrency(), DECIMAL_SEPARATOR);
  const schemaForm = useSchemaForm({ schema: wishFormSchema, defaultValues, onSubmit: onSave });

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this wish?',
      message: "It leaves your profile, and you won't hear about new matches.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // Clears `isDirty`, so that the discard guard does not ask a second question.
    schemaForm.form.reset(schemaForm.form.getValues());
    await onDelete();
  }

  return (
    <FormScreen
      title={wish ? 'Edit wish' : 'Add a wish'}
      actions={wish && <IconButton label="Delete wish" icon={Trash} onPress={confirmDeletion} />}
      schemaForm={schemaForm}
      submitLabel="Save"
    >
      <FormTextField name="description" label="Looking for" placeholder="e.g. Gold Sovereigns" autoCorrect={false} />
      <FieldRow>
        <FormSelectField fill name="metal" label="Metal" options={METAL_OPTIONS} />
        <FormSelectField fill name="form" label="Form" options={PRODUCT_FORM_OPTIONS} />
      </FieldRow>
      <FormTextField
        name="maxPrice"
        label={`Max price (${defaultValues.currency})`}
        placeholder="Any price"
        hint="Optional. Compared with a listing's price for the whole lot."
        inputMode="decimal"
      />
      <Notice
        icon={Bell}
        message="We tell you when a new listing matches the metal, form, price and all of your words, so a few words work best."
      />
    </FormScreen>
  );
}
