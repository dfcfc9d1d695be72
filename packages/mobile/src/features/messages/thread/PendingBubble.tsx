import type { ReactNode } from 'react';
import type { PendingMessage } from './useOutbox';

import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { TextButton } from '../../../ui/Button';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { MessageBubble } from './MessageBubble';

export interface PendingBubbleProps {
  message: PendingMessage;
  onRetry: () => void;
  onDiscard: () => void;
}

export function PendingBubble({ message, onRetry, onDiscard }: PendingBubbleProps): ReactNode {
  return (
    <Column>
      <MessageBubble isOwn senderName="You" text={message.text} photoUrls={message.photoUris} />
      {message.status === 'sending' && (
        <Text variant="caption" color="textMuted" align="right">
          Sending
        </Text>
      )}
      {message.status === 'failed' && (
        <Row gap="lg" justify="flex-end">
          <TextButton label="Delete" accessibilityLabel="Delete unsent message" color="textMuted" onPress={onDiscard} />
          <TextButton label="Not sent · Tap to retry" color="loss" trailingIcon={RotateCw} onPress={onRetry} />
        </Row>
      )}
    </Column>
  );
}
