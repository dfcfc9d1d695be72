import {
  createBlockedUsersQuery,
  createConversationsQuery,
  createListingDealQuery,
  createMessagesQuery,
  createSavedRepliesQuery,
  createUnreadConversationsQuery,
} from '../../src/messages/queries';

export const querySamples = {
  createConversationsQuery: [createConversationsQuery('uid')],
  createUnreadConversationsQuery: [createUnreadConversationsQuery('uid')],
  createListingDealQuery: [createListingDealQuery('uid', 'listingId')],
  createMessagesQuery: [createMessagesQuery('conversationId')],
  createBlockedUsersQuery: [createBlockedUsersQuery('uid')],
  createSavedRepliesQuery: [createSavedRepliesQuery('uid')],
};

export const unindexedFields = [
  'conversations.listing',
  'conversations.offer',
  'conversations.lastMessage',
  'conversations.readStates',
  'messages.text',
  'savedReplies.text',
];
