import type { QuoteAnswer, QuoteRequestFields } from '@fineweight/core/dealers/quote';
import type { Conversation } from '@fineweight/core/messages/conversation';
import type { Message, MessageContent } from '@fineweight/core/messages/message';

import { DAY_MS, MINUTE_MS } from '@fineweight/core/common/time';
import { getQuoteRequestPath } from '@fineweight/core/dealers/quote';
import { createConversation } from '@fineweight/core/messages/conversation';
import { getMessagePath } from '@fineweight/core/messages/message';
import { createOffer } from '@fineweight/core/messages/offer';
import { getSavedReplyPath } from '@fineweight/core/messages/savedReply';
import { createTestQuote } from '@fineweight/core/test/dealerFixtures';
import { createListingConversation, createPriceTerms, createTextContent } from '@fineweight/core/test/messageFixtures';
import { getReference } from '../../src/common/firebase';
import { readListing } from '../../src/marketplace/listingStatus';
import { storeConversation } from '../storeConversation';
import { SAMPLE_MEMBERS, TEST_LOGINS } from '../testLogins';
import { getSampleId } from './sampleId';
import { storeSamplePhoto } from './samplePhotos';

type SampleMessage = [senderId: string, ageMinutes: number, content: MessageContent];

const MINUTES_PER_DAY = DAY_MS / MINUTE_MS;
const { free, premium, dealer } = TEST_LOGINS;

const SAVED_REPLIES = ['Yes, it is still available.', 'I ship insured and tracked within two working days of payment.'];

function getSampleMessageId(conversationId: string, index: number): string {
  return getSampleId(`message/${conversationId}/${index}`);
}

function storeSampleConversation(conversation: Conversation, samples: SampleMessage[]): Promise<void> {
  const messages = samples.map(([senderId, ageMinutes, content], index): Message => ({
    ...content,
    id: getSampleMessageId(conversation.id, index),
    senderId,
    sequence: index + 1,
    createdAt: Date.now() - ageMinutes * MINUTE_MS,
  }));
  return storeConversation(conversation, messages);
}

async function createSampleConversation(buyerId: string, listingIndex: number): Promise<Conversation> {
  return createListingConversation(buyerId, await readListing(getSampleId(`listing/${listingIndex}`)));
}

async function seedNegotiation(): Promise<void> {
  const conversation = await createSampleConversation(free.uid, 0);
  const getMessageId = (index: number): string => getSampleMessageId(conversation.id, index);
  const photoUrl = await storeSamplePhoto({
    uid: dealer.uid,
    documentPath: getMessagePath(conversation.id, getMessageId(1)),
    metal: 'gold',
    form: 'coin',
    label: '1 OZ .9999',
  });
  const counterTerms = createPriceTerms('4280');
  const offer = createOffer(getMessageId(3), dealer.uid, counterTerms, Date.now() - 12 * MINUTE_MS);
  await storeSampleConversation({ ...conversation, offer }, [
    [free.uid, 48, createTextContent('Is this still available? Any rim marks?')],
    [dealer.uid, 41, createTextContent('It is, and the rim is clean. Here it is on the scale.', [photoUrl])],
    [free.uid, 25, { kind: 'offer', terms: createPriceTerms('4240'), counteredOfferId: null }],
    [dealer.uid, 12, { kind: 'offer', terms: counterTerms, counteredOfferId: getMessageId(2) }],
  ]);
}

async function seedQuestions(): Promise<void> {
  await storeSampleConversation(await createSampleConversation(premium.uid, 1), [
    [premium.uid, MINUTES_PER_DAY + 90, createTextContent('Does the bar have a serial number?')],
    [free.uid, MINUTES_PER_DAY + 70, createTextContent('It does, stamped on the back.')],
    [premium.uid, 190, createTextContent('Great. Could we meet at the show on Saturday?')],
  ]);
  await storeSampleConversation(await createSampleConversation(free.uid, 3), [
    [free.uid, 4 * MINUTES_PER_DAY + 30, createTextContent('Is the assay card still sealed?')],
    [SAMPLE_MEMBERS.barHound.uid, 4 * MINUTES_PER_DAY + 20, createTextContent('Sealed, with no creases.')],
    [free.uid, 4 * MINUTES_PER_DAY, createTextContent("Thanks, I'll think it over.")],
  ]);
}

async function seedQuote(
  [requesterId, dealerId]: [string, string],
  request: QuoteRequestFields,
  price: Pick<QuoteAnswer, 'amount' | 'note'> | null,
): Promise<void> {
  const id = getSampleId(`quote/${requesterId}/${dealerId}`);
  const createdAt = Date.now() - 320 * MINUTE_MS;
  const validUntil = Date.now() + DAY_MS;
  const answer: QuoteAnswer | null = price && { ...price, id: getSampleMessageId(id, 1), currency: 'USD', validUntil };
  const status = answer ? 'answered' : 'open';
  await getReference(getQuoteRequestPath(id)).set(
    createTestQuote({ ...request, id, requesterId, dealerId, status, answer, createdAt }),
  );

  const samples: SampleMessage[] = [[requesterId, 320, { kind: 'quoteRequest', request }]];
  if (answer) samples.push([dealerId, 280, { kind: 'quoteAnswer', answer }]);
  const subject = { quoteId: id, quoteItems: request.items };
  await storeSampleConversation(createConversation(id, [requesterId, dealerId], subject, createdAt), samples);
}

async function seedSavedReplies(): Promise<void> {
  for (const { uid } of [premium, dealer]) {
    for (const [index, text] of SAVED_REPLIES.entries()) {
      const id = getSampleId(`savedReply/${index}`);
      await getReference(getSavedReplyPath(uid, id)).set({ id, text, createdAt: index });
    }
  }
}

export async function seedMessages(): Promise<void> {
  await seedNegotiation();
  await seedQuestions();
  await seedQuote(
    [free.uid, SAMPLE_MEMBERS.oldMill.uid],
    { direction: 'buy', items: '1 oz Silver Britannias, any year', quantity: 25 },
    { amount: '1665', note: 'In a mint tube, insured shipping included.' },
  );
  await seedQuote(
    [premium.uid, dealer.uid],
    { direction: 'sell', items: 'Gold Sovereigns, mixed dates', quantity: 4 },
    null,
  );
  await seedSavedReplies();
}
