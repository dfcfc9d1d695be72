import type { ReactNode } from 'react';
import type { PromptOption } from '../../ui/prompts';
import type { UploadStatus } from './useUploadPhotos';

import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Expand from 'lucide-react-native/icons/expand';
import Star from 'lucide-react-native/icons/star';
import Trash from 'lucide-react-native/icons/trash';
import { useController, useFormContext } from 'react-hook-form';

import { TextButton } from '../../ui/Button';
import { Field } from '../../ui/form/Field';
import { useAppNavigation } from '../../ui/navigation';
import { usePrompts } from '../../ui/prompts';
import { Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { AddPhotoTile, PhotoTile } from './PhotoTile';
import { usePickPhotos } from './usePickPhotos';
import { useUploadPhotos, useUploadStatuses } from './useUploadPhotos';

export interface FormPhotoFieldProps {
  /** The form value is an array of uploaded URLs and `local:` URIs. Pass it to `useUploadPhotos` on submit. */
  name: string;
  label: string;
  maxCount: number;
  hint?: string;
}

type PhotoAction = { type: 'view' } | { type: 'remove' } | { type: 'move'; targetIndex: number };

function getPhotoActions(index: number, photoCount: number): PromptOption<PhotoAction>[] {
  const moves = [
    { isAvailable: index > 0, label: 'Make cover photo', icon: Star, targetIndex: 0 },
    { isAvailable: index > 1, label: 'Move earlier', icon: ArrowLeft, targetIndex: index - 1 },
    { isAvailable: index < photoCount - 1, label: 'Move later', icon: ArrowRight, targetIndex: index + 1 },
  ].filter(({ isAvailable }) => isAvailable);
  return [
    { value: { type: 'view' }, label: 'View', icon: Expand },
    ...moves.map(({ label, icon, targetIndex }) => ({ value: { type: 'move' as const, targetIndex }, label, icon })),
    { value: { type: 'remove' }, label: 'Remove', icon: Trash, isDestructive: true },
  ];
}

function describeProgress(statuses: UploadStatus[]): string | undefined {
  const uploadingIndex = statuses.indexOf('uploading');
  return uploadingIndex < 0 ? undefined : `Uploading photo ${uploadingIndex + 1} of ${statuses.length}…`;
}

/** The photo field of every form: add, reorder and remove, with the progress of the upload on submit. */
export function FormPhotoField({ name, label, maxCount, hint }: FormPhotoFieldProps): ReactNode {
  const navigation = useAppNavigation();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  const uris: string[] = field.value;
  const { chooseOption } = usePrompts();
  const pickPhotos = usePickPhotos();
  const uploadPhotos = useUploadPhotos();
  const statuses = useUploadStatuses(uris);

  async function addPhotos(): Promise<void> {
    const addedUris = await pickPhotos(maxCount - uris.length);
    // The photos may have been edited while the new ones were resized.
    if (addedUris.length > 0) field.onChange([...getValues(name), ...addedUris]);
  }

  async function editPhoto(uri: string, index: number): Promise<void> {
    const action = (await chooseOption(`Photo ${index + 1}`, getPhotoActions(index, uris.length)))?.value;
    if (!action) return;
    if (action.type === 'view') return navigation.navigate('PhotoViewer', { urls: uris, initialIndex: index });
    const nextUris = (getValues(name) as string[]).filter((otherUri) => otherUri !== uri);
    if (action.type === 'move') nextUris.splice(action.targetIndex, 0, uri);
    field.onChange(nextUris);
  }

  return (
    <Field
      label={maxCount > 1 ? `${label} · ${uris.length} of ${maxCount}` : label}
      error={fieldState.error?.message}
      hint={describeProgress(statuses) ?? hint}
    >
      <Row wrap gap="sm">
        {uris.map((uri, index) => (
          <PhotoTile
            key={uri}
            uri={uri}
            label={`Photo ${index + 1} of ${uris.length}`}
            status={statuses[index] ?? 'waiting'}
            isCover={index === 0 && uris.length > 1}
            onPress={() => editPhoto(uri, index)}
          />
        ))}
        {uris.length < maxCount && <AddPhotoTile onPress={addPhotos} />}
      </Row>
      {statuses.includes('failed') && (
        <Row wrap gap="sm">
          <Text variant="secondary" color="loss">
            A photo didn't upload.
          </Text>
          <TextButton label="Retry upload" onPress={() => uploadPhotos(uris)} />
        </Row>
      )}
    </Field>
  );
}
