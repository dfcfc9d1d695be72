import type { CallableContract } from '../common/callable';
import type { Message } from './message';

import { z } from 'zod';

import { documentIdSchema, idSchema } from '../common/id';
import { photoUrlSchema } from '../photos/photoUrl';
import { MAX_MESSAGE_LENGTH, MAX_MESSAGE_PHOTOS } from './message';
import { OFFER_ACTIONS, offerTermsSchema } from './offer';
import { savedReplyFieldsSchema } from './savedReply';

const conversationReferenceSchema = z.object({ conversationId: documentIdSchema });
export type ConversationReference = z.infer<typeof conversationReferenceSchema>;

const openConversationSchema = z.object({ listingId: documentIdSchema });

export const openConversationContract: CallableContract<typeof openConversationSchema, ConversationReference> = {
  name: 'openConversation',
  requestSchema: openConversationSchema,
};

const sendMessageSchema = conversationReferenceSchema
  .extend({
    messageId: idSchema,
    text: z.string().trim().max(MAX_MESSAGE_LENGTH),
    photoUrls: z.array(photoUrlSchema).max(MAX_MESSAGE_PHOTOS),
  })
  .refine(({ text, photoUrls }) => text.length > 0 || photoUrls.length > 0, 'text and photoUrls are both empty.');

export const sendMessageContract: CallableContract<typeof sendMessageSchema, Message> = {
  name: 'sendMessage',
  requestSchema: sendMessageSchema,
};

const markConversationReadSchema = conversationReferenceSchema.extend({ readCount: z.int().min(0) });

export const markConversationReadContract: CallableContract<typeof markConversationReadSchema, null> = {
  name: 'markConversationRead',
  requestSchema: markConversationReadSchema,
};

const makeOfferSchema = conversationReferenceSchema.extend({
  offerId: idSchema,
  terms: offerTermsSchema,
  counteredOfferId: idSchema.nullable(),
});

export const makeOfferContract: CallableContract<typeof makeOfferSchema, null> = {
  name: 'makeOffer',
  requestSchema: makeOfferSchema,
};

const respondToOfferSchema = conversationReferenceSchema.extend({ offerId: idSchema, action: z.enum(OFFER_ACTIONS) });

export const respondToOfferContract: CallableContract<typeof respondToOfferSchema, null> = {
  name: 'respondToOffer',
  requestSchema: respondToOfferSchema,
};

const replyReferenceSchema = z.object({ replyId: idSchema });
const saveReplySchema = replyReferenceSchema.extend(savedReplyFieldsSchema.shape);

export const saveReplyContract: CallableContract<typeof saveReplySchema, null> = {
  name: 'saveReply',
  requestSchema: saveReplySchema,
};

export const deleteSavedReplyContract: CallableContract<typeof replyReferenceSchema, null> = {
  name: 'deleteSavedReply',
  requestSchema: replyReferenceSchema,
};
