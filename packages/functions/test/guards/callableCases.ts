import { createId } from '@fineweight/core/common/id';
import { DEFAULT_SEARCH_CRITERIA } from '@fineweight/core/marketplace/searchCriteria';
import { MAX_PHOTO_BYTES } from '@fineweight/core/photos/photo';
import { createTestApplicationFields } from '@fineweight/core/test/dealerFixtures';
import { createTestEventFields } from '@fineweight/core/test/eventFixtures';
import { createTestHoldingFields, createTestPrices } from '@fineweight/core/test/fixtures';
import { createTestListingFields } from '@fineweight/core/test/listingFixtures';
import { createTestSaleTerms } from '@fineweight/core/test/saleFixtures';
import { createTestImage } from '../images';

const PHOTO_BASE64 = (await createTestImage().jpeg().toBuffer()).toString('base64');
const { photoUrls: _photoUrls, ...IMPORT_FIELDS } = createTestHoldingFields();
const WISH_FIELDS = { metal: 'silver', form: 'bar', description: 'Changed', maxPrice: '100', currency: 'USD' };
const ALERT_FIELDS = { metal: 'silver', direction: 'below', targetPrice: '10', currency: 'USD' };
const OFFER_TERMS = { type: 'price', amount: '1', currency: 'USD' };
const ANSWER_FIELDS = { amount: '1', currency: 'USD', validityMinutes: 60, note: '' };
const MEASUREMENTS = {
  name: '',
  metal: 'gold',
  form: 'coin',
  purity: '0.9999',
  weightGrams: '31.1',
  diameterMm: '30',
  lengthMm: null,
  widthMm: null,
  thicknessMm: '2.8',
  waterWeightGrams: '29.5',
};

/**
 * Returns one row for each callable:
 * - its export name;
 * - the outcome when a Premium member other than `owner` sends the request: an error code, or `accepted` when the
 *   callable addresses only the caller's own or public documents;
 * - a valid request that names the documents of `owner` wherever it takes an id;
 * - optionally `allowsInactiveUser`, `uncheckedFields` that the contract leaves to the handler, and the
 *   `oversizeLength` of a string when the default is within the contract's bounds.
 */
