import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createId } from '@fineweight/core/common/id';
import { DAY_MS } from '@fineweight/core/common/time';
import { MAX_UPLOADS_PER_DAY } from '@fineweight/core/photos/photo';
import { getPhotoUrl, parsePhotoId } from '@fineweight/core/photos/photoUrl';
import { createTestHoldingFields } from '@fineweight/core/test/fixtures';
import { removePhoto, uploadPhoto } from '.';
import { createTestImage } from '../../test/images';
import { invokeAs } from '../../test/invokeAs';
import { uploadTestPhoto } from '../../test/photos';
import { createTestUser } from '../../test/users';
import { firestore } from '../common/firebase';
import { syncHoldings } from '../portfolio';
import { attachPhotos } from './attachPhotos';
import { deleteUnusedPhotos, deleteUserPhotos } from './deletePhotos';
import { readOwnPhoto, readRendition } from './photoStorage';

async function createUserWithPhoto() {
  const uid = await createTestUser();
  return { uid, url: await uploadTestPhoto(uid) };
}

async function isStored(url) {
  return (await readRendition(parsePhotoId(url), 'full')) !== undefined;
}

function attachPhoto(uid, url, isPublic) {
  return attachPhotos({ uid, documentPath: `testDocuments/${uid}`, photoUrls: [url], isPublic });
}

function createHoldingMutation(photoUrls) {
  const fields = createTestHoldingFields({ photoUrls });
  return { id: createId(), holdingId: createId(), type: 'create', updatedAt: Date.now(), fields };
}

describe('uploadPhoto', () => {
  it('returns the same URL for a repeated upload id', async () => {
    const uid = await createTestUser();
    const request = { uploadId: createId(), base64: (await createTestImage().jpeg().toBuffer()).toString('base64') };
    expect(await invokeAs(uid, uploadPhoto, request)).toEqual(await invokeAs(uid, uploadPhoto, request));
  });

  it('refuses an upload over the daily limit', async () => {
    const uid = await createTestUser();
    const expireAt = Timestamp.fromMillis(Date.now() + DAY_MS);
    await firestore.doc(`users/${uid}/rateLimits/uploadPhoto`).set({ count: MAX_UPLOADS_PER_DAY, expireAt });
    await expect(uploadTestPhoto(uid)).rejects.toMatchObject({ code: 'uploadLimitReached' });
  });
});

describe('attachPhotos', () => {
  it("refuses another user's upload", async () => {
    const { url } = await createUserWithPhoto();
    await expect(attachPhoto('other-uid', url, true)).rejects.toMatchObject({ code: 'photoUnavailable' });
  });

  it.each([getPhotoUrl('0'.repeat(32)), 'https://example.com/photo.jpg'])('refuses %s', async (url) => {
    await expect(attachPhoto('uid', url, true)).rejects.toMatchObject({ code: 'photoUnavailable' });
  });

  it('publishes a new upload under its own URL', async () => {
    const { uid, url } = await createUserWithPhoto();
    expect(await attachPhoto(uid, url, true)).toEqual([url]);
  });

  it('publishes a private photo as one copy under a new URL', async () => {
    const { uid, url } = await createUserWithPhoto();
    await attachPhoto(uid, url, false);
    const [copyUrl] = await attachPhoto(uid, url, true);
    expect(copyUrl).not.toBe(url);
    expect(await isStored(copyUrl)).toBe(true);
    expect(await attachPhoto(uid, url, true)).toEqual([copyUrl]);
  });
});

it("marks only the holding that names another user's photo as invalid", async () => {
  const [owner, otherUser] = await Promise.all([createUserWithPhoto(), createUserWithPhoto()]);
  const mutations = [createHoldingMutation([otherUser.url]), createHoldingMutation([owner.url])];
  const { results } = await invokeAs(owner.uid, syncHoldings, { mutations });
  expect(results.map(({ status }) => status)).toEqual(['invalid', 'applied']);
});

describe('removePhoto', () => {
  it("deletes the caller's unused photo", async () => {
    const { uid, url } = await createUserWithPhoto();
    await invokeAs(uid, removePhoto, { url });
    expect(await isStored(url)).toBe(false);
  });

  it("leaves another user's photo", async () => {
    const { url } = await createUserWithPhoto();
    await invokeAs(await createTestUser(), removePhoto, { url });
    expect(await isStored(url)).toBe(true);
  });
});

describe('the cleanup job', () => {
  const runNextMonth = () => deleteUnusedPhotos(Date.now() + 30 * DAY_MS);

  it('keeps an unattached photo on its first day', async () => {
    const { url } = await createUserWithPhoto();
    await deleteUnusedPhotos(Date.now());
    expect(await isStored(url)).toBe(true);
  });

  it('deletes a photo that its document does not name', async () => {
    const { uid, url } = await createUserWithPhoto();
    await attachPhoto(uid, url, true);
    await runNextMonth();
    expect(await isStored(url)).toBe(false);
  });

  it("keeps a holding's photo", async () => {
    const { uid, url } = await createUserWithPhoto();
    await invokeAs(uid, syncHoldings, { mutations: [createHoldingMutation([url])] });
    await runNextMonth();
    expect(await isStored(url)).toBe(true);
  });

  it("deletes a deleted holding's photo", async () => {
    const { uid, url } = await createUserWithPhoto();
    const creation = createHoldingMutation([url]);
    const deletion = { id: createId(), holdingId: creation.holdingId, type: 'delete', updatedAt: Date.now() };
    await invokeAs(uid, syncHoldings, { mutations: [creation, deletion] });
    await runNextMonth();
    expect(await isStored(url)).toBe(false);
  });

  it.each([
    ['hidden', true],
    ['removed', false],
  ])('for a %s listing keeps the photo: %s', async (status, isKept) => {
    const { uid, url } = await createUserWithPhoto();
    await firestore.doc(`testDocuments/${uid}`).set({ status, photoUrls: await attachPhoto(uid, url, true) });
    await runNextMonth();
    expect(await isStored(url)).toBe(isKept);
  });

  it('keeps an avatar', async () => {
    const { uid, url } = await createUserWithPhoto();
    await firestore.doc(`profiles/${uid}`).update({ avatarUrl: url });
    await runNextMonth();
    expect(await isStored(url)).toBe(true);
  });
});

it("deletes all of one user's photos and no others", async () => {
  const [deletedUser, otherUser] = await Promise.all([createUserWithPhoto(), createUserWithPhoto()]);
  await deleteUserPhotos(deletedUser.uid);
  expect([await isStored(deletedUser.url), await isStored(otherUser.url)]).toEqual([false, true]);
});

it("deletes each of a user's photos in its own transaction, to stay within the size limit of a commit", async () => {
  const { uid } = await createUserWithPhoto();
  await uploadTestPhoto(uid);
  const runTransaction = vi.spyOn(firestore, 'runTransaction');
  onTestFinished(() => runTransaction.mockRestore());
  await deleteUserPhotos(uid);
  expect(runTransaction).toHaveBeenCalledTimes(2);
});

it("leaves the photo unattached when a suspended user's holding is refused", async () => {
  const { uid, url } = await createUserWithPhoto();
  await firestore.doc(`users/${uid}`).update({ status: 'suspended' });
  await expect(invokeAs(uid, syncHoldings, { mutations: [createHoldingMutation([url])] })).rejects.toThrow();
  expect(await readOwnPhoto(uid, url)).toMatchObject({ documentPaths: [] });
});
