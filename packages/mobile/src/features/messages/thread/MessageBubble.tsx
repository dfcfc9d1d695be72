import type { ReactNode } from 'react';

import { StyleSheet, View } from 'react-native';

import { Column } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { RADIUS, SPACING, useTheme } from '../../../ui/theme';
import { PhotoCarousel } from '../../photos/PhotoCarousel';

export interface MessageBubbleProps {
  text: string;
  photoUrls: string[];
  /** Only a screen reader gets it. On screen, the side and the color show the sender. */
  senderName: string;
  isOwn: boolean;
}

export function MessageBubble({ text, photoUrls, senderName, isOwn }: MessageBubbleProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'}>
      <PhotoCarousel urls={photoUrls} rendition="thumbnail" style={styles.photos} />
      {text ? (
        <View
          accessible
          aria-label={`${senderName}: ${text}`}
          style={[styles.bubble, { backgroundColor: isOwn ? colors.accentTint : colors.surfaceRaised }]}
        >
          <Text selectable>{text}</Text>
        </View>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { borderRadius: RADIUS.card, maxWidth: '82%', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  photos: { width: 200 },
});
