import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, type RunningServer } from '../../src/cli/start-server';
import type { Database } from '../../src/db/database';
import { ENGINES } from '../engines';

const SCRIPT = '/_expo/static/js/web/entry-0123.js';
const FONT = '/assets/__node_modules/.store/pretendard/Regular.0123.otf';
const FILES = {
  '/index.html': 'the app',
  '/favicon.ico': 'icon',
  [SCRIPT]: 'script',
  [`${SCRIPT}.gz`]: gzipSync('script'),
  [FONT]: 'font',
  '/../private.txt': 'private',
};

const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'ministry-web-'));
let db: Database;
let server: RunningServer;

beforeAll(async () => {
  const webRoot = path.join(folder, 'web');
  for (const [name, contents] of Object.entries(FILES)) {
    fs.mkdirSync(path.dirname(path.join(webRoot, name)), { recursive: true });
    fs.writeFileSync(path.join(webRoot, name), contents);
  }
  db = await ENGINES[ENGINES.length - 1].open();
  server = await startServer({
    db,
    clock: Date.now,
    secret: 's',
    host: '127.0.0.1',
    port: 0,
    webRoot,
  });
});

afterAll(async () => {
  await server.close();
  await db.close();
  fs.rmSync(folder, { recursive: true });
});

async function get(address: string, method = 'GET') {
  const response = await fetch(server.url + address, { method });
  return {
    status: response.status,
    body: await response.text(),
    ...Object.fromEntries(response.headers),
  };
}

test.each(['/', '/class/12?week=2027-01-10', '/student/1?from=a.b'])(
  '%s opens the app, which is never stale',
  async (address) => {
    expect(await get(address)).toMatchObject({
      status: 200,
      body: 'the app',
      'cache-control': 'public, max-age=0',
      'content-security-policy': expect.stringContaining("default-src 'self'"),
    });
  },
);

test('pages run only their own scripts, and work over plain HTTP', async () => {
  const page = await get('/');
  expect(page['x-content-type-options']).toBe('nosniff');
  expect(page['content-security-policy']).toContain("script-src 'self';");
  expect(page['content-security-policy']).not.toMatch(/upgrade-insecure|https:/);
});

test('hashed files come compressed, and are cached for good', async () => {
  const forGood = { 'cache-control': 'public, max-age=31536000, immutable' };
  expect(await get(SCRIPT)).toMatchObject({
    ...forGood,
    body: 'script',
    'content-encoding': 'gzip',
    'content-type': expect.stringContaining('javascript'),
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect(await get(FONT)).toMatchObject({ ...forGood, body: 'font' });
  expect(await get('/favicon.ico')).toMatchObject({ body: 'icon' });
});

test.each([
  ['GET', '/_expo/static/js/web/entry-old.js'],
  ['GET', '/api/nothing'],
  ['GET', '/api'],
  ['POST', '/class/12'],
])('%s %s is not found, rather than answered with the app', async (method, address) => {
  const { status, body } = await get(address, method);
  expect([status, JSON.parse(body).code]).toEqual([404, 'not_found']);
});

test('nothing outside the web folder is served', async () => {
  for (const address of ['/..%2fprivate.txt', '/assets/..%2f..%2fprivate.txt']) {
    expect([403, 404]).toContain((await get(address)).status);
  }
});
