import type { ReactNode } from 'react';
import type { UploadStatus } from './useUploadPhotos';

import CameraIcon from 'lucide-react-native/icons/camera';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { Tag } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { DARK_THEME, RADIUS, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { usePendingAction } from '../../ui/usePendingAction';
import { Photo } from './Photo';

/** Four tiles and their gaps fit a 390-point screen. */
const TILE_SIZE = 80;

export interface PhotoTileProps {
  uri: string;
  label: string;
  status: UploadStatus;
  isCover: boolean;
  onPress: () => unknown;
}

export function PhotoTile({ uri, label, status, isCover, onPress }: PhotoTileProps): ReactNode {
  const { run } = usePendingAction(onPress);
  return (
    <Touchable aria-label={status === 'failed' ? `${label}, not uploaded` : label} onPress={run} style={styles.tile}>
      <Photo url={uri} rendition="thumbnail" style={StyleSheet.absoluteFill} />
      {isCover && (
        <View style={styles.coverTag}>
          <Tag label="Cover" />
        </View>
      )}
      {(status === 'uploading' || status === 'failed') && (
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          {status === 'failed' ? (
            <CircleAlert color={DARK_THEME.colors.loss} strokeWidth={1.75} />
          ) : (
            <ActivityIndicator color={DARK_THEME.colors.text} />
          )}
        </View>
      )}
    </Touchable>
  );
}

export function AddPhotoTile({ onPress }: Pick<PhotoTileProps, 'onPress'>): ReactNode {
  const { colors } = useTheme();
  const { run, isPending } = usePendingAction(onPress);
  return (
    <Touchable
      aria-label="Add photo"
      aria-busy={isPending}
      onPress={run}
      style={[styles.tile, styles.addTile, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {isPending ? <ActivityIndicator color={colors.textMuted} /> : <Icon icon={CameraIcon} color="accentText" />}
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
        Add photo
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  addTile: { alignItems: 'center', borderWidth: 1, gap: SPACING.xs, justifyContent: 'center' },
  coverTag: { bottom: SPACING.xs, left: SPACING.xs, position: 'absolute' },
  overlay: { alignItems: 'center', backgroundColor: DARK_THEME.colors.backdrop, justifyContent: 'center' },
  tile: { borderRadius: RADIUS.input, height: TILE_SIZE, overflow: 'hidden', width: TILE_SIZE },
});
