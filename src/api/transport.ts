import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';

import type { Locale } from '../services/locale';
import type { Network } from '../services/network';
import { ApiError } from './ApiError';
import type { components } from './schema';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface TransportOptions {
  network: Network;
  locale: Locale;
  /** `serverTime` is the response's Date header in milliseconds, or NaN without one. */
  onServerReached(serverTime: number): void;
  onServerUnreachable(): void;
}

export type SendRequest = <Data>(config: AxiosRequestConfig) => Promise<AxiosResponse<Data>>;

/** False for a page from a hotel Wi-Fi portal, or from a proxy whose server is down. */
function isApiResponse({ status, headers }: AxiosResponse): boolean {
  return (
    [204, 304, 413].includes(status) ||
    String(headers['content-type']).startsWith('application/json')
  );
}

/** Returns a function that sends one request and rejects only with an ApiError. */
export function createTransport(options: TransportOptions): SendRequest {
  const http = axios.create({
    baseURL: options.network.apiUrl,
    adapter: options.network.httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  });

  function failAsUnreachable(code: 'network' | 'timeout'): never {
    options.onServerUnreachable();
    throw new ApiError(code);
  }

  return async config => {
    const headers = { 'Accept-Language': options.locale.getLanguage(), ...config.headers };
    const response = await http.request({ ...config, headers }).catch(error => {
      if (axios.isCancel(error)) {
        throw new ApiError('cancelled');
      }
      return failAsUnreachable(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
    });
    if (!isApiResponse(response)) {
      failAsUnreachable('network');
    }
    options.onServerReached(Date.parse(response.headers.date));
    if (response.status >= 400) {
      const { code = 'unknown', field }: Partial<components['schemas']['Error']> = response.data;
      throw new ApiError(code, response.status, field);
    }
    return response;
  };
}
