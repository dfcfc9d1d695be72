import { httpsCallableFromURL } from 'firebase/functions';

import { createMemoryFileSystem } from '../../../test/memoryFileSystem';
import { createFunctionsMediaStore } from './functionsMediaStore';

jest.mock('firebase/functions', () => ({ httpsCallableFromURL: jest.fn() }));

const FILE = { id: 'upload-id', uri: 'file:///documents/a.jpg' };

function createMediaStore(callable) {
  httpsCallableFromURL.mockReturnValue(callable);
  const fileSystem = createMemoryFileSystem();
  fileSystem.files.set(FILE.uri, { content: 'AQID' });
  return createFunctionsMediaStore({ functionsUrl: 'https://functions.test' }, fileSystem);
}

it('sends the file as base64 and returns its URL', async () => {
  const callable = jest.fn(async () => ({ data: { url: 'photo-url' } }));
  expect(await createMediaStore(callable).uploadFile(FILE)).toBe('photo-url');
  expect(callable).toHaveBeenCalledWith({ uploadId: 'upload-id', base64: 'AQID' });
});

it("rejects with the server's error code", async () => {
  const mediaStore = createMediaStore(() => Promise.reject({ details: { code: 'uploadLimitReached' } }));
  await expect(mediaStore.uploadFile(FILE)).rejects.toMatchObject({ code: 'uploadLimitReached' });
});

it('reports a missing file as unavailable', async () => {
  const upload = createMediaStore(jest.fn()).uploadFile({ ...FILE, uri: 'file:///missing.jpg' });
  await expect(upload).rejects.toMatchObject({ code: 'photoUnavailable' });
});
