import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { describeFailure } from '../services/failures';
import { Refusal } from '../services/refusal';

const LARGE_CHARACTERS = 128 * 1024;
const MOST_WAITING_BYTES = 1024 ** 3;

/** It has no name once it is open, so nobody else can read it and a crash leaves nothing behind. */
function namelessFile(folder: string, text: string): number {
  const file = path.join(folder, `${randomUUID()}.partial`);
  const descriptor = fs.openSync(file, 'wx+', 0o600);
  try {
    fs.unlinkSync(file);
    // Not awaited, or every answer in a queue of writes would be in memory at once.
    fs.writeFileSync(descriptor, text);
    return descriptor;
  } catch (error) {
    fs.closeSync(descriptor);
    throw error;
  }
}

/** Lets a large answer wait on disk, so that slow and stalled downloads take no memory. */
export function sendLargeAnswersFromDisk(api: FastifyInstance, folder: string): void {
  let waitingBytes = 0;
  api.addHook('onSend', (request, reply, payload, done) => {
    if (typeof payload !== 'string' || payload.length < LARGE_CHARACTERS) return done();
    if (request.method === 'HEAD' || reply.raw.destroyed) return done();
    const bytes = Buffer.byteLength(payload);
    if (waitingBytes + bytes > MOST_WAITING_BYTES) return done(new Refusal('unavailable'));
    let fd: number;
    try {
      fd = namelessFile(folder, payload);
    } catch (error) {
      // Rosters must stay readable when the disk is full.
      request.log.warn({ failure: describeFailure(error) }, 'a large answer is kept in memory');
      return done();
    }
    const stream = fs.createReadStream('', { fd, start: 0 });
    waitingBytes += bytes;
    stream.on('close', () => (waitingBytes -= bytes));
    reply.header('content-length', bytes);
    done(null, stream);
  });
}
