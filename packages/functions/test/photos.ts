import { createId } from '@fineweight/core/common/id';
import { uploadPhoto } from '../src/photos/uploadPhoto';
import { createTestImage } from './images';
import { invokeAs } from './invokeAs';

/** Uploads a small photo as `uid` and returns its URL. */
export async function uploadTestPhoto(uid: string, uploadId = createId()): Promise<string> {
  const base64 = (await createTestImage().jpeg().toBuffer()).toString('base64');
  return (await invokeAs(uid, uploadPhoto, { uploadId, base64 })).url;
}
