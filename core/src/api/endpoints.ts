import type * as z from 'zod';
import { accountEndpoints } from './accounts';
import { briefingEndpoints } from './briefings';
import { changeEndpoints } from './changes';
import { classEndpoints } from './classes';
import { departmentEndpoints } from './departments';
import { joiningEndpoints } from './joining';
import { recordEndpoints } from './records';

/** The whole API. The server registers its routes from this table, and the app calls through it. */
export const endpoints = {
  ...accountEndpoints,
  ...joiningEndpoints,
  ...recordEndpoints,
  ...changeEndpoints,
  ...briefingEndpoints,
  ...departmentEndpoints,
  ...classEndpoints,
};

type Endpoints = typeof endpoints;
type RequestPart = 'params' | 'query' | 'body';

export type EndpointName = keyof Endpoints;

/** What a caller sends. */
export type RequestOf<Name extends EndpointName> = {
  [Part in keyof Endpoints[Name] & ('params' | 'body')]: z.input<Endpoints[Name][Part]>;
} & { [Part in keyof Endpoints[Name] & 'query']?: z.input<Endpoints[Name][Part]> };

/** What the server has after validation. */
export type ParsedRequestOf<Name extends EndpointName> = {
  [Part in keyof Endpoints[Name] & RequestPart]: z.output<Endpoints[Name][Part]>;
};

export type ReplyOf<Name extends EndpointName> = z.output<Endpoints[Name]['reply']>;

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}
