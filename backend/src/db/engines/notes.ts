import { sql } from 'drizzle-orm';
import type { Transaction } from '../database';
import { hasTable, rowsOf } from './rows';

/** What servers remember about one installation. No backup holds it. */
type Note = 'secret fingerprint' | 'pruned until';

export const ENSURE_NOTES =
  'create table if not exists drizzle.notes (name text primary key, value text not null)';

/** A database of the first release has no notes. */
export async function readNote(tx: Transaction, name: Note): Promise<string | undefined> {
  if (!(await hasTable(tx, 'drizzle.notes'))) return undefined;
  const query = sql`select value from drizzle.notes where name = ${name}`;
  return (await rowsOf<{ value: string }>(tx, query))[0]?.value;
}

export async function writeNote(tx: Transaction, name: Note, value: string): Promise<void> {
  await tx.execute(sql`insert into drizzle.notes values (${name}, ${value})
    on conflict (name) do update set value = excluded.value`);
}
