import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database, Transaction } from '../db/database';
import { startRequest } from '../db/functions/access';
import { toSql, type ArgumentValue, type SqlCall } from '../db/sql-function';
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

function requestStart(context: CallerContext): SqlCall<'', ArgumentValue> {
  return startRequest({
    caller: context.userId,
    token_version: context.passwordVersion,
    request_time: timeOf(context),
  });
}

/** A transaction in which the policies decide what the caller sees and changes. */
export function underRowSecurity<Result>(
  context: CallerContext,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.db.asUser(context.userId, async (tx) => {
    await evaluate(tx, requestStart(context));
    return work(tx);
  });
}

/**
 * No policy applies here, so every query must check access itself. It is for the caller's account,
 * PINs and joining, which no policy opens. The SQL guards still know who she is.
 */
export function bypassingRowSecurity<Result>(
  context: CallerContext,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.db.asOwnerBypassingRowSecurity(async (tx) => {
    await evaluate(tx, requestStart(context));
    return work(tx);
  });
}

/** Runs one SQL function that gives JSON, in the restricted role and in a single round trip. */
export async function selectJson<Result>(
  db: Database,
  call: SqlCall<Result, ArgumentValue>,
  start?: SqlCall<'', ArgumentValue>,
): Promise<Result> {
  const parameters: ArgumentValue[] = [];
  const invoke = ({ name, values }: SqlCall<unknown, ArgumentValue>): string =>
    `${name}(${values.map((value) => `$${parameters.push(value)}`).join()})`;
  const text = `select ${invoke(call)}::text${start ? ` from ${invoke(start)}` : ''}`;
  return JSON.parse((await db.call({ name: call.name, text }, parameters)) ?? 'null') as Result;
}

/** The same, as a signed-in request. */
export function callFunction<Result>(
  context: CallerContext,
  call: SqlCall<Result, ArgumentValue>,
): Promise<Result> {
  return selectJson(context.db, call, requestStart(context));
}

/** The value of a call to a SQL function, within a transaction. */
export async function evaluate<Result>(tx: Transaction, call: SqlCall<Result>): Promise<Result> {
  const rows = await tx.select({ value: sql<Result>`value` }).from(sql`${toSql(call)} as value`);
  return firstOrRefuse(rows, 'server_error').value;
}
