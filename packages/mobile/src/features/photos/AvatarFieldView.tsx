import type { ReactNode } from 'react';

import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { TextButton } from '../../ui/Button';
import { getErrorMessage } from '../../ui/errorMessages';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE, useTheme } from '../../ui/theme';
import { Avatar } from './Avatar';
import { usePickPhotos } from './usePickPhotos';

export interface AvatarFieldViewProps {
  name: string;
  url: string | null;
  /** Takes a `local:` URI, or null to remove the avatar. */
  onSave: (uri: string | null) => Promise<void>;
}

export function AvatarFieldView({ name, url, onSave }: AvatarFieldViewProps): ReactNode {
  const { colors } = useTheme();
  const pickPhotos = usePickPhotos();
  const [draft, setDraft] = useState<{ uri: string | null; error?: unknown }>();

  async function saveAvatar(uri: string | null): Promise<void> {
    setDraft({ uri });
    await onSave(uri).then(
      () => setDraft(undefined),
      (error: unknown) => setDraft({ uri, error }),
    );
  }

  async function pickAvatar(): Promise<void> {
    const [uri] = await pickPhotos(1);
    if (uri) await saveAvatar(uri);
  }

  return (
    <Column align="center" gap="xs">
      <Avatar name={name} url={draft?.uri ?? url} size={88} />
      {draft && !draft.error ? (
        <ActivityIndicator aria-label="Saving photo" color={colors.textMuted} style={styles.spinner} />
      ) : (
        <Row gap="xl">
          {draft && <TextButton label="Retry" onPress={() => saveAvatar(draft.uri)} />}
          <TextButton label={url ? 'Change photo' : 'Add photo'} onPress={pickAvatar} />
          {url && !draft && <TextButton label="Remove photo" color="loss" onPress={() => saveAvatar(null)} />}
        </Row>
      )}
      {draft?.error ? (
        <Text role="alert" variant="secondary" color="loss" align="center">
          {getErrorMessage(draft.error)}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({ spinner: { height: MIN_TOUCH_SIZE } });
