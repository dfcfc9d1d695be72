import { getReportCaseId } from '@fineweight/core/admin/report';
import { createId } from '@fineweight/core/common/id';
import { PRODUCT_IDS } from '@fineweight/core/membership/products';
import { createHoldingRecord } from '@fineweight/core/portfolio/holdingMutation';
import { createTestApplicationFields } from '@fineweight/core/test/dealerFixtures';
import { createTestEventFields } from '@fineweight/core/test/eventFixtures';
import { createTestHoldingFields } from '@fineweight/core/test/fixtures';
import { createTestListingFields } from '@fineweight/core/test/listingFixtures';
import { createTestSaleTerms } from '@fineweight/core/test/saleFixtures';
import * as functions from '../../dev/functions';
import { storeHoldings } from '../../dev/storeHoldings';
import { storeQuote } from '../../src/markets/storeQuote';
import { sendNotification } from '../../src/notifications/sendNotification';
import { addComment, reportAs } from '../community';
import { createTestQuote } from '../fakePriceSource';
import { invokeAs } from '../invokeAs';
import { uploadTestPhoto } from '../photos';
import { createTestUser } from '../users';

/** Appears only in documents that other members must not read. */
export const PRIVATE_TEXT = 'Private note';

async function storePrivateDocuments(uid, accountToken, eventId) {
  const [holdingId, saleId, importId, alertId, replyId, requestId, notificationId] = Array.from({ length: 7 }, () =>
    createId(),
  );
  const fields = createTestHoldingFields({ name: PRIVATE_TEXT, quantity: 5 });
  const alertFields = { metal: 'gold', direction: 'above', targetPrice: '9000', currency: 'USD' };
  const purchase = { id: createId(), productId: PRODUCT_IDS.monthly, accountToken, purchasedAt: Date.now() };
  const receipt = JSON.stringify(purchase);
  const description = `Silver Eagle. ${PRIVATE_TEXT}`;

  await invokeAs(uid, functions.recordPurchase, { store: 'appStore', receipt });
  await storeHoldings(uid, [createHoldingRecord(holdingId, fields, 1)]);
  await invokeAs(uid, functions.recordSale, { saleId, holdingId, ...createTestSaleTerms() });
  await invokeAs(uid, functions.importHoldings, { importId, fileName: 'a.csv', rows: [{ importKey: 'row', fields }] });
  await invokeAs(uid, functions.savePriceAlert, { alertId, fields: alertFields });
  await invokeAs(uid, functions.saveReply, { replyId, text: PRIVATE_TEXT });
  await invokeAs(uid, functions.setEventReminder, { eventId, isEnabled: true });
  await invokeAs(uid, functions.getPriceGuidance, { requestId, description, currency: 'USD' });
  await sendNotification(uid, { id: notificationId, category: 'account', title: PRIVATE_TEXT, body: '', link: null });
  return { receipt, holdingId, saleId, importId, alertId, replyId, requestId, notificationId };
}

async function storePublicDocuments(uid, admin) {
  const [postId, listingId, wishId, submissionId] = Array.from({ length: 4 }, () => createId());
  const listingFields = createTestListingFields({ photoUrls: [await uploadTestPhoto(uid)] });
  const wishFields = { metal: 'gold', form: 'coin', description: 'Sovereign', maxPrice: null, currency: 'USD' };

  await invokeAs(uid, functions.savePost, { postId, category: 'pickup', body: 'Original post', photoUrls: [] });
  await invokeAs(uid, functions.setLike, { postId, isLiked: true });
  await invokeAs(uid, functions.createListing, { listingId, holdingId: null, fields: listingFields });
  await invokeAs(uid, functions.saveWishItem, { wishId, fields: wishFields });
  await invokeAs(uid, functions.applyAsDealer, { submissionId, ...createTestApplicationFields() });
  await invokeAs(admin, functions.approveDealer, { dealerId: uid, submissionId });
  return { postId, listingId, wishId, submissionId, commentId: await addComment(uid, postId) };
}

async function storeThreads(uid, buyer, listingId) {
  const [offerId, quoteId] = [createId(), createId()];
  const terms = { type: 'price', amount: '4000', currency: 'USD' };
  const quoteFields = { direction: 'buy', items: PRIVATE_TEXT, quantity: 1 };

  const { conversationId } = await invokeAs(buyer, functions.openConversation, { listingId });
  await invokeAs(buyer, functions.makeOffer, { conversationId, offerId, terms, counteredOfferId: null });
  await invokeAs(buyer, functions.requestQuote, { quoteId, dealerId: uid, ...quoteFields });
  return { conversationId, offerId, quoteId };
}

/** Creates a Premium dealer with one document of each kind that a callable can address, and returns their ids. */
export async function storeOwnerDocuments() {
  const [accountToken, eventId, uploadId] = Array.from({ length: 3 }, () => createId());
  const [uid, buyer, admin] = await Promise.all([
    createTestUser({ id: accountToken }),
    createTestUser(),
    createTestUser({ role: 'admin' }),
  ]);
  await storeQuote(createTestQuote(Date.now()));
  await invokeAs(admin, functions.writeEvent, { eventId, fields: createTestEventFields() });

  const photoUrl = await uploadTestPhoto(uid, uploadId);
  const privateIds = await storePrivateDocuments(uid, accountToken, eventId);
  const publicIds = await storePublicDocuments(uid, admin);
  const threadIds = await storeThreads(uid, buyer, publicIds.listingId);
  const reportTarget = { targetType: 'user', targetId: uid };
  await reportAs(buyer, reportTarget);
  const caseId = getReportCaseId(reportTarget);
  return { uid, eventId, uploadId, photoUrl, caseId, ...privateIds, ...publicIds, ...threadIds };
}
