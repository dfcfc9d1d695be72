// Gives users data in every collection. Anything shared goes through the real callables, so that each copy of a
// name or uid lands where production puts it.
import { createId } from '@fineweight/core/common/id';
import { createTestListingFields } from '@fineweight/core/test/listingFixtures';
import { auth, firestore } from '../../src/common/firebase';
import { savePost, setLike } from '../../src/community';
import { applyAsDealer, approveDealer, requestQuote } from '../../src/dealers';
import { saveWishItem } from '../../src/favorites';
import { createListing } from '../../src/marketplace';
import { openConversation, sendMessage } from '../../src/messages';
import { addComment, reportAs, resolveAs } from '../community';
import { invokeAs } from '../invokeAs';
import { uploadTestPhoto } from '../photos';
import { createTestUser } from '../users';

/** The subcollections of `users/{uid}` that no callable below fills. Only their owner's data is in them. */
const PRIVATE_COLLECTION_IDS = [
  'aiRequests',
  'eventReminders',
  'favorites',
  'holdingMutations',
  'holdings',
  'imports',
  'listingSources',
  'priceAlerts',
  'sales',
  'savedEvents',
  'savedReplies',
];

async function addDealerRecords(uid, businessName, admin) {
  const submissionId = createId();
  await invokeAs(uid, applyAsDealer, {
    submissionId,
    businessName,
    registrationNo: 'REG-1',
    website: null,
    city: 'Leeds',
    specialties: ['gold'],
    description: 'Bullion bought and sold since 1990.',
  });
  await invokeAs(admin, approveDealer, { dealerId: uid, submissionId });
}

/** Creates a user with everything that involves no second user. */
export async function createFilledAccount(name, admin) {
  const uid = await createTestUser({ displayName: name, plan: 'premium' });
  const { email } = await auth.createUser({ uid, email: `${createId()}@example.com` });
  const [postId, listingId] = [createId(), createId()];
  const photoUrls = [await uploadTestPhoto(uid)];

  await addDealerRecords(uid, name, admin);
  await invokeAs(uid, savePost, { postId, category: 'pickup', body: `${name} here`, photoUrls });
  await invokeAs(uid, createListing, { listingId, holdingId: null, fields: createTestListingFields({ photoUrls }) });
  await invokeAs(uid, saveWishItem, {
    wishId: createId(),
    fields: { metal: 'gold', form: 'coin', description: 'Sovereign', maxPrice: null, currency: 'USD' },
  });
  await firestore.collection('subscriptionReceipts').add({ uid, expiresAt: 0 });
  for (const collectionId of PRIVATE_COLLECTION_IDS) {
    await firestore.collection(`users/${uid}/${collectionId}`).add({ notes: `${name} ${email}` });
  }
  return { uid, name, email, postId, listingId };
}

/** `actor` comments on, likes, messages, asks for a quote from, reports and has dealt with `other`. */
export async function addInteractions(actor, other, admin) {
  const { uid } = actor;
  await addComment(uid, other.postId, `Greetings from ${actor.name}`);
  await invokeAs(uid, setLike, { postId: other.postId, isLiked: true });

  const { conversationId } = await invokeAs(uid, openConversation, { listingId: other.listingId });
  const photoUrls = [await uploadTestPhoto(uid)];
  await invokeAs(uid, sendMessage, { conversationId, messageId: createId(), text: 'Still available?', photoUrls });
  await invokeAs(uid, requestQuote, {
    quoteId: createId(),
    dealerId: other.uid,
    direction: 'buy',
    items: 'Eagles',
    quantity: 1,
  });
  await firestore.doc(`users/${uid}/dealPartners/${other.uid}`).set({ id: other.uid });

  const userTarget = { targetType: 'user', targetId: other.uid };
  await reportAs(uid, userTarget);
  await resolveAs(admin, userTarget, 'dismiss');
  await reportAs(uid, { targetType: 'post', targetId: other.postId });
}

export async function addBlock(actor, other) {
  await firestore.doc(`users/${actor.uid}/blockedUsers/${other.uid}`).set({ id: other.uid, createdAt: 0 });
}

export async function addSuspension(account, reporter, admin) {
  const target = { targetType: 'user', targetId: account.uid };
  const directoryEntry = await firestore.doc(`dealers/${account.uid}`).get();
  await reportAs(reporter.uid, target);
  await resolveAs(admin, target, 'suspend');
  // The suspension deletes the entry, but the account must keep a document in every collection.
  await directoryEntry.ref.set(directoryEntry.data());
}
