import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { expect, test, vi } from 'vitest';
import { setUpClassroom } from '../cli/classroom';
import { wireRequest } from '../cli/http';
import { createSandbox } from '../cli/sandbox';

const sandbox = createSandbox();

test('SIGTERM finishes the request in flight, and takes no more', async () => {
  const installation = sandbox.install();
  const server = await installation.start();
  const room = await setUpClassroom(installation, server.api);
  const { path, body, method, headers } = wireRequest(
    'putRecord',
    room.memoWrite(0, '마지막'),
    room.token,
  );
  const request = http.request(server.url + path, {
    method,
    headers: { ...headers, expect: '100-continue' },
  });
  await once(request, 'continue');

  const spare = net.connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  await once(spare, 'connect');
  await server.api.ok('health', {});

  const stopped = server.stop('SIGTERM');
  await once(spare, 'close');
  await vi.waitFor(() => expect(server.api.status('health', {})).rejects.toThrow(), 10_000);
  const [response] = await once(request.end(body), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await stopped).toMatchObject({ code: 0, stderr: '' });
  expect(await room.memos((await installation.start()).api)).toEqual(['마지막']);
});
