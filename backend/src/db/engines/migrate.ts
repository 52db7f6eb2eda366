import { readMigrationFiles } from 'drizzle-orm/migrator';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type pg from 'pg';
import { MIGRATIONS_FOLDER } from '../../paths';
import { RESTRICTED_ROLE } from '../database';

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

async function refuseNewerSchema(client: pg.PoolClient): Promise<void> {
  const { rows } = await client.query<{ applied: number }>(
    'select count(*)::int as applied from drizzle.__drizzle_migrations',
  );
  if ((rows[0]?.applied ?? 0) > readMigrationFiles(SOURCE).length) {
    throw new Error('A newer release has upgraded this database. Run that release or a later one.');
  }
}

/** Brings the schema up to date. A failure leaves the lock held, so close the connection then. */
export async function migrateAsOwner(client: pg.PoolClient): Promise<void> {
  await client.query(`select pg_advisory_lock(${MIGRATION_LOCK})`);
  await client.query(ENSURE_ROLE);
  await migrate(drizzle(client), SOURCE);
  await refuseNewerSchema(client);
  await client.query(`select pg_advisory_unlock(${MIGRATION_LOCK})`);
}
