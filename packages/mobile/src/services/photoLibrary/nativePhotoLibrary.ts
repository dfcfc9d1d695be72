import type { PhotoLibrary } from './photoLibrary';

import { launchImageLibrary } from 'react-native-image-picker';

import { AppError } from '@fineweight/core/common/appError';

/** The system's picker runs outside the app, so current iOS and Android versions ask for no permission. */
export const nativePhotoLibrary: PhotoLibrary = {
  async pickPhotos(maxCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') return 'denied';
    if (errorCode) throw new AppError('photoUnreadable', `The photo picker failed with ${errorCode}: ${errorMessage}`);
    // Android before 13 ignores a selection limit above 1.
    return assets.flatMap(({ uri }) => uri ?? []).slice(0, maxCount);
  },
};
