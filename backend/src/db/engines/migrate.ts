import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { PgDialect, type PgSession } from 'drizzle-orm/pg-core';
import type pg from 'pg';
import { MIGRATIONS_FOLDER } from '../../paths';
import { RESTRICTED_ROLE, type Transaction } from '../database';

const MIGRATION_LOCK = "hashtext('ministry-records migrations')";
const SOURCE = { migrationsFolder: MIGRATIONS_FOLDER };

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
  return db.$count(sql`drizzle.__drizzle_migrations`);
}

/** Applies the first `count` migrations. After a failure, close the connection to free the lock. */
export async function migrateAsOwner(client: pg.PoolClient, count: number): Promise<void> {
  const db = drizzle(client);
  await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
  await client.query(ENSURE_ROLE);
  const migrations = readMigrationFiles(SOURCE).slice(0, count);
  await new PgDialect().migrate(migrations, db._.session as PgSession, SOURCE);
  if ((await appliedMigrations(db)) > count) {
    throw new Error('A newer release has already upgraded this database, so it was left alone.');
  }
  await client.query(`select pg_advisory_unlock(${MIGRATION_LOCK})`);
}
