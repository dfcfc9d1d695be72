export { markConversationRead, openConversation, sendMessage } from './conversations';
export { makeOffer, respondToOffer } from './offers';
export { deleteSavedReply, saveReply } from './savedReplies';
