import type { EpochMs } from '@fineweight/core/common/time';
import type { Conversation } from '@fineweight/core/messages/conversation';
import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { summarizeMessage } from '@fineweight/core/messages/message';
import { formatMoney } from '../../../ui/formatNumber';
import { Row } from '../../../ui/Stack';
import { CountBadge, Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { useSession } from '../../auth/session';
import { AvatarRow } from '../AvatarRow';
import { useBlockedUids } from '../blockedMembers';
import { CounterpartName } from '../CounterpartName';
import { formatListTime } from '../formatMessageTime';
import { useConversationCounterpart } from '../useCounterpart';

export interface ConversationRowProps {
  conversation: Conversation;
  unreadCount: number;
  hasUnsentMessage: boolean;
  now: EpochMs;
  onPress: () => void;
}

function formatPreview({ lastMessage }: Conversation, uid: string): string {
  if (!lastMessage) return 'No messages yet';
  return `${lastMessage.senderId === uid ? 'You: ' : ''}${summarizeMessage(lastMessage, formatMoney)}`;
}

export function ConversationRow({
  conversation,
  unreadCount,
  hasUnsentMessage,
  now,
  onPress,
}: ConversationRowProps): ReactNode {
  const { uid } = useSession();
  const counterpart = useConversationCounterpart(conversation);
  const isBlocked = useBlockedUids().has(counterpart.uid);
  const { listing, quoteItems, lastMessageAt, createdAt } = conversation;
  const isUnread = unreadCount > 0;

  return (
    <AvatarRow name={counterpart.name} avatarUrl={counterpart.avatarUrl} onPress={onPress}>
      <Row gap="sm">
        <CounterpartName counterpart={counterpart} />
        <Text variant="secondary" color={isUnread ? 'accentText' : 'textMuted'}>
          {formatListTime(lastMessageAt ?? createdAt, now)}
        </Text>
      </Row>
      <Text variant="secondaryMedium" color="textMuted" numberOfLines={1}>
        {listing?.title ?? `Quote · ${quoteItems}`}
      </Text>
      <Row gap="sm">
        <Text
          variant={isUnread ? 'secondaryMedium' : 'secondary'}
          color={isUnread ? 'text' : 'textMuted'}
          numberOfLines={1}
          style={styles.preview}
        >
          {isBlocked ? 'You blocked this member' : formatPreview(conversation, uid)}
        </Text>
        {hasUnsentMessage && <Tag label="Not sent" tone="loss" />}
        <CountBadge count={unreadCount} />
      </Row>
    </AvatarRow>
  );
}

const styles = StyleSheet.create({ preview: { flex: 1 } });
