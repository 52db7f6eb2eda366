import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test as base } from '@playwright/test';
import { seedDemo } from '../../backend/src/cli/demo-data';
import { openEmbedded } from '../../backend/test/embedded';
import { launchServer, SECRET, START } from './server';

async function inTemporaryFolder(work) {
  const folder = await mkdtemp(join(tmpdir(), 'ministry-e2e-'));
  await work(join(folder, 'data'));
  await rm(folder, { recursive: true, force: true });
}

export const test = base.extend({
  /** Gives the folder of the demo church as it stands at a time. A worker seeds each time once. */
  demoAt: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    ({}, provide) =>
      inTemporaryFolder((parent) =>
        provide(async (time) => {
          const dataDir = `${parent}-${time}`;
          if (existsSync(dataDir)) return dataDir;
          const db = await openEmbedded({ dataDir });
          await seedDemo({ db, clock: () => time, secret: SECRET });
          await db.close();
          return dataDir;
        }),
      ),
    { scope: 'worker' },
  ],

  /** `test.use({ startsEmpty: true })` gives a server with no church. */
  startsEmpty: [false, { option: true }],

  /** `test.use({ startsAt: WEDNESDAY })` dates the demo church and the server's clock from then. */
  startsAt: [new Date(START).toISOString(), { option: true }],

  /** Each test has a server of its own, over its own copy of the demo church. */
  server: ({ demoAt, startsEmpty, startsAt }, provide) =>
    inTemporaryFolder(async (dataDir) => {
      const start = Date.parse(startsAt);
      if (!startsEmpty) await cp(await demoAt(start), dataDir, { recursive: true });
      const server = await launchServer(dataDir, start);
      await provide(server);
      await server.stop();
    }),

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
