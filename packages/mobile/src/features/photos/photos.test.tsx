import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { FormProvider } from 'react-hook-form';
import { Image, Linking } from 'react-native';
import { z } from 'zod';

import { AppError } from '@fineweight/core/common/appError';
import { createId } from '@fineweight/core/common/id';
import { DAY_MS } from '@fineweight/core/common/time';
import { getPhotoUrl } from '@fineweight/core/photos/photoUrl';
import { createDeviceMediaStore } from '../../../dev/standIns/deviceMediaStore';
import { answerPrompt } from '../../../test/answerPrompt';
import { createMemoryFileSystem } from '../../../test/memoryFileSystem';
import { renderScreen, TEST_UID } from '../../../test/renderScreen';
import { Button } from '../../ui/Button';
import { useSchemaForm } from '../../ui/form/useSchemaForm';
import { Avatar } from './Avatar';
import { AvatarFieldView } from './AvatarFieldView';
import { CameraHost } from './CameraHost';
import { FormPhotoField } from './FormPhotoField';
import { createLocalPhoto, parseLocalPhoto } from './localPhoto';
import { Photo } from './Photo';
import { PhotoCarousel } from './PhotoCarousel';
import { removeExpiredPhotos } from './removeExpiredPhotos';
import { useUploadHoldingPhotos } from './useUploadHoldingPhotos';
import { useUploadPhotos } from './useUploadPhotos';

const URLS = ['a', 'b', 'c'].map((digit) => getPhotoUrl(digit.repeat(32)));

function TestViewfinder({ ref }) {
  useImperativeHandle(ref, () => ({ capturePhoto: async () => 'file:///cache/capture.jpg' }));
  return null;
}

function createPhotoServices() {
  return {
    camera: { requestAccess: jest.fn(async () => 'granted'), Viewfinder: TestViewfinder },
    photoLibrary: { pickPhotos: jest.fn(async () => ['file:///cache/a.jpg', 'file:///cache/b.jpg']) },
    imageResizer: { resizeToJpeg: jest.fn(async (uri) => ({ uri, byteCount: 1000 })) },
    fileSystem: createMemoryFileSystem(),
    mediaStore: createDeviceMediaStore(),
  };
}

function PhotoForm({ initialUris, onSave }) {
  const uploadPhotos = useUploadPhotos();
  const { form, submit } = useSchemaForm({
    schema: z.object({ uris: z.array(z.string()) }),
    defaultValues: { uris: initialUris },
    onSubmit: async ({ uris }) => onSave(await uploadPhotos(uris)),
  });
  return (
    <FormProvider {...form}>
      <FormPhotoField name="uris" label="Photos" maxCount={3} />
      <Button label="Save" onPress={submit} />
      <CameraHost />
    </FormProvider>
  );
}

async function renderPhotoForm(initialUris = []) {
  const services = createPhotoServices();
  const onSave = jest.fn();
  await renderScreen(<PhotoForm initialUris={initialUris} onSave={onSave} />, { services });
  return { ...services, onSave };
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

async function addPhotoFrom(source) {
  await pressButton('Add photo');
  await answerPrompt(source);
}

function getImageUris() {
  return screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);
}

