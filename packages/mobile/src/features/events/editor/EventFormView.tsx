import type { EventFields, EventFormValues } from '@fineweight/core/events/event';
import type { ReactNode } from 'react';

import { FormProvider } from 'react-hook-form';

import { createEventFormSchema } from '@fineweight/core/events/event';
import { Button } from '../../../ui/Button';
import { FieldRow } from '../../../ui/form/Field';
import { FormDateField, FormTextField } from '../../../ui/form/FormFields';
import { useDiscardGuard } from '../../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { useToday } from '../eventDates';

const BLANK_VALUES: EventFormValues = {
  name: '',
  startDate: null,
  endDate: null,
  city: '',
  venue: '',
  description: '',
};

export interface EventFormViewProps {
  /** Absent for a new event. */
  storedFields?: EventFields;
  onSave: (fields: EventFields) => Promise<void>;
}

export function EventFormView({ storedFields, onSave }: EventFormViewProps): ReactNode {
  const { form, submit, submitError } = useSchemaForm({
    schema: createEventFormSchema(useToday(), storedFields),
    defaultValues: storedFields ?? BLANK_VALUES,
    onSubmit: onSave,
  });
  useDiscardGuard(form.formState);

  return (
    <FormProvider {...form}>
      <Screen
        title={storedFields ? 'Edit show' : 'Add show'}
        banner={<ErrorNotice isBanner error={submitError} />}
        footer={<Button fill label={storedFields ? 'Save' : 'Publish'} onPress={submit} />}
      >
        <FormTextField name="name" label="Name" autoCapitalize="words" />
        <FieldRow>
          <FormDateField fill name="startDate" label="First day" />
          <FormDateField fill name="endDate" label="Last day" />
        </FieldRow>
        <FormTextField name="city" label="City" autoCapitalize="words" hint="Members search by this." />
        <FormTextField name="venue" label="Venue" autoCapitalize="words" />
        <FormTextField name="description" label="Description" placeholder="Hours, admission, tables" multiline />
      </Screen>
    </FormProvider>
  );
}
