import { randomBytes } from 'node:crypto';
import type { Tokens } from '@ministry-records/core';
import { and, eq, gt, inArray } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { refreshTokens, signIns, users } from '../db/tables';
import type { Caller } from './caller';
import { firstOrRefuse, Refusal } from './refusal';
import { keyedHash } from './secrets';
import { DAY, timeOf } from './time';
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

export async function startSignIn(context: Context, caller: Caller): Promise<Tokens> {
  const refreshToken = await context.db.asOwnerBypassingRowSecurity(async (tx) => {
    const { id } = firstOrRefuse(
      await tx.insert(signIns).values(caller).returning({ id: signIns.id }),
    );
    return addRefreshToken(context, tx, { signInId: id, parentHash: null });
  });
  return { accessToken: await issueAccessToken(context, caller), refreshToken };
}

export async function refreshSignIn(context: Context, token: string): Promise<Tokens> {
  const hash = keyedHash(context, 'refresh', token);
  const renewed = await context.db.asOwnerBypassingRowSecurity(async (tx) => {
    const [held] = await tx
      .select({ signIn: signIns, parentHash: refreshTokens.parentHash })
      .from(refreshTokens)
      .innerJoin(signIns, eq(signIns.id, refreshTokens.signInId))
      .innerJoin(
        users,
        and(eq(users.id, signIns.userId), eq(users.passwordVersion, signIns.passwordVersion)),
      )
      .where(and(eq(refreshTokens.hash, hash), gt(refreshTokens.expiresAt, timeOf(context))))
      .for('update', { of: signIns });
    if (!held) return undefined;

    const { signIn, parentHash } = held;
    // Neither a retry nor a successor: two parties hold this chain, so it ends for both.
    if (signIn.lastUsedHash !== hash && signIn.lastUsedHash !== parentHash) {
      await tx.delete(signIns).where(eq(signIns.id, signIn.id));
      return undefined;
    }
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
}

export async function endSignIn(context: Context, token: string): Promise<void> {
  await context.db.asOwnerBypassingRowSecurity(async (tx) => {
    const chain = tx
      .select({ id: refreshTokens.signInId })
      .from(refreshTokens)
      .where(eq(refreshTokens.hash, keyedHash(context, 'refresh', token)));
    await tx.delete(signIns).where(inArray(signIns.id, chain));
  });
}
