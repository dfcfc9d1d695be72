import { afterEach, beforeAll, describe, expect, it, vi } from 'vitest';

import { MAX_SIGN_IN_AGE_MS } from '@fineweight/core/account/contracts';
import { getDeletedUserPath, getUserPath } from '@fineweight/core/auth/user';
import { getPostPath } from '@fineweight/core/community/post';
import { deleteAccount } from '.';
import { addBlock, addInteractions, addSuspension, createFilledAccount } from '../../test/account/fillAccounts';
import { findCollectionIds } from '../../test/account/findCollectionIds';
import { mentionsText, readDatabase } from '../../test/account/readDatabase';
import { invokeAs } from '../../test/invokeAs';
import { createTestUser } from '../../test/users';
import { auth, firestore, readDocument } from '../common/firebase';
import { PURGE_INTERVAL_MS, purgeDeletedAccounts } from './purgeDeletedAccounts';

/** Collections that hold nothing about any user. */
const REFERENCE_COLLECTION_IDS = ['events', 'fxRates', 'newsItems', 'priceSeries', 'spotPrices'];

/** Collections in which another user's documents keep the deleted user's uid. */
const COUNTERPART_COLLECTION_IDS = ['blockedUsers', 'conversations', 'dealPartners', 'messages', 'quoteRequests'];

const PUBLIC_COLLECTION_IDS = ['comments', 'dealers', 'listings', 'posts', 'profiles', 'reputations', 'wishItems'];

function getPaths(documents) {
  return documents.map(({ path }) => path);
}

/** Fails the next deletion of the collection at `collectionPath`, as an outage in the middle of a purge would. */
function interruptPurgeAt(collectionPath) {
  const recursiveDelete = firestore.recursiveDelete.bind(firestore);
  const spy = vi.spyOn(firestore, 'recursiveDelete').mockImplementation((reference) => {
    if (reference.path !== collectionPath) return recursiveDelete(reference);
    spy.mockRestore();
    return Promise.reject(new Error('Simulated outage.'));
  });
}

function runJobAfter(intervalCount) {
  return purgeDeletedAccounts(Date.now() + intervalCount * PURGE_INTERVAL_MS);
}

afterEach(() => vi.restoreAllMocks());

