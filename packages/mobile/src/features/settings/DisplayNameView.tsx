import type { Profile } from '@fineweight/core/auth/profile';
import type { ReactNode } from 'react';

import { FormProvider } from 'react-hook-form';

import { profileSchema } from '@fineweight/core/auth/profile';
import { Button } from '../../ui/Button';
import { FormTextField } from '../../ui/form/FormFields';
import { useDiscardGuard } from '../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { ErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';

const formSchema = profileSchema.pick({ displayName: true });

export interface DisplayNameViewProps {
  displayName: string;
  onSave: (fields: Pick<Profile, 'displayName'>) => Promise<void>;
}

export function DisplayNameView({ displayName, onSave }: DisplayNameViewProps): ReactNode {
  const { form, submit, submitError } = useSchemaForm({
    schema: formSchema,
    defaultValues: { displayName },
    onSubmit: onSave,
  });
  useDiscardGuard(form.formState);
  return (
    <FormProvider {...form}>
      <Screen
        title="Your name"
        banner={<ErrorNotice isBanner error={submitError} />}
        footer={<Button fill label="Save" onPress={submit} />}
      >
        <FormTextField
          name="displayName"
          label="Display name"
          hint="Members see this on your listings, messages and posts. Many stackers use a nickname."
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      </Screen>
    </FormProvider>
  );
}
