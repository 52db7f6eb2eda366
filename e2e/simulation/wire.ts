import type { Endpoint } from '@ministry-records/core';
import type { AxiosResponse } from 'axios';
import { createTransport } from '../../mobile/services/api/transport';
import { ServerClock } from '../../mobile/services/session/server-clock';

export interface WireRequest {
  method: Endpoint['method'];
  url: string;
  query: Record<string, string> | undefined;
  headers: Record<string, string>;
  payload: string | undefined;
}

export interface WireReply {
  status: number;
  headers: object;
  data: string;
}

export type Send = (request: WireRequest) => Promise<WireReply>;

/** The app's own transport and clock, with `send` in place of the network. */
export function connect(deviceId: string, send: Send, phoneNow: () => number, offset = { ms: 0 }) {
  const clock = new ServerClock(phoneNow, { get: () => offset.ms, set: (ms) => (offset.ms = ms) });
  const transport = createTransport({
    baseURL: '',
    deviceId: () => deviceId,
    clock,
    onReachability: () => undefined,
    adapter: async (config) => {
      const reply = await send({
        method: config.method?.toUpperCase() as WireRequest['method'],
        url: config.url ?? '',
        query: config.params && JSON.parse(JSON.stringify(config.params)),
        headers: config.headers.toJSON(true) as WireRequest['headers'],
        payload: config.data,
      });
      return { ...reply, statusText: '', config } as AxiosResponse;
    },
  });
  return { transport, now: clock.now };
}
