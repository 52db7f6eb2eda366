import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import type { PooledDatabase } from '../../src/db/engines/pooled';
import { rowsOf } from '../../src/db/engines/rows';
import { countRows, exportRows } from '../../src/db/engines/transfer';
import { ENGINES } from '../engines';

const some = fc
  .tuple(fc.integer({ min: 2, max: 40 }), fc.nat(1))
  .map(([n, r]) => `n % ${n} = ${r}`);
const change = fc.oneof(
  some.map((rows) => `update parents set note = note || 'x' where ${rows}`),
  some.map((rows) => `update children set note = reverse(note) where ${rows}`),
  some.map((rows) => `delete from parents where ${rows}`),
  some.map((rows) => `delete from children where ${rows}; select 1 / 0`),
  some.map((rows) => `select from parents where ${rows} for update`),
  fc.constant(`insert into parents select n, 'new' from generate_series(1, 700) n
    on conflict (n) do update set note = 'again'`),
  fc.constant('vacuum parents, children'),
);

describe.each(ENGINES)('a snapshot of the $name engine', ({ open }) => {
  let db: PooledDatabase;
  const run = (text: string) => db.asOwnerBypassingRowSecurity((tx) => rowsOf(tx, text));
  const byNumber = (a, b) => a.n - b.n;

  beforeAll(async () => {
    db = await open();
    await run(`create table parents (n int primary key, note text);
      create table children (n int references parents on delete cascade, note text)`);
  });
  afterAll(() => db.close());

  test('holds the rows of its moment, whatever is written while it is read', async () => {
    const property = fc.asyncProperty(fc.array(change, { minLength: 8 }), async (changes) => {
      await run(`truncate parents cascade;
        insert into parents select n, repeat(md5(n::text), 20) from generate_series(1, 600) n;
        insert into children table parents`);
      const before = { parents: await run('table parents'), children: await run('table children') };
      const pending = [...changes];
      const changeSomething = async () => {
        const text = pending.pop() ?? 'select';
        await (text.startsWith('vacuum') ? db.maintain(text) : run(text)).catch((error) =>
          expect(error.cause.code).toBe('22012'),
        );
      };

      await db.readSnapshot(async (snapshot) => {
        await changeSomething();
        expect(await countRows(snapshot)).toMatchObject({ parents: 600, children: 600 });
        const read = { parents: [], children: [] };
        for await (const { table, rows } of exportRows(snapshot)) {
          read[table].push(...JSON.parse(rows));
          await changeSomething();
        }
        expect(read.parents.sort(byNumber)).toEqual(before.parents);
        expect(read.children.sort(byNumber)).toEqual(before.children);
      });
    });
    await fc.assert(property, { seed: 1, numRuns: 8 });
    expect(await run("select from pg_trigger where tgname like 'snapshot%'")).toEqual([]);
  });
});
