import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';

const LARGE_CHARACTERS = 64 * 1024;
const MOST_WAITING_BYTES = 48 * 1024 ** 2;

const streamedList = (answer: object): [string, AsyncIterable<object>] | undefined =>
  Object.entries(answer).find(([, value]) => value?.[Symbol.asyncIterator]);

async function* jsonInPieces(answer: object, before = ''): AsyncGenerator<string> {
  const [name = '', list] = streamedList(answer) ?? [];
  if (!list) return yield before + JSON.stringify(answer);
  yield `${before}${JSON.stringify({ ...answer, [name]: undefined }).slice(0, -1)},"${name}":[`;
  let count = 0;
  for await (const item of list) yield* jsonInPieces(item, count++ > 0 ? ',' : '');
  yield ']}';
}

/** Bounds the memory of slow and stalled downloads, by ending those that have waited longest. */
export class Downloads {
  private readonly waiting = new Map<ServerResponse, number>();

  /** The compiler and the tests check answers. Checking each again would slow every roster. */
  bodyOf(answer: object, response: ServerResponse): string | Buffer | Readable {
    return streamedList(answer)
      ? Readable.from(this.holdEach(answer, response), { objectMode: false })
      : this.hold(JSON.stringify(answer), response);
  }

  private async *holdEach(
    answer: object,
    response: ServerResponse,
  ): AsyncGenerator<string | Buffer> {
    for await (const piece of jsonInPieces(answer)) yield this.hold(piece, response);
  }

  private hold(text: string, response: ServerResponse): string | Buffer {
    const { waiting } = this;
    if (text.length < LARGE_CHARACTERS || response.destroyed) return text;
    const bytes = Buffer.from(text);
    if (!waiting.delete(response)) response.once('close', () => waiting.delete(response));
    let total = [...waiting.values()].reduce((sum, size) => sum + size, bytes.length);
    for (const [oldest, size] of waiting) {
      if (total <= MOST_WAITING_BYTES) break;
      total -= size;
      oldest.destroy();
    }
    waiting.set(response, bytes.length);
    return bytes;
  }
}
