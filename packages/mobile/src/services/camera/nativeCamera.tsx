import type { ReactNode } from 'react';
import type { CameraApi } from 'react-native-camera-kit';
import type { PermissionStatus } from 'react-native-permissions';
import type { Camera, CameraAccess, ViewfinderProps } from './camera';

import { useImperativeHandle, useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera as CameraKitView, CameraType } from 'react-native-camera-kit';
import { PERMISSIONS, request } from 'react-native-permissions';

const ACCESS_BY_STATUS: Record<PermissionStatus, CameraAccess> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'denied',
  unavailable: 'unavailable',
};

function NativeViewfinder({ ref, isTorchOn, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraApi>(null);
  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!cameraRef.current) throw new Error('capturePhoto was called after the camera view unmounted.');
      return (await cameraRef.current.capture()).uri;
    },
  }));
  return (
    <CameraKitView
      ref={cameraRef}
      cameraType={CameraType.Back}
      // A flash reflects off polished metal and hides the detail.
      flashMode="off"
      torchMode={isTorchOn ? 'on' : 'off'}
      focusMode="on"
      zoomMode="on"
      resizeMode="contain"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const nativeCamera: Camera = {
  async requestAccess() {
    return ACCESS_BY_STATUS[await request(Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA)];
  },
  Viewfinder: NativeViewfinder,
};
