import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';

const LARGE_CHARACTERS = 64 * 1024;
const MOST_WAITING_BYTES = 48 * 1024 ** 2;

/** An answer whose text is made only as fast as it is downloaded. */
export type JsonPieces = AsyncGenerator<string>;

/** The fields, and then the list under its name. */
export async function* jsonInPieces(
  fields: object,
  name: string,
  list: AsyncIterable<object>,
): JsonPieces {
  yield JSON.stringify({ ...fields, [name]: [] }).slice(0, -2);
  let comma = '';
  for await (const item of list) {
    yield comma + JSON.stringify(item);
    comma = ',';
  }
  yield ']}';
}

/** Bounds the memory of slow and stalled downloads, by ending those that have waited longest. */
export class Downloads {
  private readonly waiting = new Map<ServerResponse, number>();

  /** The compiler and the tests check answers. Checking each again would slow every roster. */
  bodyOf(answer: object, response: ServerResponse): string | Buffer | Readable {
    return Symbol.asyncIterator in answer
      ? Readable.from(this.holdEach(answer as JsonPieces, response), { objectMode: false })
      : this.hold(JSON.stringify(answer), response);
  }

  private async *holdEach(
    pieces: JsonPieces,
    response: ServerResponse,
  ): AsyncGenerator<string | Buffer> {
    for await (const piece of pieces) yield this.hold(piece, response);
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
