import type { Profile } from '@fineweight/core/auth/profile';
import type { ReactNode } from 'react';

import { profileSchema } from '@fineweight/core/auth/profile';
import { FormTextField } from '../../ui/form/FormFields';
import { FormScreen } from '../../ui/form/FormScreen';
import { useSchemaForm } from '../../ui/form/useSchemaForm';

const formSchema = profileSchema.pick({ displayName: true });

export interface DisplayNameViewProps {
  displayName: string;
  onSave: (fields: Pick<Profile, 'displayName'>) => Promise<void>;
}

export function DisplayNameView({ displayName, onSave }: DisplayNameViewProps): ReactNode {
  const schemaForm = useSchemaForm({
    schema: formSchema,
    defaultValues: { displayName },
    onSubmit: onSave,
  });
  return (
    <FormScreen schemaForm={schemaForm} title="Your name" submitLabel="Save">
      <FormTextField
        name="displayName"
        label="Display name"
        hint="Members see this on your listings, messages and posts. Many stackers use a nickname."
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={schemaForm.submit}
      />
    </FormScreen>
  );
}
