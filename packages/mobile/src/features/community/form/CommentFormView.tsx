import type { ReactNode } from 'react';

import { FormProvider } from 'react-hook-form';

import { commentFieldsSchema } from '@fineweight/core/community/post';
import { Button } from '../../../ui/Button';
import { FormTextField } from '../../../ui/form/FormFields';
import { useDiscardGuard } from '../../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { ErrorNotice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';

export interface CommentFormViewProps {
  initialBody: string;
  onSave: (body: string) => Promise<void>;
}

export function CommentFormView({ initialBody, onSave }: CommentFormViewProps): ReactNode {
  const { form, submit, submitError } = useSchemaForm({
    schema: commentFieldsSchema,
    defaultValues: { body: initialBody },
    onSubmit: ({ body }) => onSave(body),
  });
  useDiscardGuard(form.formState);

  return (
    <FormProvider {...form}>
      <Screen
        kind="modal"
        title="Edit comment"
        banner={<ErrorNotice isBanner error={submitError} />}
        footer={<Button fill label="Save" onPress={submit} />}
      >
        <FormTextField name="body" label="Your comment" multiline autoFocus />
      </Screen>
    </FormProvider>
  );
}
