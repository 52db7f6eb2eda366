import fs from 'node:fs';
import { pipeline as connect, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { appliedMigrations } from '../db/engines/migrate';
import { exportRows, type Batch } from '../db/engines/transfer';
import { plainMessage } from './plain-message';
import type { Store } from './store';

// A backup is gzipped text: this header, a line for each batch of rows, and a last line.
const header = z.object({
  format: z.literal('ministry-records backup 1'),
  createdAt: z.string(),
  migrations: z.int().positive(),
  secret: z.string(),
  isDemo: z.boolean(),
});
const LAST_LINE = 'end';

export interface Backup extends z.infer<typeof header> {
  batches: AsyncIterable<Batch>;
}

/** Writes the database as it stands at one moment. */
export function writeBackup(
  { context, isDemo }: Pick<Store, 'context' | 'isDemo'>,
  output: Writable,
): Promise<void> {
  return context.db.asOwnerBypassingRowSecurity(async (tx) => {
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    const first: z.infer<typeof header> = {
      format: header.shape.format.value,
      createdAt: new Date(context.clock()).toISOString(),
      migrations: await appliedMigrations(tx),
      secret: context.secret,
      isDemo,
    };
    async function* lines(): AsyncGenerator<string> {
      yield `${JSON.stringify(first)}\n`;
      for await (const { table, rows } of exportRows(tx)) yield `${table}\t${rows}\n`;
      yield `${LAST_LINE}\n`;
    }
    const source = lines();
    // If the reader goes away, no query may outlive the transaction.
    await pipeline(source, createGzip({ level: 3 }), output).finally(() => source.return(null));
  });
}

// Node's readline is no use here: it also splits at U+2028, which a memo may hold.
async function* readLines(file: string): AsyncGenerator<string> {
  // A failure reaches the loop below, through the last stream.
  const text = connect(fs.createReadStream(file), createGunzip(), () => undefined);
  let unfinished = '';
  try {
    for await (const chunk of text.setEncoding('utf8')) {
      const [rest = '', ...later] = (chunk as string).split('\n');
      unfinished += rest;
      for (const next of later) {
        yield unfinished;
        unfinished = next;
      }
    }
  } catch (error) {
    throw new Error(`${file} is not a readable backup (${plainMessage(error)}).`);
  }
}

async function* readBatches(lines: AsyncIterable<string>, file: string): AsyncGenerator<Batch> {
  let isComplete = false;
  for await (const line of lines) {
    isComplete = line === LAST_LINE;
    const tab = line.indexOf('\t');
    if (!isComplete) yield { table: line.slice(0, tab), rows: line.slice(tab + 1) };
  }
  if (!isComplete) throw new Error(`${file} is not a complete backup.`);
}

export async function readBackup(file: string): Promise<Backup> {
  const lines = readLines(file);
  const { value } = await lines.next();
  try {
    return { ...header.parse(JSON.parse(value)), batches: readBatches(lines, file) };
  } catch {
    throw new Error(`${file} is not a backup that this release can read.`);
  }
}
