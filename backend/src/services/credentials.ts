import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { memberships, passwordResets, users } from '../db/tables';
import { callerColumns, isStillCaller, lockEmail, requirePassword } from './accounts';
import {
  beginAttempt,
  countFailure,
  emailThrottle,
  forgetFailures,
  joiningThrottle,
  ownPasswordThrottle,
  unlessRefused,
} from './attempts';
import { bypassingRowSecurity, callFunction, evaluate, type CallerContext } from './caller';
import { hashPassword } from './passwords';
import { firstOrRefuse, Refusal } from './refusal';
import type { Service } from './requests';
import { keyedHash } from './secrets';
import { startSignIn } from './sign-ins';
import { timeOf } from './time';

/** Ends every sign-in and reset code of the account, and every access token with them. */
async function replacePassword(tx: Transaction, id: string, passwordHash: string): Promise<void> {
  await tx.delete(passwordResets).where(eq(passwordResets.userId, id));
  await tx
    .update(users)
    .set({ passwordHash, passwordVersion: sql`${users.passwordVersion} + 1` })
    .where(eq(users.id, id));
}

export const resetPassword: Service<'resetPassword'> = async (context, { body }) => {
  const { email, code, password } = body;
  const throttle = emailThrottle(context, 'reset', email);
  const passwordHash = await hashPassword(password);
  const outcome = await context.db.asOwnerBypassingRowSecurity(async (tx) => {
    await beginAttempt(context, tx, throttle);
    const owner = tx.select({ id: users.id }).from(users).where(eq(users.email, email));
    const [reset] = await tx
      .delete(passwordResets)
      .where(
        and(
          eq(passwordResets.userId, owner),
          eq(passwordResets.codeHash, keyedHash(context, 'reset', code)),
          gt(passwordResets.expiresAt, timeOf(context)),
        ),
      )
      .returning();
    if (!reset) return countFailure(context, tx, throttle, 'reset_code_invalid');

    const { userId, issuedBy } = reset;
    if (issuedBy) {
      if (!(await evaluate(tx, 'may_reset_password', { minister: issuedBy, person: userId }))) {
        return new Refusal('reset_code_invalid');
      }
      // That she was declined or removed elsewhere is not this minister's to learn.
      await tx
        .update(memberships)
        .set({ notice: null })
        .where(and(eq(memberships.userId, userId), eq(memberships.status, 'ended')));
    }
    await replacePassword(tx, userId, passwordHash);
    return forgetFailures(
      tx,
      emailThrottle(context, 'password', email),
      ownPasswordThrottle(userId),
    );
  });
  unlessRefused(outcome);
};

/** An unlocked phone is not proof enough. Gives the account's email. */
async function requireOwnPassword(context: CallerContext, password: string): Promise<string> {
  const throttle = ownPasswordThrottle(context.userId);
  const { id } = await callFunction(context, 'get_me', {});
  return (await requirePassword(context, throttle, eq(users.id, id), password)).email;
}

/** Failure counts are kept under a hash of the email, which must not outlive it. */
function forgetEmail(context: Context, tx: Transaction, email: string): Promise<void> {
  return forgetFailures(
    tx,
    emailThrottle(context, 'password', email),
    emailThrottle(context, 'reset', email),
  );
}

export const changeCredentials: Service<'changeCredentials'> = async (context, { body }) => {
  const { currentPassword, email, password } = body;
  const { userId } = context;
  const oldEmail = await requireOwnPassword(context, currentPassword);
  const passwordHash = password && (await hashPassword(password));
  const caller = await bypassingRowSecurity(context, async (tx) => {
    const isCaller = eq(users.id, userId);

    firstOrRefuse(
      await tx.select().from(users).where(isStillCaller(context)).for('no key update'),
      'unauthenticated',
    );
    if (email && email !== oldEmail) {
      await lockEmail(tx, email);
      if (await tx.$count(users, eq(users.email, email))) {
        throw new Refusal('email_taken');
      }
      await tx.update(users).set({ email }).where(isCaller);
      await forgetEmail(context, tx, oldEmail);
    }
    if (passwordHash) await replacePassword(tx, userId, passwordHash);
    return firstOrRefuse(await tx.select(callerColumns).from(users).where(isCaller));
  });
  return startSignIn(context, caller);
};

/** The row stays, because records and briefings point to it. */
export const eraseAccount: Service<'eraseAccount'> = async (context, { body: { password } }) => {
  const { userId } = context;
  const email = await requireOwnPassword(context, password);
  await bypassingRowSecurity(context, async (tx) => {
    await evaluate(tx, 'leave_everything', {});
    await replacePassword(tx, userId, '');
    await tx.update(users).set({ displayName: '', email: userId }).where(eq(users.id, userId));
    await forgetEmail(context, tx, email);
    await forgetFailures(
      tx,
      ownPasswordThrottle(userId),
      joiningThrottle({ userId, deviceId: '' }),
    );
  });
};