describe('deleting an account that has data in every collection', () => {
  const snapshots = {};
  let deletedUser, otherUser, jobError;

  beforeAll(async () => {
    const admin = await createTestUser({ role: 'admin' });
    deletedUser = await createFilledAccount('Zebulon', admin);
    otherUser = await createFilledAccount('Quintessa', admin);
    await addInteractions(deletedUser, otherUser, admin);
    await addInteractions(otherUser, deletedUser, admin);
    await addBlock(deletedUser, otherUser);
    await addBlock(otherUser, deletedUser);
    await addSuspension(deletedUser, otherUser, admin);
    snapshots.filled = await readDatabase();

    await invokeAs(deletedUser.uid, deleteAccount, {});
    snapshots.requested = await readDatabase();

    interruptPurgeAt(`users/${deletedUser.uid}/holdings`);
    jobError = await runJobAfter(1).catch((error) => error);
    await runJobAfter(2);
    snapshots.purged = await readDatabase();
  });

  function findMentions(snapshot, text) {
    return snapshot.filter((document) => mentionsText(document, text));
  }

  function getPhotoPaths(uid) {
    return getPaths(snapshots.filled.filter(({ data }) => data.ownerUid === uid));
  }

  it('starts with data of the user in every collection that the code or the rules name', () => {
    const userDocuments = [deletedUser.uid, ...getPhotoPaths(deletedUser.uid)].flatMap((text) =>
      findMentions(snapshots.filled, text),
    );
    const knownIds = [
      ...userDocuments.map(({ collectionId }) => collectionId),
      ...REFERENCE_COLLECTION_IDS,
      'deletedUsers',
    ];
    expect(
      findCollectionIds().filter((collectionId) => !knownIds.includes(collectionId)),
      'Fill each new collection in test/account/fillAccounts.ts and delete it in purgeAccount.ts',
    ).toEqual([]);
  });

  it('finds every filled collection in the code or the rules', () => {
    const filledIds = new Set(snapshots.filled.map(({ collectionId }) => collectionId));
    expect(findCollectionIds()).toEqual(expect.arrayContaining([...filledIds]));
  });

  it('removes the public content before the job runs', () => {
    const mentions = findMentions(snapshots.requested, deletedUser.uid);
    expect(getPaths(mentions.filter(({ collectionId }) => PUBLIC_COLLECTION_IDS.includes(collectionId)))).toEqual([]);
  });

  it('deletes the sign-in', async () => {
    await expect(auth.getUserByEmail(deletedUser.email)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('reports the interrupted run and completes the purge in the next', async () => {
    expect(jobError).toBeInstanceOf(AggregateError);
    expect(await readDocument(getDeletedUserPath(deletedUser.uid))).toMatchObject({ purgeAt: null });
  });

  it.each(['name', 'email'])('leaves the %s nowhere', (field) => {
    expect(getPaths(findMentions(snapshots.purged, deletedUser[field]))).toEqual([]);
  });

  it('leaves none of the photos', () => {
    const photoPaths = getPhotoPaths(deletedUser.uid);
    expect(photoPaths.flatMap((path) => getPaths(findMentions(snapshots.purged, path)))).toEqual([]);
  });

  it("leaves the uid only in the marker and in the counterpart's records", () => {
    const mentions = findMentions(snapshots.purged, deletedUser.uid).filter(
      ({ collectionId }) => !COUNTERPART_COLLECTION_IDS.includes(collectionId),
    );
    expect(getPaths(mentions)).toEqual([getDeletedUserPath(deletedUser.uid)]);
  });

  it('leaves nothing under the user document', () => {
    expect(getPaths(snapshots.purged).filter((path) => path.startsWith(getUserPath(deletedUser.uid)))).toEqual([]);
  });

  it("keeps the counterpart's threads", () => {
    const getThreads = (snapshot) => snapshot.filter(({ path }) => /^(conversations|quoteRequests)\//.test(path));
    expect(getThreads(snapshots.purged)).toEqual(getThreads(snapshots.filled));
  });

  it('leaves every unrelated document unchanged', () => {
    const relatedTexts = [deletedUser.uid, deletedUser.postId, ...getPhotoPaths(deletedUser.uid)];
    const unrelatedDocuments = snapshots.filled.filter(
      (document) =>
        document.path !== getPostPath(otherUser.postId) && !relatedTexts.some((text) => mentionsText(document, text)),
    );
    expect(snapshots.purged).toEqual(expect.arrayContaining(unrelatedDocuments));
  });

  it("corrects the counters of another user's post", async () => {
    expect(await readDocument(getPostPath(otherUser.postId))).toMatchObject({
      status: 'active',
      likeCount: 0,
      commentCount: 0,
    });
  });

  it('deletes the threads once the counterpart is deleted too', async () => {
    await invokeAs(otherUser.uid, deleteAccount, {});
    await runJobAfter(1);
    expect(getPaths(await readDatabase()).filter((path) => /^(conversations|quoteRequests)\//.test(path))).toEqual([]);
  });
});

describe('deleteAccount', () => {
  it('refuses a token without a recent sign-in', async () => {
    const tokenClaims = { auth_time: (Date.now() - MAX_SIGN_IN_AGE_MS) / 1000 - 1 };
    const request = invokeAs(await createTestUser(), deleteAccount, {}, tokenClaims);
    await expect(request).rejects.toMatchObject({ code: 'recentSignInRequired' });
  });

  it('fails when the sign-in cannot be deleted', async () => {
    vi.spyOn(auth, 'deleteUser').mockRejectedValue(new Error('Simulated outage.'));
    await expect(invokeAs(await createTestUser(), deleteAccount, {})).rejects.toThrow('Simulated outage.');
  });

  it('treats a retry as a success', async () => {
    const uid = await createTestUser();
    await invokeAs(uid, deleteAccount, {});
    await expect(invokeAs(uid, deleteAccount, {})).resolves.toBeNull();
  });
});

describe('purgeDeletedAccounts', () => {
  async function createDeletedUser() {
    const uid = await createTestUser();
    await invokeAs(uid, deleteAccount, {});
    return uid;
  }

  it('removes a document that was written after the first purge', async () => {
    const uid = await createDeletedUser();
    await runJobAfter(0);
    const lateDocument = await firestore.collection(`users/${uid}/holdings`).add({});
    await runJobAfter(1);
    expect((await lateDocument.get()).exists).toBe(false);
  });

  it('continues with the next account after a failure', async () => {
    const failingUid = await createDeletedUser();
    const nextUid = await createDeletedUser();
    interruptPurgeAt(`users/${failingUid}/settings`);
    await expect(runJobAfter(0)).rejects.toThrow(AggregateError);
    expect(await readDocument(getUserPath(nextUid))).toBeUndefined();
  });
});
