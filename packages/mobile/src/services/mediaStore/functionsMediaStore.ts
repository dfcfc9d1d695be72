import type { Backend } from '../backend/backend';
import type { FileSystem } from '../fileSystem/fileSystem';
import type { MediaStore } from './mediaStore';

import { AppError } from '@fineweight/core/common/appError';
import { removePhotoContract, uploadPhotoContract } from '@fineweight/core/photos/contracts';
import { invokeCallable } from '../backend/invokeCallable';

export function createFunctionsMediaStore(backend: Backend, fileSystem: FileSystem): MediaStore {
  return {
    async uploadFile({ id, uri }) {
      const base64 = await fileSystem.readBase64(uri).catch((cause: unknown) => {
        throw new AppError('photoUnavailable', `File ${uri} cannot be read.`, { cause });
      });
      return (await invokeCallable(backend, uploadPhotoContract, { uploadId: id, base64 })).url;
    },
    async removeFile(url) {
      await invokeCallable(backend, removePhotoContract, { url });
    },
  };
}
