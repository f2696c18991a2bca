import { addEventListener, configure } from '@react-native-community/netinfo';
import type { NetworkStatus } from '../services/Network';

export function createNetworkStatus(): NetworkStatus {
  // By default, NetInfo on iOS polls a Google server to test reachability.
  configure({ reachabilityShouldRun: () => false });
  return {
    addListener(listener) {
      // NetInfo also reports the current state on subscription, and each change of signal strength.
      let previousConnection: string | null = null;
      return addEventListener(({ type, isConnected }) => {
        const connection = isConnected ? type : 'none';
        const hasChanged = previousConnection !== null && connection !== previousConnection;
        previousConnection = connection;
        if (hasChanged) listener(isConnected === true);
      });
    },
  };
}
