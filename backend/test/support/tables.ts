import { is } from 'drizzle-orm';
import { getTableConfig, PgTable } from 'drizzle-orm/pg-core';
import { rowsOf } from '../../src/db/engines/rows';
import * as schema from '../../src/db/tables';
import type { Server } from './server';

export const TABLE_NAMES = [
  ...Object.values(schema).flatMap((item) => (is(item, PgTable) ? getTableConfig(item).name : [])),
  ...['memo_texts', 'record_writers', 'past_placements', 'erased_students'],
  ...['live.changes', 'live.change_log'],
];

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
