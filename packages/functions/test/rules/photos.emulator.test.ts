import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { it } from 'vitest';

import { getPhotoPath, getRenditionPath } from '@fineweight/core/photos/photo';
import { parsePhotoId } from '@fineweight/core/photos/photoUrl';
import { attachPhotos } from '../../src/photos/attachPhotos';
import { uploadTestPhoto } from '../photos';
import { createTestUser } from '../users';
import { connectAs } from './rulesEnvironment';

const [ownerUid, otherUid] = await Promise.all([createTestUser(), createTestUser()]);
const url = await uploadTestPhoto(ownerUid);

function setAvatar(uid, avatarUrl) {
  return connectAs(uid).doc(`profiles/${uid}`).update({ avatarUrl });
}

it.each([
  ['its owner', ownerUid],
  ['another user', otherUid],
  ['a signed-out client', null],
])("denies a photo's documents to %s", async (_name, uid) => {
  for (const path of [getPhotoPath(parsePhotoId(url)), getRenditionPath(parsePhotoId(url), 'full')]) {
    await assertFails(connectAs(uid).doc(path).get());
    await assertFails(connectAs(uid).doc(path).set({ ownerUid: uid }));
  }
});

it('lets a user set their own upload as avatar and remove it', async () => {
  await assertSucceeds(setAvatar(ownerUid, url));
  await assertSucceeds(setAvatar(ownerUid, null));
});

it("refuses another user's upload as avatar", () => assertFails(setAvatar(otherUid, url)));

it('refuses an outside URL that ends like an own upload', () =>
  assertFails(setAvatar(ownerUid, `https://example.com${url}`)));

it("refuses a holding's private photo as avatar", async () => {
  const photoUrls = [await uploadTestPhoto(ownerUid)];
  await attachPhotos({ uid: ownerUid, documentPath: `users/${ownerUid}/holdings/id`, photoUrls, isPublic: false });
  await assertFails(setAvatar(ownerUid, photoUrls[0]));
});
