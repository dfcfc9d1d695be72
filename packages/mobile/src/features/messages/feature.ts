import type { SavedReply } from '@fineweight/core/messages/savedReply';
import type { Feature } from '../../ui/navigation';

import MessageCircle from 'lucide-react-native/icons/message-circle';

import { MODAL_OPTIONS } from '../../ui/navigation';
import { BlockedMembersScreen } from './BlockedMembersScreen';
import { MessagesScreen } from './list/MessagesScreen';
import { MessageSync } from './MessageSync';
import { OfferFormScreen } from './offers/OfferFormScreen';
import { SavedRepliesScreen } from './savedReplies/SavedRepliesScreen';
import { SavedReplyFormScreen } from './savedReplies/SavedReplyFormScreen';
import { ConversationScreen } from './thread/ConversationScreen';
import { UnreadBadge } from './UnreadBadge';

declare global {
  interface AppRoutes {
    Conversation: { conversationId: string };
    OfferForm: { conversationId: string; counteredOfferId?: string };
    BlockedMembers: undefined;
    SavedReplies: undefined;
    /** Without `reply` the form adds one. */
    SavedReplyForm: { reply?: SavedReply };
  }
}

export const messagesFeature: Feature = {
  tab: { name: 'Messages', icon: MessageCircle, component: MessagesScreen, Badge: UnreadBadge },
  screens: {
    Conversation: { component: ConversationScreen },
    OfferForm: { component: OfferFormScreen, options: MODAL_OPTIONS },
    BlockedMembers: { component: BlockedMembersScreen },
    SavedReplies: { component: SavedRepliesScreen },
    SavedReplyForm: { component: SavedReplyFormScreen, options: MODAL_OPTIONS },
  },
  SessionTasks: MessageSync,
};
