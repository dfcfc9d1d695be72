import type { Rendition } from '@fineweight/core/photos/photoUrl';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getRenditionUrl } from '@fineweight/core/photos/photoUrl';
import { useIsOnline } from '../../services/connectivity/isOnline';
import { useServices } from '../../services/services';
import { Icon } from '../../ui/Icon';
import { useTheme } from '../../ui/theme';
import { parseLocalPhoto } from './localPhoto';

export interface PhotoProps {
  /** An uploaded photo's URL or a `local:` URI. */
  url: string;
  /** Lists use `thumbnail`. */
  rendition: Rendition;
  /** Must give the photo a size. */
  style?: StyleProp<ViewStyle>;
  resizeMode?: 'cover' | 'contain';
  /** Shown when the photo cannot be loaded. */
  fallback?: ReactNode;
}

interface ImageLayerProps extends Pick<PhotoProps, 'resizeMode'> {
  uri: string;
  onError?: () => void;
}

function ImageLayer({ uri, resizeMode, onError }: ImageLayerProps): ReactNode {
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri }}
      resizeMode={resizeMode}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function LocalImageLayer({ path, ...props }: Omit<ImageLayerProps, 'uri'> & { path: string }): ReactNode {
  const { fileSystem } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['localPhotoUri', path],
    queryFn: () => fileSystem.getUri(path),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return uri ? <ImageLayer uri={uri} {...props} /> : null;
}

export function Photo({ url, rendition, style, resizeMode = 'cover', fallback }: PhotoProps): ReactNode {
  const { colors } = useTheme();
  const { functionsUrl } = useServices().backend;
  const localPhoto = parseLocalPhoto(url);
  // A failure holds for one URL and one connection state, so a recycled row or a reconnect loads again.
  const attemptKey = `${url} ${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();
  const markFailed = (): void => setFailedAttemptKey(attemptKey);

  function renderContent(): ReactNode {
    if (failedAttemptKey === attemptKey) return fallback ?? <Icon icon={ImageOff} size={20} color="textMuted" />;
    if (localPhoto) return <LocalImageLayer path={localPhoto.path} resizeMode={resizeMode} onError={markFailed} />;
    // The thumbnail is usually cached from a list, so it shows while the full rendition loads over it.
    return (
      <>
        <ImageLayer
          uri={getRenditionUrl(functionsUrl, url, 'thumbnail')}
          resizeMode={resizeMode}
          onError={markFailed}
        />
        {rendition === 'full' && (
          <ImageLayer uri={getRenditionUrl(functionsUrl, url, 'full')} resizeMode={resizeMode} />
        )}
      </>
    );
  }

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.surfaceRaised }, style]}>
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