export function createCallableCases(owner) {
  const { uid, alertId, caseId, commentId, conversationId, eventId, holdingId, importId, listingId } = owner;
  const { offerId, postId, quoteId, receipt, replyId, requestId, saleId, submissionId, uploadId, wishId } = owner;
  const photoUrls = [owner.photoUrl];
  const listingFields = createTestListingFields({ title: 'Changed', photoUrls });
  const submission = { dealerId: uid, submissionId };
  const mutations = [{ id: createId(), holdingId, type: 'delete', updatedAt: Date.now() }];
  const reportFields = { reason: 'spam', details: '' };
  const { fxRates } = createTestPrices();

  return [
    // Account
    ['completeOnboarding', 'accepted', { displayName: 'Changed', currency: 'EUR' }, { allowsInactiveUser: true }],
    ['deleteAccount', 'accepted', {}, { allowsInactiveUser: true }],
    ['recordPurchase', 'receiptOfOtherAccount', { store: 'appStore', receipt }],
    ['markNotificationsRead', 'accepted', { notificationIds: [owner.notificationId] }],
    ['markAllNotificationsRead', 'accepted', {}],
    // Portfolio
    ['syncHoldings', 'accepted', { mutations }, { uncheckedFields: ['mutations.0.type', 'mutations.0.updatedAt'] }],
    [
      'importHoldings',
      'accepted',
      { importId, fileName: 'b.csv', rows: [{ importKey: 'row', fields: IMPORT_FIELDS }] },
    ],
    ['undoImport', 'notFound', { importId }],
    ['exportCsv', 'accepted', { kind: 'holdings', cursor: { createdAt: 0, id: holdingId } }],
    ['recordSale', 'notFound', { saleId, holdingId, ...createTestSaleTerms() }],
    ['undoSale', 'notFound', { saleId }],
    // Photos and AI
    ['uploadPhoto', 'accepted', { uploadId, base64: PHOTO_BASE64 }, { oversizeLength: 3 * MAX_PHOTO_BYTES }],
    ['removePhoto', 'accepted', { url: owner.photoUrl }],
    ['getAiStatus', 'accepted', {}],
    ['identifyItem', 'photoUnavailable', { requestId, photoUrls }],
    ['getPriceGuidance', 'accepted', { requestId, description: 'Gold Eagle', currency: 'USD' }],
    ['checkCounterfeit', 'photoUnavailable', { requestId, photoUrls, measurements: MEASUREMENTS }],
    ['deleteAiRequest', 'accepted', { requestId }],
    // Markets and events
    ['savePriceAlert', 'accepted', { alertId, fields: ALERT_FIELDS }],
    ['deletePriceAlert', 'accepted', { alertId }],
    ['setEventReminder', 'accepted', { eventId, isEnabled: false }],
    // Marketplace
    ['searchListings', 'accepted', { criteria: DEFAULT_SEARCH_CRITERIA, fxRates, cursor: null }],
    ['createListing', 'forbidden', { listingId, holdingId, fields: listingFields }],
    ['updateListing', 'forbidden', { listingId, fields: listingFields }],
    ['markListingSold', 'forbidden', { listingId }],
    ['deleteListing', 'forbidden', { listingId }],
    ['saveWishItem', 'accepted', { wishId, fields: WISH_FIELDS }],
    // Messages
    ['openConversation', 'accepted', { listingId }],
    ['sendMessage', 'forbidden', { conversationId, messageId: createId(), text: 'Hello', photoUrls }],
    ['markConversationRead', 'forbidden', { conversationId, readCount: 1 }],
    ['makeOffer', 'forbidden', { conversationId, offerId: createId(), terms: OFFER_TERMS, counteredOfferId: offerId }],
    ['respondToOffer', 'forbidden', { conversationId, offerId, action: 'decline' }],
    ['saveReply', 'accepted', { replyId, text: 'Changed' }],
    ['deleteSavedReply', 'accepted', { replyId }],
    // Dealers
    ['applyAsDealer', 'accepted', { submissionId, ...createTestApplicationFields({ businessName: 'Changed' }) }],
    ['requestQuote', 'forbidden', { quoteId, dealerId: uid, direction: 'sell', items: 'Changed', quantity: 2 }],
    ['answerQuote', 'forbidden', { quoteId, answerId: createId(), ...ANSWER_FIELDS }],
    ['closeQuote', 'forbidden', { quoteId }],
    // Community
    ['savePost', 'forbidden', { postId, category: 'markets', body: 'Changed', photoUrls }],
    ['deletePost', 'forbidden', { postId }],
    ['saveComment', 'forbidden', { postId, commentId, body: 'Changed' }],
    ['deleteComment', 'forbidden', { postId, commentId }],
    ['setLike', 'accepted', { postId, isLiked: false }],
    ['submitReport', 'accepted', { target: { targetType: 'post', targetId: postId }, fields: reportFields }],
    // Admin
    ['approveDealer', 'forbidden', submission],
    ['rejectDealer', 'forbidden', { ...submission, reason: 'The registration is unknown.' }],
    ['revokeDealer', 'forbidden', { ...submission, reason: 'The registration has lapsed.' }],
    ['resolveReportCase', 'forbidden', { actionId: createId(), caseId, resolution: 'suspend' }],
    ['liftSuspension', 'forbidden', { actionId: createId(), uid }],
    ['writeEvent', 'forbidden', { eventId, fields: createTestEventFields({ name: 'Changed' }) }],
    ['deleteEvent', 'forbidden', { eventId }],
  ].map(([name, otherMemberOutcome, request, options]) => ({ name, otherMemberOutcome, request, ...options }));
}
