import type { ReactNode } from 'react';
import type { PendingMessage } from './useOutbox';

import RotateCw from 'lucide-react-native/icons/rotate-cw';

import { TextButton } from '../../../ui/Button';
import { usePrompts } from '../../../ui/prompts';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { MessageBubble } from './MessageBubble';

export interface PendingBubbleProps {
  message: PendingMessage;
  onRetry: () => void;
  onDiscard: () => void;
}

export function PendingBubble({ message, onRetry, onDiscard }: PendingBubbleProps): ReactNode {
  const { confirmAction } = usePrompts();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Delete this message?',
      message: "It hasn't been sent.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) onDiscard();
  }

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
          <TextButton
            label="Delete"
            accessibilityLabel="Delete unsent message"
            color="textMuted"
            onPress={confirmDiscard}
          />
          <TextButton label="Not sent · Tap to retry" color="loss" trailingIcon={RotateCw} onPress={onRetry} />
        </Row>
      )}
    </Column>
  );
}
