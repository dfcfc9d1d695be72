import type { ReactNode } from 'react';

import { commentFieldsSchema } from '@fineweight/core/community/post';
import { FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';

export interface CommentFormViewProps {
  initialBody: string;
  onSave: (body: string) => Promise<void>;
}

export function CommentFormView({ initialBody, onSave }: CommentFormViewProps): ReactNode {
  const schemaForm = useSchemaForm({
    schema: commentFieldsSchema,
    defaultValues: { body: initialBody },
    onSubmit: ({ body }) => onSave(body),
  });

  return (
    <FormScreen schemaForm={schemaForm} kind="modal" title="Edit comment" submitLabel="Save">
      <FormTextField name="body" label="Your comment" multiline autoFocus />
    </FormScreen>
  );
}
