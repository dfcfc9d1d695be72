import { launchImageLibrary } from 'react-native-image-picker';

import { nativePhotoLibrary } from './nativePhotoLibrary';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

function pickPhotos(response) {
  launchImageLibrary.mockResolvedValueOnce(response);
  return nativePhotoLibrary.pickPhotos(2);
}

it('returns at most the requested number of photos', async () => {
  expect(await pickPhotos({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] })).toEqual(['a', 'b']);
});

it('returns no photos when the user cancels', async () => {
  expect(await pickPhotos({ didCancel: true })).toEqual([]);
});

it('reports a denied permission', async () => {
  expect(await pickPhotos({ errorCode: 'permission' })).toBe('denied');
});

it('rejects any other failure', async () => {
  await expect(pickPhotos({ errorCode: 'others' })).rejects.toMatchObject({ code: 'photoUnreadable' });
});
