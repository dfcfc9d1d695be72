import type { KeyValueStorage } from '@fineweight/core/common/keyValueStorage';
import type { Backend } from './backend/backend';
import type { Billing } from './billing/billing';
import type { Camera } from './camera/camera';
import type { Connectivity } from './connectivity/connectivity';
import type { DatePicker } from './datePicker/datePicker';
import type { DeviceAuthentication } from './deviceAuthentication/deviceAuthentication';
import type { DocumentPicker } from './documentPicker/documentPicker';
import type { FileSystem } from './fileSystem/fileSystem';
import type { ImageResizer } from './imageResizer/imageResizer';
import type { MediaStore } from './mediaStore/mediaStore';
import type { PhotoLibrary } from './photoLibrary/photoLibrary';
import type { Push } from './push/push';
import type { ReleaseConfig } from './releaseConfig';
import type { Share } from './share/share';
import type { SocialSignIn } from './socialSignIn/socialSignIn';
import type { WebView } from './webView/webView';

import { atom, useAtomValue } from 'jotai';

/** Everything outside the app's own code. An entry point constructs these and passes them to `App`. */
export interface Services {
  backend: Backend;
  storage: KeyValueStorage;
  connectivity: Connectivity;
  datePicker: DatePicker;
  documentPicker: DocumentPicker;
  share: Share;
  push: Push;
  webView: WebView;
  deviceAuthentication: DeviceAuthentication;
  camera: Camera;
  photoLibrary: PhotoLibrary;
  imageResizer: ImageResizer;
  fileSystem: FileSystem;
  mediaStore: MediaStore;
  socialSignIn: SocialSignIn;
  billing: Billing;
  links: ReleaseConfig['links'];
}

/** Set once, when the app's store is created. */
export const providedServicesAtom = atom<Services | null>(null);

export const servicesAtom = atom((get) => {
  const services = get(providedServicesAtom);
  if (!services) throw new Error('providedServicesAtom must be set before any service is used.');
  return services;
});

export function useServices(): Services {
  return useAtomValue(servicesAtom);
}
