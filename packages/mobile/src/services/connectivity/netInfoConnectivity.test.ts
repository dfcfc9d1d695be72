import NetInfo from '@react-native-community/netinfo';

import { createNetInfoConnectivity } from './netInfoConnectivity';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation((netInfoListener) => netInfoListener({ isConnected }));
  const listener = jest.fn();
  createNetInfoConnectivity().subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});
