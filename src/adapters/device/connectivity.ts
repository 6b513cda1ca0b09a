import { addEventListener, configure } from '@react-native-community/netinfo';

import type { Connectivity } from '../../ports/connectivity';

export function createConnectivity(): Connectivity {
  // NetInfo's reachability probe contacts a third party and reports offline where that is blocked.
  configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
