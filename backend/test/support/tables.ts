import { getTableName, is, sql } from 'drizzle-orm';
import { PgTable } from 'drizzle-orm/pg-core';
import * as schema from '../../src/db/tables';
import { evaluate } from '../../src/services/caller';
import type { Server } from './server';

export const TABLE_NAMES = Object.values(schema).flatMap((item) =>
  is(item, PgTable) ? [getTableName(item)] : [],
);

/** Changes whenever any row of any table does. */
export function databaseFingerprint(server: Server) {
  const rows = TABLE_NAMES.map((name) => `select t::text as line from ${name} t`).join(
    ' union all ',
  );
  return server.context.db.asOwner((tx) =>
    evaluate(tx, sql.raw(`(select sum(hashtext(line)) as value from (${rows}) lines)`)),
  );
}
