import type { SavedReplyFields } from '@fineweight/core/messages/savedReply';
import type { ReactNode } from 'react';
import type { RouteProps } from '../../../ui/navigation';

import { useState } from 'react';

import { createId } from '@fineweight/core/common/id';
import { saveReplyContract } from '@fineweight/core/messages/contracts';
import { savedReplyFieldsSchema } from '@fineweight/core/messages/savedReply';
import { useCallable } from '../../../services/backend/useCallable';
import { FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { useAppNavigation } from '../../../ui/navigation';

export function SavedReplyFormScreen({ route }: RouteProps<'SavedReplyForm'>): ReactNode {
  const { reply } = route.params;
  const navigation = useAppNavigation();
  const saveReply = useCallable(saveReplyContract);
  const [replyId] = useState(() => reply?.id ?? createId());

  async function submitReply({ text }: SavedReplyFields): Promise<void> {
    await saveReply({ replyId, text });
    if (navigation.isFocused()) navigation.goBack();
  }

  const schemaForm = useSchemaForm({
    schema: savedReplyFieldsSchema,
    defaultValues: { text: reply?.text ?? '' },
    onSubmit: submitReply,
  });
  return (
    <FormScreen kind="modal" title={reply ? 'Edit reply' : 'Add a reply'} schemaForm={schemaForm} submitLabel="Save">
      <FormTextField name="text" label="Reply" placeholder="I ship insured within two days." multiline autoFocus />
    </FormScreen>
  );
}
