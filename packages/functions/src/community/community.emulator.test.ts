import { Timestamp } from 'firebase-admin/firestore';
import { describe, expect, it } from 'vitest';

import { createId } from '@fineweight/core/common/id';
import { getCommentPath, getPostPath, MAX_COMMENT_LENGTH, MAX_POST_LENGTH } from '@fineweight/core/community/post';
import { getBlockedUserPath } from '@fineweight/core/messages/blockedUser';
import { deleteComment, deletePost, saveComment, savePost, setLike } from '.';
import { storePosts } from '../../dev/storePosts';
import { addComment, readCollection } from '../../test/community';
import { invokeAs } from '../../test/invokeAs';
import { uploadTestPhoto } from '../../test/photos';
import { createTestUser } from '../../test/users';
import { firestore, readDocument } from '../common/firebase';
import { COMMENT_RATE_LIMIT } from './comments';
import { LIKE_RATE_LIMIT } from './likes';
import { POST_RATE_LIMIT } from './posts';

const POST_FIELDS = { category: 'pickup', body: 'First kilo', photoUrls: [] };

const createPremiumUser = (fields = {}) => createTestUser({ plan: 'premium', ...fields });
const [author, reader] = await Promise.all([createPremiumUser(), createPremiumUser({ displayName: 'Reader' })]);

async function storePost(overrides = {}, authorId = author) {
  const [post] = await storePosts(authorId, [overrides]);
  return post.id;
}

function readPost(postId) {
  return readDocument(getPostPath(postId));
}

describe.each([
  {
    name: 'savePost',
    callable: savePost,
    rateLimit: POST_RATE_LIMIT,
    createRequest: () => ({ ...POST_FIELDS, postId: createId() }),
  },
  {
    name: 'saveComment',
    callable: saveComment,
    rateLimit: COMMENT_RATE_LIMIT,
    createRequest: (postId) => ({ postId, commentId: createId(), body: 'Nice' }),
  },
  {
    name: 'setLike',
    callable: setLike,
    rateLimit: LIKE_RATE_LIMIT,
    createRequest: (postId) => ({ postId, isLiked: true }),
  },
])('access to $name', ({ callable, rateLimit, createRequest }) => {
  it.each([
    ['a free user', { plan: 'free' }],
    ['a lapsed user', { plan: 'premium', planRenewsAt: 1 }],
  ])('is refused for %s', async (_description, userFields) => {
    const request = invokeAs(await createTestUser(userFields), callable, createRequest(await storePost()));
    await expect(request).rejects.toMatchObject({ code: 'premiumRequired' });
  });

  it('is refused at the rate limit', async () => {
    const uid = await createPremiumUser();
    const expireAt = Timestamp.fromMillis(Date.now() + rateLimit.windowMs);
    await firestore.doc(`users/${uid}/rateLimits/${rateLimit.name}`).set({ count: rateLimit.maxCount, expireAt });
    await expect(invokeAs(uid, callable, createRequest(await storePost()))).rejects.toMatchObject({
      code: 'rateLimited',
    });
  });
});

