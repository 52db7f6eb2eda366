import type { Locale, Me, Tokens } from '@ministry-records/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { lockSubject } from '../db/functions/access';
import * as inSql from '../db/functions/members';
import { users } from '../db/tables';
import { beginAttempt, countFailure, emailThrottle, unlessRefused } from './attempts';
import {
  bypassingRowSecurity,
  callFunction,
  evaluate,
  type Caller,
  type CallerContext,
} from './caller';
import { hashPassword, inHashingSlot, passwordMatches } from './passwords';
import { firstOrRefuse } from './refusal';
import { hasChanges, type BodyOf } from './requests';
import { startSignIn } from './sign-ins';
import { timeOf } from './time';

export const callerColumns = { userId: users.id, passwordVersion: users.passwordVersion };

/** The caller's row, unless a reset or an erasure got in first. */
export const isStillCaller = ({ userId, passwordVersion }: Caller): SQL | undefined =>
  and(eq(users.id, userId), eq(users.passwordVersion, passwordVersion));

const localeChoice = ({ locale }: { locale?: Locale }): { localeChosen?: true } =>
  locale ? { localeChosen: true } : {};

/** Makes two claims on one email run in turn, so that the second is told it is taken. */
export async function lockEmail(tx: Transaction, email: string): Promise<void> {
  await evaluate(tx, lockSubject({ subject: `email:${email}` }));
}

export async function register(
  context: Context,
  { password, ...account }: BodyOf<'register'>,
): Promise<Tokens> {
  const passwordHash = await hashPassword(password);
  const created = await context.db.asOwnerBypassingRowSecurity(async (tx) => {
    await lockEmail(tx, account.email);
    return tx
      .insert(users)
      .values({ ...account, ...localeChoice(account), passwordHash, createdAt: timeOf(context) })
      .onConflictDoNothing()
      .returning(callerColumns);
  });
  return startSignIn(context, firstOrRefuse(created, 'email_taken'));
}

export async function signIn(
  context: Context,
  { email, password }: BodyOf<'signIn'>,
): Promise<Tokens> {
  const throttle = emailThrottle(context, 'password', email);
  // The lock is checked inside the slot, so that guesses queued together are still stopped by it.
  const outcome = await inHashingSlot(async () => {
    const [account] = await context.db.asOwnerBypassingRowSecurity(async (tx) => {
      await beginAttempt(context, tx, throttle);
      return tx
        .select({ caller: callerColumns, passwordHash: users.passwordHash })
        .from(users)
        .where(eq(users.email, email));
    });
    if ((await passwordMatches(account?.passwordHash, password)) && account) return account.caller;
    return context.db.asOwnerBypassingRowSecurity((tx) =>
      countFailure(context, tx, throttle, 'wrong_credentials'),
    );
  });
  return startSignIn(context, unlessRefused(outcome));
}

export function getMe(context: CallerContext): Promise<Me> {
  return callFunction(context, inSql.getMe({}));
}

export async function updateMe(context: CallerContext, changes: BodyOf<'updateMe'>): Promise<Me> {
  if (hasChanges(changes)) {
    await bypassingRowSecurity(context, (tx) =>
      tx
        .update(users)
        .set({ ...changes, ...localeChoice(changes) })
        .where(isStillCaller(context)),
    );
  }
  return getMe(context);
}
