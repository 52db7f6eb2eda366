import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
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

/** Runs one SQL function that gives JSON, under row security and in a single round trip. */
export async function callFunction<Result>(
  context: CallerContext,
  { name, values }: SqlCall<Result, ArgumentValue>,
): Promise<Result> {
  const placeholders = values.map((_, index) => `$${index + 4}`).join(', ');
  const json = await context.db.call(
    { name, text: `select ${name}(${placeholders})::text from start_request($1, $2, $3)` },
    [...requestStart(context).values, ...values],
  );
  return JSON.parse(json ?? 'null') as Result;
}

/** The value of a call to a SQL function, within a transaction. */
export async function evaluate<Result>(tx: Transaction, call: SqlCall<Result>): Promise<Result> {
  const rows = await tx.select({ value: sql<Result>`value` }).from(sql`${toSql(call)} as value`);
  return firstOrRefuse(rows, 'server_error').value;
}
