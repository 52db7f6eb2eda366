import { is, sql, SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database, Transaction } from '../db/database';
import { rowsOf } from '../db/engines/rows';
import type { SqlArguments, SqlName, SqlResult } from '../db/functions';
import { firstOrRefuse } from './refusal';
import { timeOf } from './time';

/** Who an access token speaks for. */
export interface Caller {
  userId: string;
  passwordVersion: number;
}

/** What a service is handed for a signed-in request. */
export interface CallerContext extends Context, Caller {
  /** Empty when the client sent none. */
  deviceId: string;
}

const requestStart = (context: CallerContext): SqlArguments<'start_request'> => ({
  caller: context.userId,
  token_version: context.passwordVersion,
  request_time: timeOf(context),
});

type Work<Result> = (tx: Transaction) => Promise<Result>;

function asRequest<Result>(context: CallerContext, work: Work<Result>): Work<Result> {
  return (tx) => evaluate(tx, 'start_request', requestStart(context)).then(() => work(tx));
}

/** A transaction in which the policies decide what the caller sees and changes. */
export function underRowSecurity<Result>(
  context: CallerContext,
  work: Work<Result>,
): Promise<Result> {
  return context.db.asUser(context.userId, asRequest(context, work));
}

/**
 * No policy applies here, so every query must check access itself. It is for the caller's account,
 * PINs and joining, which no policy opens. The SQL guards still know who she is.
 */
export function bypassingRowSecurity<Result>(
  context: CallerContext,
  work: Work<Result>,
): Promise<Result> {
  return context.db.asOwnerBypassingRowSecurity(asRequest(context, work));
}

/** Runs one SQL function that gives JSON, in the restricted role and in a single round trip. */
export async function callFunction<Name extends SqlName>(
  context: CallerContext | { db: Database },
  name: Name,
  given: SqlArguments<Name>,
): Promise<SqlResult<Name>> {
  const parameters: unknown[] = [];
  const named = (values: object): string =>
    Object.entries(values)
      .map(([key, value]) => `${key} => $${parameters.push(value)}`)
      .join();
  const start = 'userId' in context ? `from start_request(${named(requestStart(context))})` : '';
  const text = `select ${name}(${named(given)})::text ${start}`;
  return JSON.parse((await context.db.call({ name, text }, parameters)) ?? 'null');
}

/** The value of a call to a SQL function, within a transaction. */
export async function evaluate<Name extends SqlName>(
  tx: Transaction,
  name: Name,
  given: SqlArguments<Name>,
): Promise<SqlResult<Name>> {
  // Drizzle would spread a bare array into a list.
  const named = Object.entries(given).map(
    ([key, value]) => sql`${sql.raw(key)} => ${is(value, SQL) ? value : sql.param(value)}`,
  );
  const query = sql`select ${sql.raw(name)}(${sql.join(named, sql`, `)}) as value`;
  return firstOrRefuse(await rowsOf<{ value: SqlResult<Name> }>(tx, query), 'server_error').value;
}
