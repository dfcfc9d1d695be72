import type { Specialty } from '@fineweight/core/dealers/dealer';
import type { DealerApplicationFields } from '@fineweight/core/dealers/dealerApplication';
import type { ReactNode } from 'react';

import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { MAX_SPECIALTIES, SPECIALTIES, SPECIALTY_LABELS } from '@fineweight/core/dealers/dealer';
import { dealerApplicationFormSchema, toDealerApplicationFormValues } from '@fineweight/core/dealers/dealerApplication';
import { Chip } from '../../../ui/ChipRow';
import { Field } from '../../../ui/form/Field';
import { FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { Notice } from '../../../ui/Notice';
import { Row } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';

function SpecialtiesField(): ReactNode {
  const { field, fieldState } = useController<{ specialties: Specialty[] }, 'specialties'>({ name: 'specialties' });

  function toggleSpecialty(specialty: Specialty): void {
    const otherSpecialties = field.value.filter((selected) => selected !== specialty);
    field.onChange(field.value.includes(specialty) ? otherSpecialties : [...field.value, specialty]);
  }

  return (
    <Field label={`Specialties (up to ${MAX_SPECIALTIES})`} error={fieldState.error?.message}>
      <Row wrap style={styles.chips}>
        {SPECIALTIES.map((specialty) => (
          <Chip
            key={specialty}
            role="checkbox"
            label={SPECIALTY_LABELS[specialty]}
            isSelected={field.value.includes(specialty)}
            onPress={() => toggleSpecialty(specialty)}
          />
        ))}
      </Row>
    </Field>
  );
}

export interface DealerApplicationFormViewProps {
  /** The previous application, when applying again. */
  initialFields: DealerApplicationFields | null;
  onSubmit: (fields: DealerApplicationFields) => Promise<void>;
}

export function DealerApplicationFormView({ initialFields, onSubmit }: DealerApplicationFormViewProps): ReactNode {
  const defaultValues = toDealerApplicationFormValues(initialFields);
  const schemaForm = useSchemaForm({ schema: dealerApplicationFormSchema, defaultValues, onSubmit });
  return (
    <FormScreen title="Apply as dealer" schemaForm={schemaForm} submitLabel="Send application">
      <Notice
        icon={BadgeCheck}
        message="Verified dealers get the badge, a place in the directory and quote requests."
      />
      <FormTextField name="businessName" label="Business name" autoCapitalize="words" />
      <FormTextField
        name="registrationNo"
        label="Registration number"
        hint="Only our moderators see it."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormTextField name="city" label="City" autoCapitalize="words" />
      <FormTextField
        name="website"
        label="Website (optional)"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <SpecialtiesField />
      <FormTextField name="description" label="About your business" multiline />
    </FormScreen>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: SPACING.sm } });
