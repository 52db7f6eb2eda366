import { API_ROOT, endpoints, ERRORS, errorBody, fillPath } from '@ministry-records/core';
import type { Endpoint, EndpointName, ReplyOf, RequestOf } from '@ministry-records/core';
import type { FastifyInstance } from 'fastify';
import { beforeAll, beforeEach, describe, expect } from 'vitest';
import type { Context } from '../../src/context';
import { buildApi } from '../../src/routes/api';
import { ENGINES } from '../engines';
import { emptyTables } from './tables';

export { DAY, MINUTE } from '../../src/services/time';

/** Noon on a Wednesday in Seoul. Every test starts here. */
const START = Date.parse('2027-01-06T03:00:00Z');
export const THIS_WEEK = '2027-01-10';
export const LAST_WEEK = '2027-01-03';
export const NEXT_WEEK = '2027-01-17';

export class Server {
  now = START;
  context!: Context;
  api!: FastifyInstance;

  constructor(readonly engineNumber = 0) {}

  /** This engine's share of a property's cases. The SQL is the same, so none is tried twice. */
  shareOf({ seed, numRuns }: { seed: number; numRuns: number }) {
    return { seed: seed + 100 * this.engineNumber, numRuns: Math.ceil(numRuns / ENGINES.length) };
  }

  /** The clock as ISO 8601, moved by some milliseconds. */
  time(offset = 0) {
    return new Date(this.now + offset).toISOString();
  }

  client(headers: Record<string, string> = {}) {
    return new Client(this, async () => headers);
  }
}

export interface AnyRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

/** Calls the API as the app does, and holds every answer to the contract. */
export class Client {
  constructor(
    readonly server: Server,
    readonly headers: () => Promise<Record<string, string>>,
  ) {}

  async send(name: EndpointName, { params, query, body }: AnyRequest = {}) {
    const endpoint: Endpoint = endpoints[name];
    const response = await this.server.api.inject({
      method: endpoint.method,
      url: API_ROOT + fillPath(endpoint.path, params as Record<string, string>),
      query: JSON.parse(JSON.stringify(query ?? {})),
      headers: { 'content-type': 'application/json', ...(await this.headers()) },
      payload: JSON.stringify(body),
    });
    const answer = response.json();
    const succeeded = response.statusCode === 200;
    // Parsing drops unknown fields, so this also fails when an answer says more than it should.
    expect((succeeded ? endpoint.reply : errorBody).parse(answer)).toEqual(answer);
    if (!succeeded) expect(response.statusCode).toBe(ERRORS[errorBody.parse(answer).code].status);
    return { outcome: (succeeded ? 'ok' : answer.code) as string, answer };
  }

  async ok<Name extends EndpointName>(name: Name, request?: RequestOf<Name>) {
    const { outcome, answer } = await this.send(name, request);
    expect(outcome, `${name}: ${answer.message}`).toBe('ok');
    return answer as ReplyOf<Name>;
  }

  /** "ok", or the error's code. */
  async outcome<Name extends EndpointName>(name: Name, request?: RequestOf<Name>) {
    return (await this.send(name, request)).outcome;
  }
}

// A worker's files run one after another, so they take turns at one server for each engine.
const servers = new Map(ENGINES.map((engine, number) => [engine, new Server(number)]));

/** Runs the tests once on each engine. They share one database, so each makes its own church. */
export function onEachEngine(defineTests: (server: Server) => void) {
  describe.each(ENGINES)('on $name', (engine) => {
    const server = servers.get(engine) as Server;
    beforeAll(async () => {
      server.now = START;
      server.context ??= {
        db: await engine.open(),
        clock: () => server.now,
        secret: 'test secret',
      };
      server.api ??= await buildApi(server.context, { addressLimits: false });
      await emptyTables(server.context.db);
    });
    beforeEach(() => {
      server.now = START;
    });
    defineTests(server);
  });
}

export function times<Result>(count: number, make: (index: number) => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, (_, index) => make(index)));
}

export function countOf(outcomes: string[]) {
  const counts: Record<string, number> = {};
  for (const outcome of outcomes) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function first<Item>(items: readonly Item[]): Item {
  expect(items.length).toBeGreaterThan(0);
  return items[0] as Item;
}
