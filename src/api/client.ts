import type { Keychain, Tokens } from '../services/keychain';
import { ApiError, hasStatus } from './ApiError';
import type { components } from './schema';
import { createTransport, type SendRequest, type TransportOptions } from './transport';

export interface ApiClientOptions extends TransportOptions {
  tokenStore: Keychain;
  /** Called when the session cannot be renewed. `code` is the server's error code. */
  onSessionExpired(code: string): void;
}

export interface ApiClient {
  sendRequest: SendRequest;
  sendPublicRequest: SendRequest;
  /** Runs `send`, and once more with a new access token if it rejects with a 401. */
  runWithAccessToken<Result>(send: (accessToken: string) => Promise<Result>): Promise<Result>;
}

export function buildBearerHeader(accessToken: string): { Authorization: string } {
  return { Authorization: `Bearer ${accessToken}` };
}

export function createApiClient({
  tokenStore,
  onSessionExpired,
  ...options
}: ApiClientOptions): ApiClient {
  const sendPublicRequest = createTransport(options);
  const refreshesByToken = new Map<string, Promise<string>>();

  /** Rejects after a sign-out or another sign-in, so that no request is repeated as another user. */
  async function readTokensOfSession(refreshToken: string): Promise<Tokens> {
    const tokens = await tokenStore.readTokens();
    if (tokens?.refresh !== refreshToken) {
      throw new ApiError('session_ended', 401);
    }
    return tokens;
  }

  async function requestAccessToken(refresh: string): Promise<string> {
    try {
      const { data } = await sendPublicRequest<components['schemas']['AccessToken']>({
        method: 'POST',
        url: '/auth/refresh',
        data: { refresh },
      });
      await readTokensOfSession(refresh);
      await tokenStore.writeTokens({ access: data.access, refresh });
      return data.access;
    } catch (error) {
      if (hasStatus(error, 401)) {
        await readTokensOfSession(refresh);
        onSessionExpired(error.code);
        await tokenStore.clearTokens();
      }
      throw error;
    } finally {
      refreshesByToken.delete(refresh);
    }
  }

  /** Requests that were rejected together share one refresh. */
  async function renewAccessToken(rejectedTokens: Tokens): Promise<string> {
    const { access, refresh } = await readTokensOfSession(rejectedTokens.refresh);
    if (access !== rejectedTokens.access) {
      return access;
    }
    const pendingRefresh = refreshesByToken.get(refresh) ?? requestAccessToken(refresh);
    refreshesByToken.set(refresh, pendingRefresh);
    return pendingRefresh;
  }

  const runWithAccessToken: ApiClient['runWithAccessToken'] = async send => {
    const tokens = await tokenStore.readTokens();
    if (!tokens) {
      // A backup restored to a new phone contains the app's data, but not its keychain items.
      onSessionExpired('session_ended');
      throw new ApiError('session_ended', 401);
    }
    try {
      return await send(tokens.access);
    } catch (error) {
      if (!hasStatus(error, 401)) {
        throw error;
      }
      return send(await renewAccessToken(tokens));
    }
  };

  const sendRequest: SendRequest = config =>
    runWithAccessToken(accessToken =>
      sendPublicRequest({
        ...config,
        headers: { ...config.headers, ...buildBearerHeader(accessToken) },
      }),
    );

  return { sendRequest, sendPublicRequest, runWithAccessToken };
}
