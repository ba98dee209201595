import axios from 'axios';

import type { ServerConnection } from '../fakes/FakeNetwork';

/** The preview server proxies /api to Django. */
export const browserConnection: ServerConnection = {
  apiUrl: `${location.origin}/api/v1`,
  httpAdapter: axios.getAdapter('xhr'),
  openSocket: url => new WebSocket(url),
  fetchResponse: (url, options) => fetch(url, options),
};
