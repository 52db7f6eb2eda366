import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import {
  DatabaseUnavailableError,
  type Database,
  type Snapshot,
  type Transaction,
} from '../database';
import { appliedMigrations } from './migrate';
import { rowsOf } from './rows';

type Transactions = Pick<Database, 'asOwnerBypassingRowSecurity'>;
type Read<Result> = (snapshot: Snapshot) => Promise<Result>;

const TABLES = `
  select relname::text as name, (pg_relation_size(oid) / current_setting('block_size')::int)::int as pages
  from pg_class where relkind = 'r' and relnamespace = 'public'::regnamespace order by 1`;

async function describe(tx: Transaction): Promise<Pick<Snapshot, 'migrations' | 'tables'>> {
  return { migrations: await appliedMigrations(tx), tables: await rowsOf(tx, TABLES) };
}

const onPages = (column: string, from: number, to: number): string =>
  `${column} >= '(${from},0)' and ${column} < '(${to},0)'`;

const storedRows = (table: string, from: number, to: number): string => `
  select row_to_json(whole_row)::text as json from public.${pg.escapeIdentifier(table)} whole_row
  where ${onPages('ctid', from, to)}`;

/** PostgreSQL keeps the moment itself, in a transaction that holds up nobody. */
export function readInOneTransaction<Result>(
  db: Transactions,
  read: Read<Result>,
): Promise<Result> {
  return db.asOwnerBypassingRowSecurity(async (tx) => {
    await tx.execute(sql`set transaction isolation level repeatable read, read only`);
    return read({
      ...(await describe(tx)),
      select: (value, ...part) => rowsOf(tx, `select ${value} from (${storedRows(...part)}) part`),
    });
  });
}

/**
 * The embedded engine has one session, which a long transaction would take from every request. So
 * the moment is a transaction's id, and the tables are read in short transactions that skip younger
 * rows. Meanwhile triggers set aside each older row that is changed or deleted, under its position.
 */
export async function readAlongsideWrites<Result>(
  db: Transactions,
  read: Read<Result>,
): Promise<Result> {
  const run = <Row extends pg.QueryResultRow>(text: string): Promise<Row[]> =>
    db.asOwnerBypassingRowSecurity((tx) => rowsOf<Row>(tx, text));
  const schema = `snapshot_${randomBytes(8).toString('hex')}`;

  const prepared = db.asOwnerBypassingRowSecurity(async (tx) => {
    const [now] = await rowsOf<{ id: string }>(tx, 'select pg_current_xact_id()::xid as id');
    const described = { ...(await describe(tx)), moment: `age('${now?.id}'::xid)` };
    const triggers = described.tables.map(
      ({ name }) => `create trigger ${schema} after update or delete on ${pg.escapeIdentifier(name)}
        for each row execute function ${schema}.set_aside()`,
    );
    await rowsOf(
      tx,
      `create schema ${schema};
      create table ${schema}.set_aside (source text, place tid, json text, primary key (source, place));
      create function ${schema}.set_aside() returns trigger language plpgsql security definer as $$
      begin
        if age(old.xmin) > ${described.moment} then
          insert into ${schema}.set_aside values (tg_table_name, old.ctid, row_to_json(old));
        end if;
        return null;
      end $$;
      ${triggers.join(';')}`,
    );
    return described;
  });
  // A full disk has no room for the triggers. Requests then wait, but the backup is made.
  const ready = await prepared.catch((error: unknown) => {
    if (!(error instanceof DatabaseUnavailableError)) throw error;
  });
  if (!ready) return readInOneTransaction(db, read);
  const { moment, ...contents } = ready;

  try {
    return await read({
      ...contents,
      select: (value, table, from, to) =>
        run(`select ${value} from (
          ${storedRows(table, from, to)} and age(xmin) > ${moment}
          union all
          select json from ${schema}.set_aside
          where source = ${pg.escapeLiteral(table)} and ${onPages('place', from, to)}
        ) part`),
    });
  } finally {
    await run(`drop schema ${schema} cascade`);
  }
}

/** A process that is killed during a backup leaves its triggers behind. */
export async function dropAbandonedSnapshots(db: Transactions): Promise<void> {
  await db.asOwnerBypassingRowSecurity((tx) =>
    rowsOf(
      tx,
      `do $$ declare abandoned name; begin
        for abandoned in select nspname from pg_namespace where nspname ~ '^snapshot_' loop
          execute format('drop schema %I cascade', abandoned);
        end loop;
      end $$`,
    ),
  );
}
