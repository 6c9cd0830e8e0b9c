import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../device';

export function createNativeConnectivity(): Connectivity {
  // By default the library requests a Google URL every 60 s on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // isConnected is null while the state is unknown, which must not read as offline.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
