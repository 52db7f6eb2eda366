import { expect, test as base } from '@playwright/test';
import { seedDemo } from '../../backend/src/cli/demo-data';
import { rowsOf } from '../../backend/src/db/engines/rows';
import { openEmbedded } from '../../backend/test/embedded';
import { emptyTables, onEachTable } from '../../backend/test/support/tables';
import { launchServer, SECRET, START } from './server';

/** One database, in which the demo church is seeded once for each time, and then copied back. */
async function reusableDatabase() {
  const db = await openEmbedded({});
  const run = (text) => db.asOwnerBypassingRowSecurity((tx) => rowsOf(tx, text));
  const seeded = new Set();
  async function reset(time?) {
    await emptyTables(db);
    if (!time) return;
    if (seeded.has(time))
      return onEachTable(db, (name) => `select demo_${time}.put_back('${name}')`);
    await seedDemo({ db, clock: () => time, secret: SECRET });
    await run(`create schema demo_${time};
      create function demo_${time}.put_back(name text) returns void language plpgsql as $$ begin
        execute (
          select format('insert into %1$I (%2$s) overriding system value select %2$s from demo_${time}.%1$I',
            name, string_agg(quote_ident(attname), ','))
          from pg_attribute
          where attrelid = name::regclass and attnum > 0 and not attisdropped and attgenerated = ''
        );
      end $$`);
    await onEachTable(db, (name) => `create table demo_${time}.${name} as table ${name}`);
    seeded.add(time);
  }
  return { db, reset };
}

export const test = base.extend({
  database: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, provide) => {
      const database = await reusableDatabase();
      await provide(database);
      await database.db.close();
    },
    { scope: 'worker' },
  ],

  /** `test.use({ startsEmpty: true })` gives a server with no church. */
  startsEmpty: [false, { option: true }],

  /** `test.use({ startsAt: WEDNESDAY })` dates the demo church and the server's clock from then. */
  startsAt: [new Date(START).toISOString(), { option: true }],

  /** Each test has a server of its own, over its own copy of the demo church. */
  server: async ({ database, startsEmpty, startsAt }, provide) => {
    const start = Date.parse(startsAt);
    await database.reset(startsEmpty ? undefined : start);
    const server = await launchServer(database.db, start);
    await provide(server);
    await server.stop();
  },

  baseURL: ({ server }, provide) => provide(server.url),

  /** Opens another device. Any uncaught error or request to another host fails the test. */
  newPhone: async ({ browser, server }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (options = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(error.error().message));
      context.on('request', (request) => {
        if (/^http/.test(request.url()) && !request.url().startsWith(server.url))
          faults.push(request.url());
      });
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },

  page: async ({ newPhone }, provide) => provide(await newPhone()),
});

export { expect };
