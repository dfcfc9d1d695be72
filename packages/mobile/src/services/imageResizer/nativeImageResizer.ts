import type { ImageResizer } from './imageResizer';

import Resizer from '@bam.tech/react-native-image-resizer';

const JPEG_QUALITY = 88;
const ROTATION_DEGREES = 0;
const OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

export const nativeImageResizer: ImageResizer = {
  async resizeToJpeg(uri, longEdge) {
    const result = await Resizer.createResizedImage(
      uri,
      longEdge,
      longEdge,
      'JPEG',
      JPEG_QUALITY,
      ROTATION_DEGREES,
      OUTPUT_DIRECTORY,
      KEEPS_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri: result.uri, byteCount: result.size };
  },
};
