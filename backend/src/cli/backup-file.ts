import fs from 'node:fs';
import { pipeline as connect, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import split from 'split2';
import * as z from 'zod';
import type { Context } from '../context';
import { countRows, exportRows, type Batch, type Counts } from '../db/engines/transfer';
import { timeOf } from '../services/time';
import { plainMessage } from './plain-message';

// A backup is gzipped text: this header, a line for each batch of rows, and a last line. The one
// made before an upgrade must open in the older release, so the header may only gain fields.
const header = z.object({
  format: z.literal('ministry-records backup 1'),
  createdAt: z.string(),
  migrations: z.int().positive(),
  secret: z.string(),
  isDemo: z.boolean(),
  /** The first release wrote none. */
  counts: z.record(z.string(), z.int()).optional(),
});
const LAST_LINE = 'end';

export interface BackupSummary {
  counts: Record<'churches' | 'accounts' | 'students' | 'records', number>;
  latestRecordAt: string | null;
}

export interface Backup extends z.infer<typeof header> {
  /** It ends with an error unless the file is whole. */
  batches: AsyncIterable<Batch>;
}

export interface BackupSource {
  context: Context;
  isDemo: boolean;
}

/** Writes the database as it stands at one moment. */
export function writeBackup(
  { context, isDemo }: BackupSource,
  output: Writable,
  signal?: AbortSignal,
): Promise<void> {
  const createdAt = timeOf(context);
  return context.db.readSnapshot(async (snapshot) => {
    async function* lines(): AsyncGenerator<string> {
      const first: z.infer<typeof header> = {
        format: header.shape.format.value,
        createdAt,
        migrations: snapshot.migrations,
        secret: context.secret,
        isDemo,
        counts: await countRows(snapshot),
      };
      yield `${JSON.stringify(first)}\n`;
      for await (const { table, rows } of exportRows(snapshot)) yield `${table}\t${rows}\n`;
      yield `${LAST_LINE}\n`;
    }
    const source = lines();
    // If the reader goes away, no query may outlive the snapshot.
    await pipeline(source, createGzip({ level: 3 }), output, { signal }).finally(() =>
      source.return(null),
    );
  });
}

// Node's readline is no use here: it also splits at U+2028, which a memo may hold.
async function* readLines(file: string): AsyncGenerator<string> {
  try {
    // A failure comes through the last stream.
    yield* connect(fs.createReadStream(file), createGunzip(), split(), () => undefined);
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

function parseRows({ table, rows }: Batch, file: string): Record<string, unknown>[] {
  try {
    return JSON.parse(rows);
  } catch {
    // The parser's own message would quote a memo.
    throw new Error(`${file} is not a readable backup (its ${table} are damaged).`);
  }
}

/** Reads every row, and refuses a file that holds other than its header promises. */
export async function checkBackup(file: string): Promise<BackupSummary> {
  const { counts: promised = {}, batches } = await readBackup(file);
  const found: Counts = {};
  let latest = 0;
  for await (const batch of batches) {
    const rows = parseRows(batch, file);
    found[batch.table] = (found[batch.table] ?? 0) + rows.length;
    if (batch.table !== 'week_records') continue;
    for (const { attendance_at, memo_at } of rows) {
      for (const stamp of [attendance_at, memo_at]) {
        if (typeof stamp === 'string') latest = Math.max(latest, Date.parse(stamp));
      }
    }
  }
  const rowsIn = (table: string): number => found[table] ?? 0;
  for (const [table, count] of Object.entries(promised)) {
    if (rowsIn(table) === count) continue;
    throw new Error(
      `${file} is not a complete backup. It holds ${rowsIn(table)} of the ${count} rows of ${table}.`,
    );
  }
  return {
    counts: {
      churches: rowsIn('churches'),
      accounts: rowsIn('users'),
      students: rowsIn('students'),
      records: rowsIn('week_records'),
    },
    latestRecordAt: latest > 0 ? new Date(latest).toISOString() : null,
  };
}

/** Has `write` fill a new private file, and reads it back. */
export async function writeAndCheck(
  file: string,
  write: (output: Writable) => Promise<void>,
): Promise<BackupSummary> {
  const handle = await fs.promises.open(file, 'wx', 0o600);
  const output = handle.createWriteStream({ flush: true });
  await write(output).finally(() => output.destroy());
  return checkBackup(file);
}
