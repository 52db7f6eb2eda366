import { sql } from 'drizzle-orm';
import type { Snapshot, Transaction } from '../database';
import { rowsOf } from './rows';

/** Rows of one table. They stay JSON text, since JavaScript would round a bigint. */
export interface Batch {
  table: string;
  rows: string;
}

// Each query then takes a few milliseconds, and a batch has a few hundred rows.
const PAGES_TO_EXPORT = 16;
const PAGES_TO_COUNT = 256;

const TABLES = `
  select relname::text as name, (
    select string_agg(quote_ident(attname), ', ' order by attnum) from pg_attribute
    where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = ''
  ) as columns
  from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace order by 1`;

// Rows arrive in no useful order and are already complete, so checks and indexes wait for the end.
const CHECKS_TO_SUSPEND = `
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as suspend,
    format('alter table %s add constraint %I %s',
      conrelid::regclass, conname, pg_get_constraintdef(oid)) as resume, contype = 'f' as is_dependent
  from pg_constraint where contype in ('f', 'p') and connamespace = 'public'::regnamespace
  union all
  select format('drop index %I', indexname), indexdef, false
  from pg_indexes where schemaname = 'public' and indexdef like 'CREATE INDEX%'
  union all
  select format('alter table %I disable trigger user', tablename),
    format('alter table %I enable trigger user', tablename), false
  from pg_tables where schemaname = 'public' order by is_dependent desc`;

const SEQUENCE_CATCH_UPS = `
  select format('select setval(%L, max(%I)) from %I', sequence, column_name, table_name) as command
  from information_schema.columns,
    pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) as sequence
  where table_schema = 'public' and (is_identity = 'YES' or column_default like 'nextval(%')`;

/** How many rows each table has. */
export type Counts = Record<string, number>;

export async function countRows({ tables, select }: Snapshot): Promise<Counts> {
  const counts: Counts = {};
  for (const { name, pages } of tables) {
    let total = 0;
    for (let page = 0; page < pages; page += PAGES_TO_COUNT) {
      const [part] = await select('count(*) as value', name, page, page + PAGES_TO_COUNT);
      total += Number(part?.value);
    }
    counts[name] = total;
  }
  return counts;
}

/** Every row of every table. */
export async function* exportRows({ tables, select }: Snapshot): AsyncGenerator<Batch> {
  const joined = "string_agg(json, ',') as value";
  for (const { name, pages } of tables) {
    for (let page = 0; page < pages; page += PAGES_TO_EXPORT) {
      const [part] = await select(joined, name, page, page + PAGES_TO_EXPORT);
      if (part?.value) yield { table: name, rows: `[${part.value}]` };
    }
  }
}

/** Fills an empty database whose schema is the one that the rows came from. */
export async function importRows(tx: Transaction, batches: AsyncIterable<Batch>): Promise<void> {
  const tables = await rowsOf<{ name: string; columns: string }>(tx, TABLES);
  const columnsOf = new Map(tables.map(({ name, columns }) => [name, columns]));
  const checks = await rowsOf<{ suspend: string; resume: string }>(tx, CHECKS_TO_SUSPEND);
  for (const { suspend } of checks) await rowsOf(tx, suspend);
  for (const name of columnsOf.keys()) {
    const rows = await rowsOf(tx, sql`select from ${sql.identifier(name)} limit 1`);
    if (rows.length > 0) throw new Error('That database already holds data. Use an empty one.');
  }
  for await (const { table, rows } of batches) {
    const columns = columnsOf.get(table);
    if (columns === undefined) throw new Error(`The backup holds an unknown table, ${table}.`);
    await tx.execute(sql`
      insert into ${sql.identifier(table)} (${sql.raw(columns)}) overriding system value
      select ${sql.raw(columns)}
      from json_populate_recordset(null::public.${sql.identifier(table)}, ${rows}::json)`);
  }
  for (const { resume } of checks.reverse()) await rowsOf(tx, resume);
  for (const { command } of await rowsOf<{ command: string }>(tx, SEQUENCE_CATCH_UPS)) {
    await rowsOf(tx, command);
  }
  for (const name of columnsOf.keys()) await tx.execute(sql`analyze ${sql.identifier(name)}`);
}
