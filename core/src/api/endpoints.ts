import * as z from 'zod';
import { accountEndpoints } from './accounts';
import { briefingEndpoints } from './briefings';
import { changeEndpoints } from './changes';
import { classEndpoints } from './classes';
import { departmentEndpoints } from './departments';
import { PATH_FIELDS } from './endpoint';
import { joiningEndpoints } from './joining';
import { recordEndpoints } from './records';

const declared = {
  ...accountEndpoints,
  ...joiningEndpoints,
  ...recordEndpoints,
  ...changeEndpoints,
  ...briefingEndpoints,
  ...departmentEndpoints,
  ...classEndpoints,
};

type Fields = typeof PATH_FIELDS;
type ParamsIn<Path> = Path extends `${string}:${string}`
  ? {
      params: z.ZodObject<{
        [
          Key in keyof Fields as Path extends `${string}:${Key}${string}` ? Key : never
        ]: Fields[Key];
      }>;
    }
  : unknown;
type Endpoints = {
  [Name in EndpointName]: (typeof declared)[Name] & ParamsIn<(typeof declared)[Name]['path']>;
};
type RequestPart = 'params' | 'query' | 'body';

export type EndpointName = keyof typeof declared;

/** The whole API. The server registers its routes from this table, and the app calls through it. */
export const endpoints = Object.fromEntries(
  Object.entries(declared).map(([name, endpoint]) => {
    const fields = Object.entries(PATH_FIELDS).filter(([key]) => endpoint.path.includes(`:${key}`));
    return [name, { ...endpoint, params: fields[0] && z.object(Object.fromEntries(fields)) }];
  }),
) as unknown as Endpoints;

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
