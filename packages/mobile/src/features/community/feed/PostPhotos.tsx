import type { ReactNode } from 'react';

import { StyleSheet } from 'react-native';

import { Row } from '../../../ui/Stack';
import { RADIUS } from '../../../ui/theme';
import { Photo } from '../../photos/Photo';

export interface PostPhotosProps {
  photoUrls: string[];
}

/** One photo at full width, or several side by side. */
export function PostPhotos({ photoUrls }: PostPhotosProps): ReactNode {
  if (photoUrls.length === 0) return null;
  const photoStyle = photoUrls.length === 1 ? styles.singlePhoto : styles.squarePhoto;
  return (
    <Row gap="xs" style={styles.row}>
      {photoUrls.map((url) => (
        <Photo key={url} url={url} rendition="thumbnail" style={photoStyle} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { borderRadius: RADIUS.card, overflow: 'hidden' },
  singlePhoto: { aspectRatio: 3 / 2, flex: 1 },
  squarePhoto: { aspectRatio: 1, flex: 1 },
});
