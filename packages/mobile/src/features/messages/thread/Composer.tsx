import type { ReactNode } from 'react';
import type { MessageInput } from '../outbox';

import ImageIcon from 'lucide-react-native/icons/image';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_MESSAGE_LENGTH, MAX_MESSAGE_PHOTOS } from '@fineweight/core/messages/message';
import { IconButton } from '../../../ui/Button';
import { TextBox } from '../../../ui/form/TextField';
import { Icon } from '../../../ui/Icon';
import { Column, Row } from '../../../ui/Stack';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useRequirePremium } from '../../membership/useRequirePremium';
import { Photo } from '../../photos/Photo';
import { usePickPhotos } from '../../photos/usePickPhotos';
import { SavedReplySheet } from '../savedReplies/SavedReplySheet';
import { useDraftText } from './useDraftText';

export interface ComposerProps {
  conversationId: string;
  onSend: (input: MessageInput) => void;
}

export function Composer({ conversationId, onSend }: ComposerProps): ReactNode {
  const { colors } = useTheme();
  const pickPhotos = usePickPhotos();
  const requirePremium = useRequirePremium();
  const [text, setText] = useDraftText(conversationId);
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const [isReplySheetOpen, setIsReplySheetOpen] = useState(false);

  async function addPhotos(): Promise<void> {
    const pickedUris = await pickPhotos(MAX_MESSAGE_PHOTOS - photoUris.length);
    setPhotoUris((uris) => [...uris, ...pickedUris].slice(0, MAX_MESSAGE_PHOTOS));
  }

  async function openSavedReplies(): Promise<void> {
    if (await requirePremium('savedReplies')) setIsReplySheetOpen(true);
  }

  function sendInput(): void {
    onSend({ text: text.trim(), photoUris });
    setText('');
    setPhotoUris([]);
  }

  const savedRepliesButton = (
    <IconButton label="Saved replies" icon={MessageSquareText} color="textMuted" onPress={openSavedReplies} />
  );
  return (
    <Column gap="sm" style={[styles.bar, { borderColor: colors.border }]}>
      {photoUris.length > 0 && (
        <Row gap="sm" style={styles.photos}>
          {photoUris.map((uri, index) => (
            <Touchable
              key={uri}
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => setPhotoUris(photoUris.filter((otherUri) => otherUri !== uri))}
            >
              <Photo url={uri} rendition="thumbnail" style={styles.photo} />
              <View style={[styles.removeMark, { backgroundColor: colors.background }]}>
                <Icon icon={X} size={12} />
              </View>
            </Touchable>
          ))}
        </Row>
      )}
      <Row align="flex-end">
        <IconButton
          label="Add a photo"
          icon={ImageIcon}
          color="textMuted"
          isDisabled={photoUris.length >= MAX_MESSAGE_PHOTOS}
          onPress={addPhotos}
        />
        <Column fill>
          <TextBox
            multiline
            label="Message"
            placeholder="Message"
            maxLength={MAX_MESSAGE_LENGTH}
            value={text}
            onChangeText={setText}
            trailing={text ? null : savedRepliesButton}
            style={styles.input}
          />
        </Column>
        <IconButton
          label="Send"
          icon={SendHorizontal}
          color="accentText"
          isDisabled={!text.trim() && photoUris.length === 0}
          onPress={sendInput}
        />
      </Row>
      {isReplySheetOpen && <SavedReplySheet onChoose={setText} onClose={() => setIsReplySheetOpen(false)} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, paddingHorizontal: SPACING.xs, paddingVertical: SPACING.sm },
  input: { maxHeight: 132, minHeight: 0 },
  photo: { borderRadius: RADIUS.input, height: 60, width: 60 },
  photos: { paddingHorizontal: SPACING.md },
  removeMark: { borderRadius: 9, padding: 3, position: 'absolute', right: 3, top: 3 },
});
