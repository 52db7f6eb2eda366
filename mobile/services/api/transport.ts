import {
  DEVICE_ID_HEADER,
  endpoints,
  fillPath,
  SERVER_TIME_HEADER,
  type EndpointName,
  type ErrorBody,
  type ReplyOf,
  type RequestOf,
} from '@ministry-records/core';
import { AxiosError, create, type AxiosAdapter, type AxiosResponse } from 'axios';
import type { ServerClock } from '../session/server-clock';
import { ApiError } from './api-error';

const TIMEOUT_MS = 12_000;

export type Transport = <Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
  accessToken?: string,
) => Promise<ReplyOf<Name>>;

interface TransportOptions {
  baseURL: string;
  deviceId: () => string;
  clock: ServerClock;
  onReachability: (reachable: boolean) => void;
  adapter?: AxiosAdapter;
}

export interface RequestParts {
  params?: Record<string, string>;
  query?: object;
  body?: object;
}

/** The app's one axios instance. Whatever goes wrong comes out as an ApiError. */
export function createTransport(options: TransportOptions): Transport {
  const { baseURL, adapter, clock, deviceId, onReachability } = options;
  const http = create({ baseURL, adapter, timeout: TIMEOUT_MS, validateStatus: null });

  function unreachable(code: 'offline' | 'timeout' | 'unavailable'): ApiError {
    onReachability(false);
    return new ApiError(code);
  }

  return async (name, request, accessToken) => {
    const { method, path } = endpoints[name];
    const { params, query, body } = request as RequestParts;
    const sentAt = clock.phoneNow();
    const response: AxiosResponse = await http
      .request({
        method,
        url: fillPath(path, params),
        params: query,
        data: method === 'GET' ? undefined : (body ?? {}),
        headers: {
          [DEVICE_ID_HEADER]: deviceId(),
          Authorization: accessToken && `Bearer ${accessToken}`,
        },
      })
      .catch((error: AxiosError) => {
        // Android reports a call that ran out of time as a plain network error.
        const isLate = clock.phoneNow() - sentAt >= TIMEOUT_MS;
        throw unreachable(isLate || error.code === AxiosError.ECONNABORTED ? 'timeout' : 'offline');
      });

    // A Wi-Fi login page or a proxy can answer too. Its 200 is no save, and its 403 no refusal.
    const serverTime = Date.parse(response.headers[SERVER_TIME_HEADER]);
    if (Number.isNaN(serverTime) || typeof response.data !== 'object') {
      throw unreachable(response.status >= 500 ? 'unavailable' : 'offline');
    }
    clock.observe(serverTime, sentAt);
    onReachability(true);

    if (response.status < 300) return response.data;
    const { code, lockedUntil, reason }: ErrorBody = response.data;
    throw new ApiError(code, response.status, lockedUntil, reason);
  };
}
