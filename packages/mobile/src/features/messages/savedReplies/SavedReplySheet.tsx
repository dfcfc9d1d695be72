import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { createSavedRepliesQuery } from '@fineweight/core/messages/queries';
import { useLiveQuery } from '../../../services/backend/useLiveData';
import { Button } from '../../../ui/Button';
import { ListRow } from '../../../ui/ListRow';
import { useAppNavigation } from '../../../ui/navigation';
import { RemoteContent } from '../../../ui/RemoteContent';
import { Sheet } from '../../../ui/Sheet';
import { ListSkeleton } from '../../../ui/Skeleton';
import { Text } from '../../../ui/Text';
import { SPACING } from '../../../ui/theme';
import { useSession } from '../../auth/session';

export interface SavedReplySheetProps {
  onChoose: (text: string) => void;
  onClose: () => void;
}

/** Open while it is mounted, so that the replies are read only when the user asks for them. */
export function SavedReplySheet({ onChoose, onClose }: SavedReplySheetProps): ReactNode {
  const navigation = useAppNavigation();
  const replies = useLiveQuery(createSavedRepliesQuery(useSession().uid));

  function chooseReply(text: string): void {
    onClose();
    onChoose(text);
  }

  function manageReplies(): void {
    onClose();
    navigation.navigate('SavedReplies');
  }

  return (
    <Sheet isOpen title="Saved replies" onClose={onClose}>
      <RemoteContent remote={replies} skeleton={<ListSkeleton rowCount={2} />}>
        {(items) =>
          items.length === 0 ? (
            <Text color="textMuted">Save the answers you give often, such as your shipping terms.</Text>
          ) : (
            <View style={styles.rows}>
              {items.map(({ id, text }) => (
                <ListRow key={id} title={text} trailing={null} onPress={() => chooseReply(text)} />
              ))}
            </View>
          )
        }
      </RemoteContent>
      <Button label="Manage saved replies" variant="secondary" onPress={manageReplies} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -SPACING.lg } });
