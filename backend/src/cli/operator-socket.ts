import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import type { Writable } from 'node:stream';
import { json, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { plainMessage } from './plain-message';

export const SOCKET_FILE = 'operator.sock';
const HAS_SOCKET_FILES = process.platform !== 'win32';

/** A backup slows writes a little, so a reader that stops reading is cut off. */
const IDLE_LIMIT_MS = 30_000;

/** The server is starting or stopping, or the lock's holder is another command. */
export class NobodyListeningError extends Error {}

/** A socket's path may have only about 100 bytes, so it is named from inside the folder. */
function enterFolder(dataDir: string): string {
  process.chdir(dataDir);
  if (HAS_SOCKET_FILES) return SOCKET_FILE;
  return `\\\\.\\pipe\\ministry-records-${createHash('sha256').update(dataDir).digest('hex')}`;
}

/** Lets commands reach the embedded database while this process holds its lock. */
export async function listenForOperator(
  dataDir: string,
  perform: (order: unknown, output: Writable) => Promise<void>,
): Promise<{ close(): Promise<void> }> {
  const server = http.createServer((request, response) => {
    json(request)
      .then((order) => perform(order, response))
      .catch((error: unknown) =>
        response.headersSent
          ? response.destroy()
          : response.writeHead(400).end(plainMessage(error)),
      );
  });
  server.setTimeout(IDLE_LIMIT_MS);
  const socket = enterFolder(dataDir);
  fs.rmSync(SOCKET_FILE, { force: true });
  await once(server.listen(socket), 'listening');
  if (HAS_SOCKET_FILES) fs.chmodSync(socket, 0o600);
  return { close: () => server[Symbol.asyncDispose]() };
}

export async function askServer(dataDir: string, order: unknown, output: Writable): Promise<void> {
  const request = http.request({ socketPath: enterFolder(dataDir), method: 'POST', agent: false });
  const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
    request.on('response', resolve).on('error', ({ code, message }: NodeJS.ErrnoException) => {
      const isUnheard = code === 'ENOENT' || code === 'ECONNREFUSED';
      reject(
        isUnheard ? new NobodyListeningError() : new Error(`The server did not answer: ${message}`),
      );
    });
    request.end(JSON.stringify(order));
  });
  if (response.statusCode !== 200) throw new Error(await text(response));
  await pipeline(response, output);
}
