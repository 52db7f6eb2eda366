import { is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import type { Database } from '../../src/db/database';
import { rowsOf } from '../../src/db/engines/rows';
import * as schema from '../../src/db/tables';
import type { Server } from './server';

export const TABLE_NAMES = [
  ...Object.values(schema).flatMap((item) => (is(item, PgTable) ? getTableConfig(item).name : [])),
  ...['memo_texts', 'record_writers', 'past_placements', 'erased_students'],
  ...['live.changes', 'live.change_log'],
];

/** Runs a statement on each of the product's tables, with keys and triggers off. */
export function onEachTable(db: Database, statement: (name: string) => string) {
  const statements = TABLE_NAMES.filter((name) => !name.includes('.')).map(statement);
  return db.asOwnerBypassingRowSecurity((tx) =>
    rowsOf(tx, ['set local session_replication_role = replica', ...statements].join(';')),
  );
}

/** Leaves the database as a new one is, in far less time than making one takes. */
export async function emptyTables(db: Database) {
  await onEachTable(db, (name) => `delete from ${name}`);
  await db.asOwnerBypassingRowSecurity((tx) =>
    rowsOf(
      tx,
      'delete from live.changes; delete from live.change_log; insert into live.change_log default values',
    ),
  );
}

/** Changes whenever any row of any table does. */
export async function databaseFingerprint(server: Server) {
  const rows = TABLE_NAMES.map((name) => `select t::text as line from ${name} t`).join(
    ' union all ',
  );
  const [total] = await server.context.db.asOwnerBypassingRowSecurity((tx) =>
    rowsOf(tx, `select sum(hashtext(line)) from (${rows}) lines`),
  );
  return total?.sum;
}
