import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { SERVER_TIME_HEADER } from '@ministry-records/core';
import { getAdapter, type AxiosAdapter } from 'axios';
import { expect, onTestFinished, test } from 'vitest';
import { isRefusal } from '@/services/api/api-error';
import { createTransport } from '@/services/api/transport';
import { ServerClock } from '@/services/session/server-clock';
import { at, NOW } from './support/fixtures';

const OURS = { [SERVER_TIME_HEADER]: at(3600) };
const WRITE = {
  params: { recordId: 'a_2027-01-10' },
  body: { memo: '메모', seenMemoUpdatedAt: null, updatedAt: at(0) },
};

async function putThrough(answer: RequestListener, adapter?: AxiosAdapter, now = () => NOW) {
  const server = createServer(answer);
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  onTestFinished(() => void server.close().closeAllConnections());
  const seen = { offset: 0, reachable: [] as boolean[] };
  const transport = createTransport({
    baseURL: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    deviceId: () => 'phone',
    clock: new ServerClock(now, { get: () => seen.offset, set: (ms) => (seen.offset = ms) }),
    onReachability: (reachable) => seen.reachable.push(reachable),
    adapter,
  });
  const outcome = await transport('putRecord', WRITE, 'token').catch((error: unknown) => error);
  return { ...seen, outcome };
}

const answering =
  (status: number, headers: Record<string, string>, body: string): RequestListener =>
  (_request, response) =>
    response.writeHead(status, headers).end(body);

test('sends the request, and sets the clock by the answer', async () => {
  const result = await putThrough(async (request, response) => {
    const { url, headers } = request;
    const body = JSON.parse(Buffer.concat(await request.toArray()).toString());
    response.writeHead(200, OURS).end(JSON.stringify({ url, headers, body }));
  });
  expect(result).toEqual({
    offset: 3_600_000,
    reachable: [true],
    outcome: {
      url: '/records/a_2027-01-10',
      headers: expect.objectContaining({ authorization: 'Bearer token', 'x-device-id': 'phone' }),
      body: { memo: '메모', seenMemoUpdatedAt: null, updatedAt: at(0) },
    },
  });
});

test('our own 403 is a refusal', async () => {
  const { outcome, reachable } = await putThrough(answering(403, OURS, '{"code":"read_only"}'));
  expect(outcome).toMatchObject({ code: 'read_only', status: 403 });
  expect([isRefusal(outcome), reachable]).toEqual([true, [true]]);
});

test.each<[string, RequestListener, string]>([
  ['a Wi-Fi login page', answering(200, {}, '<html>Sign in</html>'), 'offline'],
  ['a stranger’s JSON', answering(200, {}, '{"ok":true}'), 'offline'],
  ['a proxy’s 403', answering(403, {}, '{"code":"no_access"}'), 'offline'],
  ['a proxy’s 401', answering(401, {}, '{"code":"refresh_refused"}'), 'offline'],
  ['a proxy’s 502', answering(502, {}, 'Bad gateway'), 'unavailable'],
  ['a body cut short', answering(200, OURS, '{"memo":"할'), 'offline'],
  ['a dropped connection', (request) => request.destroy(), 'offline'],
])('%s is neither a save nor a refusal', async (_name, answer, code) => {
  const { outcome, ...seen } = await putThrough(answer);
  expect(outcome).toMatchObject({ code });
  expect(isRefusal(outcome)).toBe(false);
  expect(seen).toEqual({ offset: 0, reachable: [false] });
});

test('a server that never answers is a timeout', async () => {
  const impatient: AxiosAdapter = (config) => {
    expect(config.timeout).toBe(12_000);
    return getAdapter('http')({ ...config, timeout: 20 });
  };
  const { outcome, reachable } = await putThrough(() => undefined, impatient);
  expect(outcome).toMatchObject({ code: 'timeout' });
  expect(reachable).toEqual([false]);
});

test('a network error that comes when the time is up, as on Android, is a timeout', async () => {
  let now = NOW;
  const dropLate: RequestListener = (request) => {
    now += 12_000;
    request.destroy();
  };
  expect((await putThrough(dropLate, undefined, () => now)).outcome).toMatchObject({
    code: 'timeout',
  });
});
