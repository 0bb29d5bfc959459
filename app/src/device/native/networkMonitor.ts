import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../types';

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability probe contacts a third-party host, and the server can be on the local network.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
