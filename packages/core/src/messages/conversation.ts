import type { DocumentPath } from '../common/query';
import type { EpochMs } from '../common/time';
import type { ListingSummary } from '../marketplace/listing';
import type { Message } from './message';
import type { Offer } from './offer';

/** Two counters that only rise. Their difference stays exact when a read receipt races with a new message. */
export interface ReadState {
  receivedCount: number;
  readCount: number;
}

export interface Conversation {
  id: string;
  /** The buyer or requester, then the seller or dealer. */
  participantIds: [string, string];
  listingId: string | null;
  /** A copy, because the participants cannot read a removed listing. */
  listing: ListingSummary | null;
  quoteId: string | null;
  /** The items of the quote request. */
  quoteItems: string | null;
  /** The latest offer. Only it can change. */
  offer: Offer | null;
  lastMessage: Message | null;
  /** Null until the first message, which keeps an empty conversation out of both lists. */
  lastMessageAt: EpochMs | null;
  readStates: Record<string, ReadState>;
  /** The participants with unread messages. It is derived from `readStates`, for the badge's query. */
  unreadUids: string[];
  createdAt: EpochMs;
}

export const CONVERSATIONS_PATH = 'conversations';

const INITIAL_READ_STATE: ReadState = { receivedCount: 0, readCount: 0 };

export function getConversationPath(conversationId: string): DocumentPath<Conversation> {
  return `${CONVERSATIONS_PATH}/${conversationId}`;
}

/** The derived id is what limits a buyer to one conversation for each listing. */
export function getListingConversationId(listingId: string, buyerId: string): string {
  return `${listingId}_${buyerId}`;
}

export type ConversationSubject = Partial<Pick<Conversation, 'listingId' | 'listing' | 'quoteId' | 'quoteItems'>>;

export function createConversation(
  id: string,
  participantIds: [string, string],
  subject: ConversationSubject,
  now: EpochMs,
): Conversation {
  return {
    id,
    participantIds,
    listingId: null,
    listing: null,
    quoteId: null,
    quoteItems: null,
    ...subject,
    offer: null,
    lastMessage: null,
    lastMessageAt: null,
    readStates: {},
    unreadUids: [],
    createdAt: now,
  };
}

export function getCounterpartId({ participantIds: [firstUid, secondUid] }: Conversation, uid: string): string {
  return uid === firstUid ? secondUid : firstUid;
}

export function getReadState({ readStates }: Conversation, uid: string): ReadState {
  return readStates[uid] ?? INITIAL_READ_STATE;
}

export function getUnreadCount(conversation: Conversation, uid: string): number {
  const { receivedCount, readCount } = getReadState(conversation, uid);
  return receivedCount - readCount;
}

function withReadState(conversation: Conversation, uid: string, readState: ReadState): Conversation {
  const updated = { ...conversation, readStates: { ...conversation.readStates, [uid]: readState } };
  const unreadUids = updated.participantIds.filter((participantId) => getUnreadCount(updated, participantId) > 0);
  return { ...updated, unreadUids };
}

export function withMessage(conversation: Conversation, message: Message): Conversation {
  const recipientId = getCounterpartId(conversation, message.senderId);
  const { receivedCount, readCount } = getReadState(conversation, recipientId);
  const updated = { ...conversation, lastMessage: message, lastMessageAt: message.createdAt };
  return withReadState(updated, recipientId, { receivedCount: receivedCount + 1, readCount });
}

/** Marks the first `readCount` received messages as read. A late or repeated receipt changes nothing. */
export function withReadCount(conversation: Conversation, uid: string, readCount: number): Conversation {
  const { receivedCount, readCount: storedReadCount } = getReadState(conversation, uid);
  return withReadState(conversation, uid, {
    receivedCount,
    readCount: Math.max(storedReadCount, Math.min(readCount, receivedCount)),
  });
}
