import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from './network';

export function createNativeNetwork(apiUrl: string): Network {
  // By default the library would probe one of Google's addresses.
  configure({
    reachabilityUrl: `${apiUrl}/reachable`,
    reachabilityTest: (response) => Promise.resolve(response.status === 204),
    useNativeReachability: false,
  });

  return {
    // Null means that the answer is not known yet, which is no reason to claim being offline.
    watch: (onChange) =>
      addEventListener(({ isConnected, isInternetReachable }) =>
        onChange(isConnected !== false && isInternetReachable !== false)
      ),
  };
}
