import type { ErrorCode } from '@ministry-records/core';
import { and, gt, inArray, lt } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { attempts } from '../db/tables';
import { bypassingRowSecurity, evaluate, type CallerContext } from './caller';
import { Refusal } from './refusal';
import { keyedHash } from './secrets';
import { MINUTE, timeOf } from './time';

/** Failures count for this long, and a lock lasts as long. */
const WINDOW = 10 * MINUTE;

/** Whose wrong guesses are counted, and which one locks. */
export interface Throttle {
  subjects: string[];
  lockingFailure: number;
  lockedCode: ErrorCode;
}

/** PINs and invite codes share one count. */
export function joiningThrottle({
  userId,
  deviceId,
}: Pick<CallerContext, 'userId' | 'deviceId'>): Throttle {
  const subjects = [`account:${userId}`, ...(deviceId ? [`device:${deviceId}`] : [])];
  return { subjects, lockingFailure: 5, lockedCode: 'pin_locked' };
}

/** Counts for any email alike, so that a lock says nothing about whether it has an account. */
export function emailThrottle(
  context: Context,
  guessed: 'password' | 'reset',
  email: string,
): Throttle {
  const subjects = [`${guessed}:${keyedHash(context, 'email', email)}`];
  return { subjects, lockingFailure: 10, lockedCode: 'too_many_requests' };
}

/** For the password that a signed-in person gives to change or erase her account. */
export function ownPasswordThrottle(userId: string): Throttle {
  return { subjects: [`own:${userId}`], lockingFailure: 10, lockedCode: 'too_many_requests' };
}

type Attempt = typeof attempts.$inferSelect;

function lockAmong(rows: Attempt[], throttle: Throttle): Refusal | undefined {
  const lockedUntil = rows
    .flatMap((row) => row.lockedUntil ?? [])
    .sort()
    .at(-1);
  return lockedUntil ? new Refusal(throttle.lockedCode, { lockedUntil }) : undefined;
}

/** Refuses while locked. Until the transaction ends, other guesses by the same subjects wait. */
export async function beginAttempt(
  context: Context,
  tx: Transaction,
  throttle: Throttle,
): Promise<Attempt[]> {
  for (const subject of throttle.subjects) await evaluate(tx, 'lock_subject', { subject });
  const recent = await tx
    .select()
    .from(attempts)
    .where(
      and(
        inArray(attempts.subject, throttle.subjects),
        gt(attempts.expiresAt, timeOf(context)),
        // A lock made while the clock ran far ahead must not last until that time comes.
        lt(attempts.expiresAt, timeOf(context, 2 * WINDOW)),
      ),
    );
  const lock = lockAmong(recent, throttle);
  if (lock) throw lock;
  return recent;
}

/** Returns the refusal, since throwing it would roll the count back. */
export async function countFailure(
  context: Context,
  tx: Transaction,
  throttle: Throttle,
  wrongCode: ErrorCode,
): Promise<Refusal> {
  const recent = await beginAttempt(context, tx, throttle);
  const now = context.clock();
  const expiresAt = timeOf(context, WINDOW);
  const rows = throttle.subjects.map((subject) => {
    const earlier = recent.find((row) => row.subject === subject)?.failedAt ?? [];
    const failedAt = [...earlier.filter((time) => time > now - WINDOW), now];
    const lockedUntil = failedAt.length >= throttle.lockingFailure ? expiresAt : null;
    return { subject, failedAt, lockedUntil, expiresAt };
  });
  for (const row of rows) {
    await tx
      .insert(attempts)
      .values(row)
      .onConflictDoUpdate({ target: attempts.subject, set: row });
  }
  return lockAmong(rows, throttle) ?? new Refusal(wrongCode);
}

// Guesses wait for each other's locks. Waiting here first keeps them from taking every connection.
const guessingSlots = pLimit(2);

/** One try at a PIN or an invite code. It counts as wrong when `guess` gives nothing. */
export async function tryToJoin<Result>(
  context: CallerContext,
  wrongCode: ErrorCode,
  guess: (tx: Transaction) => Promise<Result | null | undefined>,
): Promise<Result> {
  const throttle = joiningThrottle(context);
  const attempt = async (tx: Transaction): Promise<Result | Refusal> => {
    await beginAttempt(context, tx, throttle);
    return (await guess(tx)) ?? countFailure(context, tx, throttle, wrongCode);
  };
  return unlessRefused(await guessingSlots(() => bypassingRowSecurity(context, attempt)));
}

export async function forgetFailures(tx: Transaction, ...throttles: Throttle[]): Promise<void> {
  const subjects = throttles.flatMap((throttle) => throttle.subjects);
  await tx.delete(attempts).where(inArray(attempts.subject, subjects));
}

/** Throws the refusal that a committed transaction returned. */
export function unlessRefused<Result>(outcome: Result | Refusal): Result {
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}
