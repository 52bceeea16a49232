import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services';

// The library would otherwise probe a third party's address to test internet reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
