import { type AxiosAdapter, AxiosError } from 'axios';

import type { Message } from '../../src/api/messages';
import type { ServerConnection } from '../fakes/FakeNetwork';
import { API_URL, buildOperator, buildProfile, buildTrip } from './builders';
import { FakeSocket } from './FakeSocket';

export interface FakeRequest {
  /** The method and path, such as "PUT /journal/1". */
  route: string;
  path: string;
  params: Record<string, string>;
  body: Record<string, unknown>;
  headers: Record<string, unknown>;
  accountId: string | undefined;
}

export interface FakeResponse {
  status?: number;
  body?: unknown;
  headers?: Record<string, string>;
}

/** A handler that throws simulates a lost connection. */
export type Handler = (request: FakeRequest) => FakeResponse | Promise<FakeResponse>;

const PUBLIC_PATH = /^\/(auth\/(login|register|refresh|forgot)|operator|health)$/;
const NO_CONTENT_ROUTES = [
  'POST /auth/logout',
  'HEAD /health',
  'POST /devices',
  'DELETE /devices/*',
  'PUT /messages/*/receipt',
  'POST /offers/*/enquiries',
];

export function buildErrorResponse(
  status: number,
  code: string,
  field: string | null = null,
): FakeResponse {
  return { status, body: { code, message: code, field } };
}

/** A scriptable API. It accepts any password; the account id is the e-mail's local part. */
export class FakeServer implements ServerConnection {
  readonly apiUrl = API_URL;
  readonly requests: FakeRequest[] = [];
  readonly sockets: FakeSocket[] = [];
  trips = [buildTrip()];
  profile = buildProfile();
  messages: Message[] = [];

  private readonly handlers = new Map<string, Handler>();
  private readonly accountIdsByToken = new Map<string, string>();
  private issuedTokenCount = 0;

  constructor() {
    const startSession: Handler = ({ body }) => {
      const accountId = String(body.email).replace(/@.*/, '');
      return {
        body: {
          accountId,
          access: this.issueToken('access', accountId),
          refresh: this.issueToken('refresh', accountId),
        },
      };
    };
    this.setHandler('POST /auth/login', startSession);
    this.setHandler('POST /auth/register', startSession);
    this.setHandler('POST /auth/refresh', ({ body }) => {
      const accountId = this.accountIdsByToken.get(String(body.refresh));
      return accountId
        ? { body: { access: this.issueToken('access', accountId) } }
        : buildErrorResponse(401, 'session_ended');
    });
    NO_CONTENT_ROUTES.forEach(route => this.setHandler(route, () => ({ status: 204 })));
    this.setHandler('GET /messages', () => ({ body: this.messages }));
    this.setHandler('GET /operator', () => ({ body: buildOperator() }));
    this.setHandler('GET /profile', () => ({ body: this.profile }));
    this.setHandler('GET /trips', () => ({ body: this.trips }));
  }

  /** In `route`, "*" matches one path segment. Returns the replaced handler. */
  setHandler(route: string, handler: Handler): Handler {
    const previousHandler = this.findHandler(route);
    this.handlers.set(route, handler);
    return previousHandler;
  }

  /** Handles only the next request to `route` with `handler`. */
  setNextHandler(route: string, handler: Handler): void {
    const previousHandler = this.setHandler(route, request => {
      this.handlers.set(route, previousHandler);
      return handler(request);
    });
  }

  /** Requests to `route` are handled at once, and their responses take `delayMs`. */
  delayResponses(route: string, delayMs: number): void {
    const handler = this.setHandler(route, async request => {
      const response = await handler(request);
      await new Promise(resolve => setTimeout(resolve, delayMs));
      return response;
    });
  }

  getRequests(route: string): FakeRequest[] {
    return this.requests.filter(request => matchesRoute(route, request.route));
  }

  expireAccessTokens(): void {
    [...this.accountIdsByToken.keys()]
      .filter(token => token.startsWith('access'))
      .forEach(token => this.accountIdsByToken.delete(token));
  }

  endSessions(): void {
    this.accountIdsByToken.clear();
  }

  publishEvent(event: object): void {
    this.sockets
      .filter(socket => socket.isAuthenticated)
      .forEach(socket => socket.receiveEvent(event));
  }

  httpAdapter: AxiosAdapter = config =>
    new Promise((resolve, reject) => {
      const timeoutId = setTimeout(
        () => reject(new AxiosError('timeout', 'ETIMEDOUT')),
        config.timeout,
      );
      const requestBody = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
      this.handleRequest(
        String(config.method).toUpperCase(),
        String(config.url),
        config.headers,
        requestBody,
        config.params,
      )
        .then(({ status = 200, body = '', headers }) => {
          const data = JSON.stringify(body);
          resolve({
            config,
            status,
            statusText: '',
            data,
            headers: { 'content-type': 'application/json', ...headers },
          });
        }, reject)
        .finally(() => clearTimeout(timeoutId));
    });

  fetchResponse: ServerConnection['fetchResponse'] = async (url, { headers }) => {
    const { status, body } = await this.handleRequest('GET', url.replace(API_URL, ''), headers);
    return new Response(body as BodyInit, { status });
  };

  openSocket(): WebSocket {
    const socket = new FakeSocket(token => this.accountIdsByToken.has(token));
    this.sockets.push(socket);
    return socket as unknown as WebSocket;
  }

  private async handleRequest(
    method: string,
    path: string,
    headers: Record<string, unknown>,
    body = {},
    params = {},
  ): Promise<FakeResponse> {
    const accountId = this.accountIdsByToken.get(
      String(headers.Authorization).replace('Bearer ', ''),
    );
    const request = { route: `${method} ${path}`, path, params, body, headers, accountId };
    this.requests.push(request);
    if (!accountId && !PUBLIC_PATH.test(path)) {
      return buildErrorResponse(401, 'invalid_token');
    }
    return this.findHandler(request.route)(request);
  }

  /** A list that a test does not script is empty; any other such route is a 404. */
  private findHandler(route: string): Handler {
    const handler = [...this.handlers].findLast(([pattern]) => matchesRoute(pattern, route))?.[1];
    return (
      handler ??
      (() => (matchesRoute('GET /*', route) ? { body: [] } : buildErrorResponse(404, 'not_found')))
    );
  }

  private issueToken(type: 'access' | 'refresh', accountId: string): string {
    const token = `${type}-${++this.issuedTokenCount}`;
    this.accountIdsByToken.set(token, accountId);
    return token;
  }
}

function matchesRoute(pattern: string, route: string): boolean {
  return new RegExp(`^${pattern.replaceAll('*', '[^/]+')}$`).test(route);
}
