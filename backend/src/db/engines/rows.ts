import { sql, type SQL } from 'drizzle-orm';
import type pg from 'pg';
import type { Transaction } from '../database';

/** The rows of a query on the catalogue, for which there are no table definitions. */
export async function rowsOf<Row extends pg.QueryResultRow>(
  tx: Transaction,
  query: SQL | string,
): Promise<Row[]> {
  const result = await tx.execute(typeof query === 'string' ? sql.raw(query) : query);
  return (result as pg.QueryResult<Row>).rows;
}

export async function hasTable(tx: Transaction, name: string): Promise<boolean> {
  return (await rowsOf(tx, sql`select where to_regclass(${name}) is not null`)).length > 0;
}
