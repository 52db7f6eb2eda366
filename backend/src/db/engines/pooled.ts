import { drizzle } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import {
  CALLER_SETTING,
  DatabaseUnavailableError,
  RESTRICTED_ROLE,
  type Database,
  type Transaction,
} from '../database';
import { knownMigrations, migrateAsOwner } from './migrate';

/** Connection faults, exhausted resources, shutdowns, I/O errors and a read-only standby. */
const UNAVAILABLE_STATES = /^(08|53|57P|58|25006)/;

const SESSION_SETUP = `set role ${RESTRICTED_ROLE}; set timezone = 'UTC'; set jit = off`;

export interface PooledDatabase extends Database {
  /** Runs a command that no transaction may hold, such as VACUUM, as the tables' owner. */
  maintain(command: string): Promise<void>;
}

function unavailable(cause: unknown): DatabaseUnavailableError {
  const reason = cause instanceof AggregateError ? cause.errors[0] : cause;
  const detail = reason instanceof Error ? reason.message : String(reason);
  return new DatabaseUnavailableError(`The database is unavailable: ${detail}`, { cause });
}

/** Drizzle wraps the driver's error in one that quotes the query's parameters. */
function driverError(error: unknown): pg.DatabaseError | undefined {
  if (error instanceof pg.DatabaseError) return error;
  return error instanceof Error ? driverError(error.cause) : undefined;
}

/** Both engines speak PostgreSQL's protocol to the same driver, so rows and errors look alike. */
export async function openPooled(
  config: pg.PoolConfig,
  migrations = knownMigrations(),
): Promise<PooledDatabase> {
  const losses = new WeakMap<pg.ClientBase, Error>();
  const restingClients = new WeakSet<pg.ClientBase>();
  const pool = new pg.Pool(config);
  pool.on('connect', (client) => client.on('error', (error) => losses.set(client, error)));
  // The pool has already dropped the idle connection, and opens another when asked.
  pool.on('error', () => undefined);

  async function withConnection<Result>(
    work: (client: pg.PoolClient) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch((error: unknown) => {
      throw unavailable(error);
    });
    try {
      return await work(client);
    } catch (error) {
      const refusal = driverError(error);
      if (refusal?.severity === 'FATAL') losses.set(client, refusal);
      const cause = UNAVAILABLE_STATES.test(refusal?.code ?? '') ? refusal : losses.get(client);
      throw cause ? unavailable(cause) : error;
    } finally {
      client.release(losses.get(client));
    }
  }

  function restricted<Result>(work: (client: pg.PoolClient) => Promise<Result>): Promise<Result> {
    return withConnection(async (client) => {
      if (!restingClients.has(client)) {
        await client.query(SESSION_SETUP);
        restingClients.add(client);
      }
      return work(client);
    });
  }

  function transaction<Result>(
    setup: string,
    work: (tx: Transaction) => Promise<Result>,
  ): Promise<Result> {
    return restricted(async (client) => {
      try {
        await client.query(`begin; ${setup}`);
        const result = await work(drizzle(client));
        const { command } = await client.query('commit');
        // COMMIT reports no error when an earlier one was swallowed.
        if (command !== 'COMMIT') throw new Error('The transaction failed and was rolled back.');
        return result;
      } catch (error) {
        await client.query('rollback').catch((lost: Error) => losses.set(client, lost));
        throw error;
      }
    });
  }

  await withConnection((client) => migrateAsOwner(client, migrations)).catch(
    async (error: unknown) => {
      await pool.end();
      throw driverError(error) ?? error;
    },
  );

  return {
    asUser: (userId, work) =>
      transaction(`set local ${CALLER_SETTING} = ${pg.escapeLiteral(userId)}`, work),
    asOwnerBypassingRowSecurity: (work) => transaction('set local role none', work),
    call: ({ name, text }, parameters) =>
      restricted(async (client) => {
        const values = [...parameters];
        const { rows } = await client.query<[string | null]>({
          name,
          text,
          values,
          rowMode: 'array',
        });
        return rows[0]?.[0] ?? null;
      }),
    maintain: (command) =>
      withConnection(async (client) => {
        restingClients.delete(client);
        await client.query('set role none');
        await client.query(command);
      }),
    close: () => pool.end(),
  };
}
