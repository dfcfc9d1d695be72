import type { PostFields } from '@fineweight/core/community/post';
import type { ReactNode } from 'react';

import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import {
  MAX_POST_LENGTH,
  MAX_POST_PHOTOS,
  POST_CATEGORY_LABELS,
  postFieldsSchema,
} from '@fineweight/core/community/post';
import { FormSegmentedField, FormTextField } from '../../../ui/form/FormFields';
import { FormScreen } from '../../../ui/form/FormScreen';
import { useSchemaForm } from '../../../ui/form/useSchemaForm';
import { formatNumber } from '../../../ui/formatNumber';
import { Notice } from '../../../ui/Notice';
import { toOptions } from '../../../ui/option';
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
  const schemaForm = useSchemaForm({
    schema: postFieldsSchema,
    defaultValues: initialFields,
    onSubmit: onSave,
  });
  const [category, body] = useWatch({ control: schemaForm.form.control, name: ['category', 'body'] });

  return (
    <FormScreen
      schemaForm={schemaForm}
      kind="modal"
      title={isEditing ? 'Edit post' : 'New post'}
      submitLabel={isEditing ? 'Save' : 'Post'}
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
    </FormScreen>
  );
}

const styles = StyleSheet.create({ body: { minHeight: 160 } });
