import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';

import type { Network } from '../network';
import { nativeLifecycle } from './system';

export function createNativeNetwork(apiUrl: string): Network {
  // configure discards existing listeners, so it must precede every subscription.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });

  // iOS does not report changes that happened while the app was suspended.
  nativeLifecycle.subscribe(isForeground => {
    if (isForeground) {
      NetInfo.refresh();
    }
  });

  return {
    apiUrl,
    // fetch settles through a timer, and Android pauses timers in the background.
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: url => new WebSocket(url),
    subscribe: listener =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        if (typeof isInternetReachable === 'boolean') {
          listener(isInternetReachable);
        }
      }),
  };
}
