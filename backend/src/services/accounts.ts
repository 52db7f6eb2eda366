import type { Locale } from '@ministry-records/core';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { users } from '../db/tables';
import { beginAttempt, countFailure, emailThrottle, type Throttle } from './attempts';
import { bypassingRowSecurity, callFunction, evaluate, type Caller } from './caller';
import { hashPassword, inHashingSlot, passwordMatches } from './passwords';
import { firstOrRefuse } from './refusal';
import { hasChanges, type Service } from './requests';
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
  await evaluate(tx, 'lock_subject', { subject: `email:${email}` });
}

export const register: Service<'register'> = async (context, { body }) => {
  const { password, ...account } = body;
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
};

/** The account whose password this is. Any other guess counts against the throttle. */
export function requirePassword(
  context: Context,
  throttle: Throttle,
  whose: SQL | undefined,
  password: string,
): Promise<typeof users.$inferSelect> {
  const asOwner = context.db.asOwnerBypassingRowSecurity;
  // The lock is checked inside the slot, so that guesses queued together are still stopped by it.
  return inHashingSlot(async () => {
    const [account] = await asOwner(async (tx) => {
      await beginAttempt(context, tx, throttle);
      return tx.select().from(users).where(whose);
    });
    if ((await passwordMatches(account?.passwordHash, password)) && account) return account;
    throw await asOwner((tx) => countFailure(context, tx, throttle, 'wrong_credentials'));
  });
}

export const signIn: Service<'signIn'> = async (context, { body: { email, password } }) => {
  const throttle = emailThrottle(context, 'password', email);
  const account = await requirePassword(context, throttle, eq(users.email, email), password);
  return startSignIn(context, { userId: account.id, passwordVersion: account.passwordVersion });
};

export const getMe: Service<'getMe'> = (context) => callFunction(context, 'get_me', {});

export const updateMe: Service<'updateMe'> = async (context, { body: changes }) => {
  if (hasChanges(changes)) {
    await bypassingRowSecurity(context, (tx) =>
      tx
        .update(users)
        .set({ ...changes, ...localeChoice(changes) })
        .where(isStillCaller(context)),
    );
  }
  return getMe(context, {});
};
