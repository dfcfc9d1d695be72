import type { Connectivity } from './connectivity';

import NetInfo from '@react-native-community/netinfo';

export function createNetInfoConnectivity(): Connectivity {
  // NetInfo's own reachability probe polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that requests are still attempted.
    subscribe: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
