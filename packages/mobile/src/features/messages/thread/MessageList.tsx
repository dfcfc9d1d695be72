import type { Message } from '@fineweight/core/messages/message';
import type { ReactElement, ReactNode, Ref } from 'react';
import type { LivePagedItems } from '../../../services/backend/useLivePages';
import type { MessageContext } from './StoredMessage';
import type { Outbox, PendingMessage } from './useOutbox';

import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';

import { needsTimeSeparator } from '@fineweight/core/messages/timeline';
import { TextButton } from '../../../ui/Button';
import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { SPACING, useTheme } from '../../../ui/theme';
import { formatDayAndTime } from '../formatMessageTime';
import { PendingBubble } from './PendingBubble';
import { StoredMessage } from './StoredMessage';

/** A new message moves the list only when the user is within this many points of the newest. */
const FOLLOW_DISTANCE = 120;

export type MessageListHandle = FlatList<Message | PendingMessage>;

export interface MessageListProps {
  /** Newest first. */
  history: LivePagedItems<Message>;
  outbox: Outbox;
  context: MessageContext;
  /** Shown after the newest message. */
  trailing: ReactElement | null;
  ref: Ref<MessageListHandle>;
}

/** The list is inverted, so that it opens at the newest message and older pages add to its end. */
export function MessageList({ history, outbox, context, trailing, ref }: MessageListProps): ReactNode {
  const { colors } = useTheme();
  const items = [...[...outbox.pendingMessages].reverse(), ...history.items];

  function renderItem(item: Message | PendingMessage, index: number): ReactElement {
    return (
      <Column style={styles.item}>
        {needsTimeSeparator(item.createdAt, items[index + 1]?.createdAt) && (
          <Text variant="secondary" color="textMuted" align="center" style={styles.separator}>
            {formatDayAndTime(item.createdAt, context.now)}
          </Text>
        )}
        {'kind' in item ? (
          <StoredMessage message={item} context={context} />
        ) : (
          <PendingBubble
            message={item}
            onRetry={() => outbox.retryMessage(item.id)}
            onDiscard={() => outbox.discardMessage(item.id)}
          />
        )}
      </Column>
    );
  }

  const historyLoader = history.hasLoadMoreFailed ? (
    <TextButton label="Load earlier messages" onPress={history.loadMore} />
  ) : (
    <ActivityIndicator aria-label="Loading earlier messages" color={colors.textMuted} style={styles.separator} />
  );

  return (
    <FlatList
      ref={ref}
      inverted
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => renderItem(item, index)}
      initialNumToRender={20}
      ListHeaderComponent={trailing}
      ListFooterComponent={history.hasMore ? historyLoader : null}
      onEndReached={history.hasLoadMoreFailed ? undefined : history.loadMore}
      onEndReachedThreshold={0.3}
      maintainVisibleContentPosition={{ minIndexForVisible: 0, autoscrollToTopThreshold: FOLLOW_DISTANCE }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  item: { paddingVertical: SPACING.xs },
  separator: { paddingBottom: SPACING.md, paddingTop: SPACING.xs },
});
