import type { AxiosAdapter } from 'axios';

import type { Network } from '../../src/services/network';
import { ObservableValue } from './ObservableValue';

/** Reaches a server: Django in the preview, FakeServer in Jest. */
export interface ServerConnection extends Omit<Network, 'subscribe'> {
  fetchResponse(
    url: string,
    options: { headers: Record<string, string>; signal: AbortSignal },
  ): Promise<Response>;
}

/** Adds airplane mode to a connection. */
export class FakeNetwork implements Network {
  readonly isOnline = new ObservableValue(true);
  readonly subscribe = this.isOnline.subscribe;
  readonly apiUrl: string;

  constructor(private readonly connection: ServerConnection) {
    this.apiUrl = connection.apiUrl;
  }

  httpAdapter: AxiosAdapter = async config => {
    this.assertOnline();
    const response = await this.connection.httpAdapter(config);
    this.assertOnline();
    return response;
  };

  fetchResponse: ServerConnection['fetchResponse'] = async (url, options) => {
    this.assertOnline();
    return this.connection.fetchResponse(url, options);
  };

  openSocket(url: string): WebSocket {
    const socket = this.connection.openSocket(url);
    const closeIfOffline = () => this.isOnline.value || socket.close();
    socket.addEventListener('close', this.isOnline.subscribe(closeIfOffline));
    closeIfOffline();
    return socket;
  }

  private assertOnline(): void {
    if (!this.isOnline.value) {
      throw new Error('The fake network is offline.');
    }
  }
}
