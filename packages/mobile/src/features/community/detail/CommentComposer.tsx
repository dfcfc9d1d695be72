import type { ReactNode } from 'react';

import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { Controller } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';

import { createId } from '@fineweight/core/common/id';
import { commentFieldsSchema, MAX_COMMENT_LENGTH } from '@fineweight/core/community/post';
import { IconButton } from '../../../ui/Button';
import { TextBox } from '../../../ui/form/TextField';
import { useDiscardGuard } from '../../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { ErrorNotice } from '../../../ui/Notice';
import { Column, Row } from '../../../ui/Stack';
import { SPACING } from '../../../ui/theme';

export interface CommentComposerProps {
  onSave: (commentId: string, body: string) => Promise<void>;
}

export function CommentComposer({ onSave }: CommentComposerProps): ReactNode {
  // The id changes only after a success, so a retry cannot create a second comment.
  const [commentId, setCommentId] = useState(createId);
  const { form, submit, submitError } = useSchemaForm({
    schema: commentFieldsSchema,
    defaultValues: { body: '' },
    async onSubmit({ body }) {
      await onSave(commentId, body);
      setCommentId(createId());
      form.reset();
      Keyboard.dismiss();
    },
  });
  const { isValid, isSubmitting } = form.formState;
  useDiscardGuard(form.formState);

  return (
    <Column fill gap="sm">
      <ErrorNotice error={submitError} />
      <Row gap="xs" align="flex-end" style={styles.row}>
        <Column fill>
          <Controller
            control={form.control}
            name="body"
            render={({ field }) => (
              <TextBox
                multiline
                label="Add a comment"
                placeholder="Add a comment"
                maxLength={MAX_COMMENT_LENGTH}
                readOnly={isSubmitting}
                value={field.value}
                onChangeText={field.onChange}
                style={styles.input}
              />
            )}
          />
        </Column>
        <IconButton
          label="Send comment"
          icon={SendHorizontal}
          color="accentText"
          isDisabled={!isValid || isSubmitting}
          onPress={submit}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120, minHeight: 0 }, row: { marginRight: -SPACING.sm } });