describe('savePost', () => {
  it('leaves the post unchanged when the request is repeated', async () => {
    const request = { ...POST_FIELDS, postId: createId(), photoUrls: [await uploadTestPhoto(author)] };
    const post = await invokeAs(author, savePost, request);
    await invokeAs(author, savePost, request);
    expect(await readPost(request.postId)).toEqual(post);
  });

  it('keeps the counters when editing', async () => {
    const postId = await storePost({ likeCount: 4, commentCount: 2 });
    await invokeAs(author, savePost, { ...POST_FIELDS, postId, likeCount: 99 });
    expect(await readPost(postId)).toMatchObject({
      body: 'First kilo',
      likeCount: 4,
      commentCount: 2,
      editedAt: expect.any(Number),
    });
  });

  it("refuses to edit another user's post", async () => {
    const request = invokeAs(reader, savePost, { ...POST_FIELDS, postId: await storePost() });
    await expect(request).rejects.toMatchObject({ code: 'forbidden' });
  });

  it.each(['hidden', 'removed'])('refuses to edit a %s post', async (status) => {
    const request = invokeAs(author, savePost, { ...POST_FIELDS, postId: await storePost({ status }) });
    await expect(request).rejects.toMatchObject({ code: 'postUnavailable' });
  });

  it("refuses another user's photo", async () => {
    const request = { ...POST_FIELDS, postId: createId(), photoUrls: [await uploadTestPhoto(reader)] };
    await expect(invokeAs(author, savePost, request)).rejects.toMatchObject({ code: 'photoUnavailable' });
  });

  it.each([0, MAX_POST_LENGTH + 1])('refuses a body of %i characters', async (length) => {
    const request = invokeAs(author, savePost, { ...POST_FIELDS, postId: createId(), body: 'x'.repeat(length) });
    await expect(request).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

describe('deletePost', () => {
  it('deletes the comments and likes too', async () => {
    const postId = await storePost();
    await addComment(reader, postId);
    await invokeAs(reader, setLike, { postId, isLiked: true });
    await invokeAs(author, deletePost, { postId });
    expect(await firestore.doc(getPostPath(postId)).listCollections()).toEqual([]);
  });

  it('is allowed for a lapsed author', async () => {
    const uid = await createPremiumUser({ planRenewsAt: 1 });
    const postId = await storePost({}, uid);
    await invokeAs(uid, deletePost, { postId });
    expect(await readPost(postId)).toBeUndefined();
  });

  it("refuses another user's post", async () => {
    await expect(invokeAs(reader, deletePost, { postId: await storePost() })).rejects.toMatchObject({
      code: 'forbidden',
    });
  });
});

describe('saveComment', () => {
  it('notifies the author once when the request is repeated', async () => {
    const uid = await createPremiumUser();
    const request = { postId: await storePost({}, uid), commentId: createId(), body: 'Nice' };
    await invokeAs(reader, saveComment, request);
    await invokeAs(reader, saveComment, request);
    expect(await readCollection(`users/${uid}/notifications`)).toMatchObject([
      { title: 'Reader commented on your post', body: 'Nice', senderUid: reader },
    ]);
  });

  it('does not notify the author of their own comment', async () => {
    const uid = await createPremiumUser();
    await addComment(uid, await storePost({}, uid));
    expect(await readCollection(`users/${uid}/notifications`)).toEqual([]);
  });

  it('marks an edited comment', async () => {
    const postId = await storePost();
    const commentId = await addComment(reader, postId);
    await invokeAs(reader, saveComment, { postId, commentId, body: 'Edited' });
    expect(await readDocument(getCommentPath(postId, commentId))).toMatchObject({
      body: 'Edited',
      editedAt: expect.any(Number),
    });
  });

  it("refuses to edit another user's comment", async () => {
    const postId = await storePost();
    const request = { postId, commentId: await addComment(reader, postId), body: 'Edited' };
    await expect(invokeAs(author, saveComment, request)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('refuses a hidden post', async () => {
    await expect(addComment(reader, await storePost({ status: 'hidden' }))).rejects.toMatchObject({
      code: 'postUnavailable',
    });
  });

  it("refuses a user whom the post's author has blocked", async () => {
    const uid = await createPremiumUser();
    await firestore.doc(getBlockedUserPath(author, uid)).set({ id: uid, createdAt: 0 });
    await expect(addComment(uid, await storePost())).rejects.toMatchObject({ code: 'postUnavailable' });
  });

  it('refuses a body over the length limit', async () => {
    const request = addComment(reader, await storePost(), 'x'.repeat(MAX_COMMENT_LENGTH + 1));
    await expect(request).rejects.toMatchObject({ code: 'invalidRequest' });
  });
});

describe('deleteComment', () => {
  it('is allowed for a lapsed author', async () => {
    const uid = await createPremiumUser();
    const postId = await storePost();
    const commentId = await addComment(uid, postId);
    await firestore.doc(`users/${uid}`).update({ planRenewsAt: 1 });
    await invokeAs(uid, deleteComment, { postId, commentId });
    expect(await readDocument(getCommentPath(postId, commentId))).toBeUndefined();
  });

  it("refuses another user's comment", async () => {
    const postId = await storePost();
    const request = { postId, commentId: await addComment(reader, postId) };
    await expect(invokeAs(author, deleteComment, request)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe.concurrent('the counters after concurrent and repeated requests', () => {
  const createUsers = () => Promise.all(Array.from({ length: 8 }, () => createPremiumUser()));
  const invokeTwice = (uid, callable, request) => Promise.all([1, 2].map(() => invokeAs(uid, callable, request)));

  it('count each like once', async () => {
    const [postId, uids] = await Promise.all([storePost(), createUsers()]);
    await Promise.all(uids.map((uid) => invokeTwice(uid, setLike, { postId, isLiked: true })));
    await Promise.all(uids.slice(0, 3).map((uid) => invokeTwice(uid, setLike, { postId, isLiked: false })));
    expect(await readPost(postId)).toMatchObject({ likeCount: 5 });
    expect(await readCollection(`posts/${postId}/likes`)).toHaveLength(5);
  });

  it('count each comment once', async () => {
    const [postId, uids] = await Promise.all([storePost(), createUsers()]);
    const comments = uids.map((uid) => ({ uid, request: { postId, commentId: createId(), body: 'Nice' } }));
    await Promise.all(comments.map(({ uid, request }) => invokeTwice(uid, saveComment, request)));
    await Promise.all(comments.slice(0, 3).map(({ uid, request }) => invokeTwice(uid, deleteComment, request)));
    expect(await readPost(postId)).toMatchObject({ commentCount: 5 });
    expect(await readCollection(`posts/${postId}/comments`)).toHaveLength(5);
  });
});
