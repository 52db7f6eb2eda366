import { API_ROOT, endpoints, fillPath } from '@ministry-records/core';
import type { EndpointName, ReplyOf, RequestOf } from '@ministry-records/core';

/** An endpoint's request as it goes over the wire. */
export function wireRequest<Name extends EndpointName>(
  name: Name,
  request: RequestOf<Name>,
  token = '',
) {
  const { params, query, body } = request as Record<string, Record<string, string> | undefined>;
  const { method, path } = endpoints[name];
  return {
    method,
    path: `${API_ROOT}${fillPath(path, params)}${query ? `?${new URLSearchParams(query)}` : ''}`,
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: body && JSON.stringify(body),
  };
}

export function apiAt(url: string) {
  function send<Name extends EndpointName>(name: Name, request: RequestOf<Name>, token?: string) {
    const { path, ...init } = wireRequest(name, request, token);
    return fetch(url + path, init);
  }
  return {
    async status<Name extends EndpointName>(name: Name, request: RequestOf<Name>, token?: string) {
      const response = await send(name, request, token);
      await response.text();
      return response.status;
    },
    async ok<Name extends EndpointName>(name: Name, request: RequestOf<Name>, token?: string) {
      const response = await send(name, request, token);
      if (!response.ok) throw new Error(`${name}: ${response.status} ${await response.text()}`);
      return (await response.json()) as ReplyOf<Name>;
    },
  };
}

export type Api = ReturnType<typeof apiAt>;