describe('the photo field', () => {
  it('asks for no permission until the user takes a photo', async () => {
    const { camera } = await renderPhotoForm();
    await addPhotoFrom('Choose from library');
    await screen.findByText('Photos · 2 of 3');
    expect(camera.requestAccess).not.toHaveBeenCalled();
  });

  it('adds a captured photo, resized to 1,600 px', async () => {
    const { imageResizer } = await renderPhotoForm();
    await addPhotoFrom('Take a photo');
    await pressButton('Take photo');
    await screen.findByText('Photos · 1 of 3');
    expect(imageResizer.resizeToJpeg).toHaveBeenCalledWith('file:///cache/capture.jpg', 1600);
  });

  it('offers Settings when camera access is denied', async () => {
    const { camera } = await renderPhotoForm();
    camera.requestAccess.mockResolvedValue('denied');
    await addPhotoFrom('Take a photo');
    await answerPrompt('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('offers a retry when the camera fails', async () => {
    await renderPhotoForm();
    await addPhotoFrom('Take a photo');
    fireEvent(screen.UNSAFE_getByType(TestViewfinder), 'error');
    await pressButton('Retry');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('skips a photo over 5 MB and keeps the other', async () => {
    const { imageResizer } = await renderPhotoForm();
    imageResizer.resizeToJpeg.mockResolvedValueOnce({ uri: 'file:///cache/large.jpg', byteCount: 6e6 });
    await addPhotoFrom('Choose from library');
    await screen.findByText('Photos · 1 of 3');
    expect(screen.getByText(/too large/)).toBeOnTheScreen();
  });

  it('hides Add photo when it is full', async () => {
    await renderPhotoForm(URLS);
    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });

  it.each([
    ['Make cover photo', [URLS[1], URLS[0], URLS[2]]],
    ['Move later', [URLS[0], URLS[2], URLS[1]]],
    ['Remove', [URLS[0], URLS[2]]],
  ])('applies "%s" to the second photo', async (action, expectedUrls) => {
    const { onSave } = await renderPhotoForm(URLS);
    await pressButton('Photo 2 of 3');
    await answerPrompt(action);
    await pressButton('Save');
    expect(onSave).toHaveBeenCalledWith(expectedUrls);
  });

  it('shows the progress of an upload', async () => {
    const { mediaStore } = await renderPhotoForm();
    jest.spyOn(mediaStore, 'uploadFile').mockResolvedValueOnce(URLS[0]).mockReturnValueOnce(new Promise(jest.fn()));
    await addPhotoFrom('Choose from library');
    await pressButton('Save');
    expect(await screen.findByText('Uploading photo 2 of 2…')).toBeOnTheScreen();
  });

  it('retries only the photo that failed', async () => {
    const { mediaStore, onSave } = await renderPhotoForm();
    const uploadFile = jest.spyOn(mediaStore, 'uploadFile');
    uploadFile.mockResolvedValueOnce(URLS[0]).mockRejectedValueOnce(new Error('Lost')).mockResolvedValueOnce(URLS[1]);
    await addPhotoFrom('Choose from library');
    await pressButton('Save');
    await pressButton('Retry upload');
    await pressButton('Save');
    await waitFor(() => expect(onSave).toHaveBeenCalledWith([URLS[0], URLS[1]]));
    expect(uploadFile).toHaveBeenCalledTimes(3);
  });
});

describe('queued holdings', () => {
  const mutation = { type: 'update', fields: { photoUrls: [`local:user/uid/photos/${createId()}.jpg`] } };

  async function uploadWithError(error) {
    const onRender = jest.fn();
    function HookProbe() {
      onRender(useUploadHoldingPhotos());
      return null;
    }
    await renderScreen(<HookProbe />, { services: { mediaStore: { uploadFile: () => Promise.reject(error) } } });
    return onRender.mock.lastCall[0]([mutation]);
  }

  it('stay queued when an upload loses the connection', async () => {
    await expect(uploadWithError(new AppError('offline', 'Test.'))).rejects.toMatchObject({ code: 'offline' });
  });

  it('do not block the queue when a photo can never upload', async () => {
    expect(await uploadWithError(new AppError('photoUnreadable', 'Test.'))).toEqual([mutation]);
  });

  it('keep their local files when other old files are removed', async () => {
    const services = createPhotoServices();
    const queuedUri = await createLocalPhoto(services, TEST_UID, 'file:///cache/a.jpg');
    await createLocalPhoto(services, TEST_UID, 'file:///cache/b.jpg');
    const queue = [{ mutation: { type: 'update', fields: { photoUrls: [queuedUri] } } }];
    await removeExpiredPhotos(services.fileSystem, TEST_UID, JSON.stringify(queue), Date.now() + 8 * DAY_MS);
    expect(await services.fileSystem.listFiles('user')).toMatchObject([{ path: parseLocalPhoto(queuedUri).path }]);
  });
});

it('keeps a chosen avatar for a retry when saving fails', async () => {
  const onSave = jest.fn().mockRejectedValueOnce(new AppError('offline', 'Test.')).mockResolvedValue();
  await renderScreen(<AvatarFieldView name="kilo_kate" url={null} onSave={onSave} />, {
    services: createPhotoServices(),
  });
  await addPhotoFrom('Choose from library');
  await screen.findByText(/You're offline/);
  await pressButton('Retry');
  expect(onSave.mock.calls[1]).toEqual(onSave.mock.calls[0]);
});

it('shows initials when an avatar fails to load', async () => {
  await renderScreen(<Avatar name="kilo_kate" url={URLS[0]} />);
  fireEvent(screen.UNSAFE_getByType(Image), 'error');
  expect(screen.getByText('KK', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('loads only the thumbnail for the thumbnail rendition', async () => {
  await renderScreen(<Photo url={URLS[0]} rendition="thumbnail" />);
  expect(getImageUris()).toEqual([`https://functions.test${URLS[0]}&rendition=thumbnail`]);
});

it('loads only the first page of a carousel at first', async () => {
  await renderScreen(<PhotoCarousel urls={URLS} />);
  fireEvent(screen.getByTestId('photo-pager'), 'layout', { nativeEvent: { layout: { width: 358, height: 268 } } });
  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'View photo 1 of 3' })]);
});
