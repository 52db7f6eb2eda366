import { randomBytes } from 'node:crypto';
import { LIMITS, type Tokens } from '@ministry-records/core';
import { and, between, count, desc, eq, gt, inArray, max, ne } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { refreshTokens, signIns, users } from '../db/tables';
import type { Caller } from './caller';
import { firstOrRefuse, Refusal } from './refusal';
import type { Service } from './requests';
import { keyedHash } from './secrets';
import { DAY, MINUTE, timeOf } from './time';
import { issueAccessToken } from './tokens';

const REFRESH_LIFETIME = 90 * DAY;

async function addRefreshToken(
  context: Context,
  tx: Transaction,
  lineage: { signInId: string; parentHash: string | null },
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.insert(refreshTokens).values({
    ...lineage,
    hash: keyedHash(context, 'refresh', token),
    expiresAt: timeOf(context, REFRESH_LIFETIME),
  });
  return token;
}

async function endIdlestSignIns(tx: Transaction, userId: string): Promise<void> {
  const idlest = tx
    .select({ id: signIns.id })
    .from(signIns)
    .innerJoin(refreshTokens, eq(refreshTokens.signInId, signIns.id))
    .where(eq(signIns.userId, userId))
    .groupBy(signIns.id)
    .orderBy(desc(max(refreshTokens.expiresAt)))
    .offset(LIMITS.signIns - 1);
  await tx.delete(signIns).where(inArray(signIns.id, idlest));
}

async function refuseIfRefreshingTooOften(
  context: Context,
  tx: Transaction,
  userId: string,
): Promise<void> {
  const issuedThisHour = between(
    refreshTokens.expiresAt,
    timeOf(context, REFRESH_LIFETIME - 60 * MINUTE),
    timeOf(context, REFRESH_LIFETIME),
  );
  const { issued } = firstOrRefuse(
    await tx
      .select({ issued: count() })
      .from(refreshTokens)
      .innerJoin(signIns, eq(signIns.id, refreshTokens.signInId))
      .where(and(eq(signIns.userId, userId), issuedThisHour)),
  );
  if (issued >= LIMITS.refreshesPerHour) throw new Refusal('too_many_requests');
}

/** Spent tokens are kept only to notice a stolen one, and the latest are enough for that. */
async function forgetOldestTokens(tx: Transaction, signInId: string, inUse: string): Promise<void> {
  const oldest = tx
    .select({ hash: refreshTokens.hash })
    .from(refreshTokens)
    .where(and(eq(refreshTokens.signInId, signInId), ne(refreshTokens.hash, inUse)))
    .orderBy(desc(refreshTokens.expiresAt))
    .offset(LIMITS.tokensPerSignIn - 2);
  await tx.delete(refreshTokens).where(inArray(refreshTokens.hash, oldest));
}

export async function startSignIn(context: Context, caller: Caller): Promise<Tokens> {
  const refreshToken = await context.db.asOwnerBypassingRowSecurity(async (tx) => {
    await endIdlestSignIns(tx, caller.userId);
    const { id } = firstOrRefuse(
      await tx.insert(signIns).values(caller).returning({ id: signIns.id }),
    );
    return addRefreshToken(context, tx, { signInId: id, parentHash: null });
  });
  return { accessToken: await issueAccessToken(context, caller), refreshToken };
}

export const refresh: Service<'refresh'> = async (context, { body }) => {
  const hash = keyedHash(context, 'refresh', body.refreshToken);
  const renewed = await context.db.asOwnerBypassingRowSecurity(async (tx) => {
    const [held] = await tx
      .select({ signIn: signIns, parentHash: refreshTokens.parentHash, user: users })
      .from(refreshTokens)
      .innerJoin(signIns, eq(signIns.id, refreshTokens.signInId))
      .innerJoin(users, eq(users.id, signIns.userId))
      .where(and(eq(refreshTokens.hash, hash), gt(refreshTokens.expiresAt, timeOf(context))))
      .for('update', { of: signIns });
    if (!held) return undefined;

    const { signIn, parentHash, user } = held;
    if (signIn.passwordVersion !== user.passwordVersion) {
      const reason = user.email === user.id ? 'accountErased' : 'passwordChanged';
      throw new Refusal('refresh_refused', { reason });
    }
    // Neither a retry nor a successor: two parties hold this chain, so it ends for both.
    if (signIn.lastUsedHash !== hash && signIn.lastUsedHash !== parentHash) {
      await tx.delete(signIns).where(eq(signIns.id, signIn.id));
      return undefined;
    }
    await refuseIfRefreshingTooOften(context, tx, signIn.userId);
    await forgetOldestTokens(tx, signIn.id, hash);
    await tx.update(signIns).set({ lastUsedHash: hash }).where(eq(signIns.id, signIn.id));
    await tx
      .update(refreshTokens)
      .set({ expiresAt: timeOf(context, REFRESH_LIFETIME) })
      .where(eq(refreshTokens.hash, hash));
    const successor = await addRefreshToken(context, tx, { signInId: signIn.id, parentHash: hash });
    return { signIn, successor };
  });
  if (!renewed) throw new Refusal('refresh_refused');
  return {
    accessToken: await issueAccessToken(context, renewed.signIn),
    refreshToken: renewed.successor,
  };
};

export const signOut: Service<'signOut'> = (context, { body }) =>
  context.db.asOwnerBypassingRowSecurity(async (tx) => {
    const chain = tx
      .select({ id: refreshTokens.signInId })
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, keyedHash(context, 'refresh', body.refreshToken)));
    await tx.delete(signIns).where(inArray(signIns.id, chain));
  });
