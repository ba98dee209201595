import type { AxiosAdapter } from 'axios';

import type { Unsubscribe } from '../lib/Emitter';

export interface Network {
  /** The server's address including /api/v1, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket(url: string): WebSocket;
  /** Reports each change of the server's reachability. */
  subscribe(listener: (isReachable: boolean) => void): Unsubscribe;
}
