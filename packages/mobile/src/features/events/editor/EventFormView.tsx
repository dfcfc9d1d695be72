import type { EventFields, EventFormValues } from '@fineweight/core/events/event';
import type { ReactNode } from 'react';

import { createEventFormSchema } from '@fineweight/core/events/event';
import { FieldRow } from '../../../ui/form/Field';
import { FormDateField, FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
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
  const schemaForm = useSchemaForm({
    schema: createEventFormSchema(useToday(), storedFields),
    defaultValues: storedFields ?? BLANK_VALUES,
    onSubmit: onSave,
  });

  return (
    <FormScreen
      schemaForm={schemaForm}
      title={storedFields ? 'Edit show' : 'Add show'}
      submitLabel={storedFields ? 'Save' : 'Publish'}
    >
      <FormTextField name="name" label="Name" autoCapitalize="words" />
      <FieldRow>
        <FormDateField fill name="startDate" label="First day" />
        <FormDateField fill name="endDate" label="Last day" />
      </FieldRow>
      <FormTextField name="city" label="City" autoCapitalize="words" hint="Members search by this." />
      <FormTextField name="venue" label="Venue" autoCapitalize="words" />
      <FormTextField name="description" label="Description" placeholder="Hours, admission, tables" multiline />
    </FormScreen>
  );
}
