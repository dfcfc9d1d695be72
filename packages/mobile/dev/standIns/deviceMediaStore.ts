import type { MediaStore } from '../../src/services/mediaStore/mediaStore';

import { getPhotoUrl } from '@fineweight/core/photos/photoUrl';

export interface DeviceMediaStore extends MediaStore {
  /** The local URI behind each URL that has been handed out. */
  urisByUrl: Map<string, string>;
}

/** Leaves files on the device, so it needs no server. No other device can load its URLs. */
export function createDeviceMediaStore(): DeviceMediaStore {
  const urisByUrl = new Map<string, string>();
  return {
    urisByUrl,
    async uploadFile({ id, uri }) {
      const url = getPhotoUrl(id.replaceAll('-', ''));
      urisByUrl.set(url, uri);
      return url;
    },
    async removeFile(url) {
      urisByUrl.delete(url);
    },
  };
}
