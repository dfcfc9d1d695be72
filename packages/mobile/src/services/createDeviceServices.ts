import type { Services } from './services';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { nativeCamera } from './camera/nativeCamera';
import { createNetInfoConnectivity } from './connectivity/netInfoConnectivity';
import { systemDatePicker } from './datePicker/systemDatePicker';
import { keychainAuthentication } from './deviceAuthentication/keychainAuthentication';
import { systemDocumentPicker } from './documentPicker/systemDocumentPicker';
import { nativeFileSystem } from './fileSystem/nativeFileSystem';
import { nativeImageResizer } from './imageResizer/nativeImageResizer';
import { nativePhotoLibrary } from './photoLibrary/nativePhotoLibrary';
import { createNotifeePush } from './push/notifeePush';
import { systemShare } from './share/systemShare';
import { nativeWebView } from './webView/nativeWebView';

/** The services that need an operator's account. The phone's dev entry passes stand-ins for these. */
type AccountServiceName = 'backend' | 'mediaStore' | 'socialSignIn' | 'billing' | 'links';

/** The real adapters that debug and release builds share. */
export function createDeviceServices(): Omit<Services, AccountServiceName> {
  return {
    storage: createAsyncStorage('fineweight'),
    connectivity: createNetInfoConnectivity(),
    push: createNotifeePush(),
    webView: nativeWebView,
    deviceAuthentication: keychainAuthentication,
    camera: nativeCamera,
    photoLibrary: nativePhotoLibrary,
    imageResizer: nativeImageResizer,
    fileSystem: nativeFileSystem,
    datePicker: systemDatePicker,
    documentPicker: systemDocumentPicker,
    share: systemShare,
  };
}
