import {
  createBlockedUsersQuery,
  createConversationsQuery,
  createMessagesQuery,
  createSavedRepliesQuery,
  createUnreadConversationsQuery,
} from '../../src/messages/queries';

export const querySamples = {
  createConversationsQuery: [createConversationsQuery('uid')],
  createUnreadConversationsQuery: [createUnreadConversationsQuery('uid')],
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
