import type { Me, Tokens } from '@ministry-records/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import * as inSql from '../db/functions/members';
import { passwordResets, signIns, users } from '../db/tables';
import {
  beginAttempt,
  countFailure,
  emailThrottle,
  forgetFailures,
  unlessRefused,
} from './attempts';
import { callFunction, bypassingRowSecurity, type CallerContext } from './caller';
import { hashPassword, inHashingSlot, passwordMatches } from './passwords';
import { firstOrRefuse } from './refusal';
import { hasChanges, type BodyOf } from './requests';
import { keyedHash } from './secrets';
import { startSignIn } from './sign-ins';
import { timeOf } from './time';

const callerColumns = { userId: users.id, passwordVersion: users.passwordVersion };

export async function register(
  context: Context,
  { password, ...account }: BodyOf<'register'>,
): Promise<Tokens> {
  const passwordHash = await hashPassword(password);
  const created = await context.db.asOwnerBypassingRowSecurity((tx) =>
    tx
      .insert(users)
      .values({ ...account, passwordHash, createdAt: timeOf(context) })
      .onConflictDoNothing()
      .returning(callerColumns),
  );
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

export async function resetPassword(
  context: Context,
  { email, code, password }: BodyOf<'resetPassword'>,
): Promise<void> {
  const throttle = emailThrottle(context, 'reset', email);
  const passwordHash = await hashPassword(password);
  const outcome = await context.db.asOwnerBypassingRowSecurity(async (tx) => {
    await beginAttempt(context, tx, throttle);
    const [reset] = await tx
      .delete(passwordResets)
      .where(
        and(
          eq(
            passwordResets.userId,
            tx.select({ id: users.id }).from(users).where(eq(users.email, email)),
          ),
          eq(passwordResets.codeHash, keyedHash(context, 'reset', code)),
          gt(passwordResets.expiresAt, timeOf(context)),
        ),
      )
      .returning();
    if (!reset) return countFailure(context, tx, throttle, 'reset_code_invalid');

    await tx
      .update(users)
      .set({ passwordHash, passwordVersion: sql`${users.passwordVersion} + 1` })
      .where(eq(users.id, reset.userId));
    await tx.delete(signIns).where(eq(signIns.userId, reset.userId));
    return forgetFailures(tx, emailThrottle(context, 'password', email));
  });
  unlessRefused(outcome);
}

export function getMe(context: CallerContext): Promise<Me> {
  return callFunction(context, inSql.getMe({}));
}

export async function updateMe(context: CallerContext, changes: BodyOf<'updateMe'>): Promise<Me> {
  if (hasChanges(changes)) {
    await bypassingRowSecurity(context, (tx) =>
      tx.update(users).set(changes).where(eq(users.id, context.userId)),
    );
  }
  return getMe(context);
}
