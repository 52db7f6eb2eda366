import { sql, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { found } from './refusal';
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

function admission(context: CallerContext): SQL {
  return sql`admit(${context.userId}, ${context.passwordVersion}, ${timeOf(context)})`;
}

/** A transaction in which the policies decide what the caller sees and changes. */
export function asCaller<Result>(
  context: CallerContext,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.db.asUser(context.userId, async (tx) => {
    await evaluate(tx, admission(context));
    return work(tx);
  });
}

/** For the caller's account, PINs and joining, which no policy opens. SQL guards still know her. */
export function onBehalfOfCaller<Result>(
  context: CallerContext,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return context.db.asOwner(async (tx) => {
    await evaluate(tx, admission(context));
    return work(tx);
  });
}

/** Runs one SQL function that gives JSON, as the caller and in a single round trip. */
export async function callFunction<Result>(
  context: CallerContext,
  name: string,
  ...values: (string | null)[]
): Promise<Result> {
  const placeholders = values.map((_, index) => `$${index + 4}`).join(', ');
  const json = await context.db.call(
    { name, text: `select ${name}(${placeholders})::text from admit($1, $2, $3)` },
    [context.userId, String(context.passwordVersion), timeOf(context), ...values],
  );
  return JSON.parse(json ?? 'null') as Result;
}

/** The value of a call to a SQL function. */
export async function evaluate<Value = string>(tx: Transaction, call: SQL): Promise<Value> {
  const rows = await tx.select({ value: sql<Value>`value` }).from(sql`${call} as value`);
  return found(rows, 'server_error').value;
}
