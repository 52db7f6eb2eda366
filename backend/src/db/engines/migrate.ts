import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import type pg from 'pg';
import { MIGRATIONS_FOLDER } from '../../paths';
import { RESTRICTED_ROLE, type Transaction } from '../database';
import { ENSURE_NOTES } from './notes';
import { createRoutines, dropRoutines, routinesAreCurrent } from './routines';
import { hasTable } from './rows';

const MIGRATION_LOCK = "hashtext('ministry-records migrations')";
const SOURCE = { migrationsFolder: MIGRATIONS_FOLDER };

/** The first release's migrations also made routines, on which the later ones among them stand. */
const MIGRATIONS_WITH_ROUTINES = 7;

// Drizzle's own table. Its migrator is not used, since it commits before the routines are made.
const ENSURE_HISTORY = `
  create schema if not exists drizzle;
  create table if not exists drizzle.__drizzle_migrations (
    id serial primary key, hash text not null, created_at bigint
  )`;

// Roles belong to the cluster and advisory locks to one database, so creation can still race.
const ENSURE_ROLE = `
  do $$ begin
    begin
      if not exists (select from pg_roles where rolname = '${RESTRICTED_ROLE}') then
        create role ${RESTRICTED_ROLE} nologin;
      end if;
    exception when duplicate_object or unique_violation then null;
    end;
    begin
      set local role ${RESTRICTED_ROLE};
    exception when insufficient_privilege then
      grant ${RESTRICTED_ROLE} to current_user;
    end;
  end $$`;

export const knownMigrations = (): number => readMigrationFiles(SOURCE).length;

export async function appliedMigrations(db: Transaction): Promise<number> {
  const history = 'drizzle.__drizzle_migrations';
  return (await hasTable(db, history)) ? db.$count(sql.raw(history)) : 0;
}

async function apply(client: pg.ClientBase, migrations: MigrationMeta[]): Promise<void> {
  for (const { sql: statements, hash, folderMillis } of migrations) {
    for (const statement of statements) await client.query(statement);
    await client.query(
      'insert into drizzle.__drizzle_migrations (hash, created_at) values ($1, $2)',
      [hash, folderMillis],
    );
  }
}

/**
 * Applies the first `count` migrations in one transaction, with the routines if that is all of
 * them. After a failure, close the connection to roll back and free the lock.
 */
export async function migrateAsOwner(client: pg.PoolClient, count: number): Promise<void> {
  await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
  await client.query(ENSURE_ROLE);
  await client.query(`begin; ${ENSURE_HISTORY}; ${ENSURE_NOTES}`);
  const applied = await appliedMigrations(drizzle(client));
  if (applied > count) {
    throw new Error('A newer release has already upgraded this database, so it was left alone.');
  }
  if (applied < count || !(await routinesAreCurrent(client))) {
    const wanted = readMigrationFiles(SOURCE).slice(0, count);
    await apply(client, wanted.slice(applied, MIGRATIONS_WITH_ROUTINES));
    if (count > MIGRATIONS_WITH_ROUTINES) await dropRoutines(client);
    await apply(client, wanted.slice(Math.max(applied, MIGRATIONS_WITH_ROUTINES)));
    if (count === knownMigrations()) await createRoutines(client);
  }
  await client.query(`commit; select pg_advisory_unlock(${MIGRATION_LOCK})`);
}
