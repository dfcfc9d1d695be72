import type { ComponentType, Ref } from 'react';

export type CameraAccess = 'granted' | 'denied' | 'unavailable';

export interface ViewfinderHandle {
  /** Resolves to the URI of a file in the cache. */
  capturePhoto(): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isTorchOn: boolean;
  onError: () => void;
}

export interface Camera {
  /** Shows the system's permission prompt unless the user has already answered it. */
  requestAccess(): Promise<CameraAccess>;
  /** The live picture. It fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
