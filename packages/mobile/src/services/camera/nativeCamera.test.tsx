import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera } from 'react-native-camera-kit';
import { PERMISSIONS, request } from 'react-native-permissions';

import { nativeCamera } from './nativeCamera';

jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('react-native-camera-kit', () => ({
  CameraType: { Back: 'back' },
  Camera({ ref }) {
    jest
      .requireActual('react')
      .useImperativeHandle(ref, () => ({ capture: async () => ({ uri: 'file:///cache/capture.jpg' }) }));
    return null;
  },
}));

const { Viewfinder } = nativeCamera;

it.each([
  ['granted', 'granted'],
  ['denied', 'denied'],
  ['blocked', 'denied'],
  ['unavailable', 'unavailable'],
])('reports the permission status %s as %s', async (status, expectedAccess) => {
  request.mockResolvedValueOnce(status);
  expect(await nativeCamera.requestAccess()).toBe(expectedAccess);
  expect(request).toHaveBeenLastCalledWith(PERMISSIONS.IOS.CAMERA);
});

it("resolves a capture to the file's URI", async () => {
  const ref = createRef();
  render(<Viewfinder ref={ref} />);
  expect(await ref.current.capturePhoto()).toBe('file:///cache/capture.jpg');
});

it('reports a camera that fails to start', () => {
  const onError = jest.fn();
  render(<Viewfinder onError={onError} />);
  fireEvent(screen.UNSAFE_getByType(Camera), 'error', { nativeEvent: { errorMessage: 'Camera in use' } });
  expect(onError).toHaveBeenCalled();
});
