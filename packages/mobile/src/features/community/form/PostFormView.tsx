import type { PostFields } from '@fineweight/core/community/post';
import type { ReactNode } from 'react';

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { FormProvider, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  MAX_POST_LENGTH,
  MAX_POST_PHOTOS,
  POST_CATEGORY_LABELS,
  postFieldsSchema,
} from '@fineweight/core/community/post';
import { Button } from '../../../ui/Button';
import { FormSegmentedField, FormTextField } from '../../../ui/form/FormFields';
import { useDiscardGuard } from '../../../ui/form/useDiscardGuard';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { formatNumber } from '../../../ui/formatNumber';
import { ErrorNotice, Notice } from '../../../ui/Notice';
import { toOptions } from '../../../ui/option';
import { OfflineBanner } from '../../../ui/RemoteContent';
import { Screen } from '../../../ui/Screen';
import { FormPhotoField } from '../../photos/FormPhotoField';

const CATEGORY_OPTIONS = toOptions(POST_CATEGORY_LABELS);

const PLACEHOLDERS: Record<PostFields['category'], string> = {
  pickup: 'What did you add to your stack?',
  markets: "What's moving spot, and what do you make of it?",
  strategy: 'How do you buy, store or sell?',
};

export interface PostFormViewProps {
  isEditing: boolean;
  initialFields: PostFields;
  onSave: (fields: PostFields) => Promise<void>;
}

export function PostFormView({ isEditing, initialFields, onSave }: PostFormViewProps): ReactNode {
  const { form, submit, submitError } = useSchemaForm({
    schema: postFieldsSchema,
    defaultValues: initialFields,
    onSubmit: onSave,
  });
  const [category, body] = useWatch({ control: form.control, name: ['category', 'body'] });
  useDiscardGuard(form.formState);

  return (
    <FormProvider {...form}>
      <Screen
        kind="modal"
        title={isEditing ? 'Edit post' : 'New post'}
        banner={submitError ? <ErrorNotice isBanner error={submitError} /> : <OfflineBanner />}
        footer={<Button fill label={isEditing ? 'Save' : 'Post'} onPress={submit} />}
      >
        <FormSegmentedField name="category" label="Topic" options={CATEGORY_OPTIONS} />
        <FormTextField
          multiline
          name="body"
          label="Your post"
          placeholder={PLACEHOLDERS[category]}
          hint={`${formatNumber(body.length)} of ${formatNumber(MAX_POST_LENGTH)}`}
          style={styles.body}
        />
        <FormPhotoField name="photoUrls" label="Photos" maxCount={MAX_POST_PHOTOS} />
        <Notice
          icon={ShieldCheck}
          message="Every member can read this. Keep where you live, where you store your stack and how much you hold to yourself."
        />
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 160 } });
