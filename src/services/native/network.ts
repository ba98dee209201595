import NetInfo from '@react-native-community/netinfo';
import axios, { type AxiosAdapter } from 'axios';

import type { Network } from '../network';
import { nativeLifecycle } from './system';

// fetch settles through a timer, and Android pauses timers in the background.
const xhrAdapter = axios.getAdapter('xhr');

/** The system's HTTP cache would serve stale responses and keep personal data after sign-out. */
const sendUncachedRequest: AxiosAdapter = config => {
  config.headers.set('Cache-Control', 'no-cache, no-store');
  return xhrAdapter(config);
};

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
    httpAdapter: sendUncachedRequest,
    openSocket: url => new WebSocket(url),
    subscribe: listener =>
      NetInfo.addEventListener(({ isInternetReachable }) => {
        if (typeof isInternetReachable === 'boolean') {
          listener(isInternetReachable);
        }
      }),
  };
}
