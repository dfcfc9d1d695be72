import { FileSystem } from 'react-native-file-access';

import { nativeFileSystem } from './nativeFileSystem';

jest.mock('react-native-file-access', () => ({
  Dirs: { DocumentDir: '/container/app data', CacheDir: '/cache' },
  Util: jest.requireActual('node:path'),
  FileSystem: { exists: jest.fn(), mkdir: jest.fn(), mv: jest.fn(), statDir: jest.fn(), unlink: jest.fn() },
}));

beforeEach(() => jest.resetAllMocks());

it('encodes the URI of a stored path', async () => {
  expect(await nativeFileSystem.getUri('photos/a.jpg')).toBe('file:///container/app%20data/photos/a.jpg');
});

it('creates the missing directory before it moves a file there', async () => {
  await nativeFileSystem.persistFile('file:///cache/a.jpg', 'photos/a.jpg');
  expect(FileSystem.mkdir).toHaveBeenCalledWith('/container/app data/photos');
  expect(FileSystem.mv).toHaveBeenCalledWith('file:///cache/a.jpg', '/container/app data/photos/a.jpg');
});

it('lists files by relative path', async () => {
  FileSystem.exists.mockResolvedValue(true);
  FileSystem.statDir.mockResolvedValue([{ filename: 'a.jpg', lastModified: 5 }]);
  expect(await nativeFileSystem.listFiles('photos')).toEqual([{ path: 'photos/a.jpg', modifiedAt: 5 }]);
});

it('lists a missing directory as empty', async () => {
  expect(await nativeFileSystem.listFiles('photos')).toEqual([]);
});

it('ignores the removal of a missing path', async () => {
  await nativeFileSystem.removePath('photos');
  expect(FileSystem.unlink).not.toHaveBeenCalled();
});

it.each([
  ['file:///private/container/tmp/a.jpg', 1],
  ['file:///storage/DCIM/a.jpg', 0],
  ['content://media/external/images/1', 0],
])("removes %s only if it is in the app's container", async (uri, expectedCallCount) => {
  FileSystem.exists.mockResolvedValue(true);
  await nativeFileSystem.removeCacheFile(uri);
  expect(FileSystem.unlink).toHaveBeenCalledTimes(expectedCallCount);
});
