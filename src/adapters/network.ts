import NetInfo from '@react-native-community/netinfo';

import type { Network } from '../services/device';

// The default reachability probe calls a third-party host; API requests detect an outage instead.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: Network = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};
