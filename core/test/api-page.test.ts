import fs from 'node:fs';
import { expect, test } from 'vitest';
import * as z from 'zod';
import { endpoints, ERRORS, type Endpoint } from '../src';

const rows = fs
  .readFileSync(new URL('../../docs/api.md', import.meta.url), 'utf8')
  .split('\n')
  .filter((line) => line.startsWith('|'))
  .map((line) =>
    line
      .split('|')
      .slice(1)
      .map((cell) => cell.trim()),
  );

const routeRows = rows.filter(([route]) => /^`[A-Z]+ \//.test(route));
const routeOf = ({ method, path }: Endpoint) => `\`${method} ${path}\``;
const all: Endpoint[] = Object.values(endpoints);

test('the page lists every route, and no other', () => {
  expect(routeRows.map(([route]) => route).sort()).toEqual(all.map(routeOf).sort());
});

test.each(all.map((endpoint) => [routeOf(endpoint), endpoint] as const))(
  '%s is listed with what it takes, and whether it is open',
  (route, { query, body, open }) => {
    const [, who, takes] = routeRows.find(([listed]) => listed === route) ?? [];
    const fields = [query, body]
      .flatMap((schema) =>
        Object.keys((schema && z.toJSONSchema(schema, { io: 'input' }).properties) ?? {}),
      )
      // The conventions give these for every paged list.
      .filter((field) => field !== 'cursor' && field !== 'limit');
    expect(takes?.match(/\w+/g) ?? []).toEqual(expect.arrayContaining(fields));
    expect(who === 'anyone').toBe(open === true);
  },
);

test('the page lists every error with its status', () => {
  const listed = rows
    .filter(([status]) => /^\d{3}$/.test(status))
    .flatMap(([status, codes]) => codes.match(/\w+/g).map((code) => `${code} ${status}`));
  const defined = Object.entries(ERRORS).map(([code, { status }]) => `${code} ${status}`);
  expect(listed.sort()).toEqual(defined.sort());
});
