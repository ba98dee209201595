import type { Network } from '../services/network';
import { ApiError } from './ApiError';
import type { BusPosition } from './busPosition';
import type { ApiClient } from './client';

const UNAUTHORIZED_CLOSE_CODE = 4401;
// The server sends a heartbeat every 45 seconds.
const SILENCE_TIMEOUT_MS = 100_000;

export type LiveEvent =
  | { type: 'ready' | 'heartbeat' }
  | { type: 'busPosition'; payload: BusPosition }
  | { type: 'resourceChanged'; resource: string };

interface LiveConnection {
  network: Network;
  signal: AbortSignal;
  onEvent(event: LiveEvent): void;
}

function runSocket({ network, signal, onEvent }: LiveConnection, access: string): Promise<void> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) {
      return resolve();
    }
    const socket = network.openSocket(`${network.apiUrl.replace(/^http/, 'ws')}/live`);
    let timeoutId = setTimeout(closeSocket, SILENCE_TIMEOUT_MS);

    // Resolves without waiting for the close event, which a dead connection delays for minutes.
    function closeSocket(): void {
      clearTimeout(timeoutId);
      socket.close();
      resolve();
    }

    signal.addEventListener('abort', closeSocket);
    socket.addEventListener('open', () => socket.send(JSON.stringify({ access })));
    socket.addEventListener('message', ({ data }) => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(closeSocket, SILENCE_TIMEOUT_MS);
      onEvent(JSON.parse(data));
    });
    socket.addEventListener('close', ({ code }) => {
      clearTimeout(timeoutId);
      return code === UNAUTHORIZED_CLOSE_CODE
        ? reject(new ApiError('invalid_token', 401))
        : resolve();
    });
  });
}

/** Opens the app's one WebSocket. The promise settles when the connection ends. */
export function receiveLiveEvents(client: ApiClient, connection: LiveConnection): Promise<void> {
  return client.runWithAccessToken(access => runSocket(connection, access));
}
