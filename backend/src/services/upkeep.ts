import { eq, gt, lte, max, notExists, or } from 'drizzle-orm';
import type { Context } from '../context';
import { readNote, writeNote } from '../db/engines/notes';
import { attempts, invites, passwordResets, refreshTokens, signIns, users } from '../db/tables';
import type { Service } from './requests';
import { DAY, HOUR, timeOf } from './time';

/** The most by which one pruning believes that time has passed since the last. It runs hourly. */
const LONGEST_STEP = 3 * HOUR;
const GRACE = 30 * DAY;

export const health: Service<'health'> = ({ db }) =>
  db.call({ name: 'health', text: "select ''" }, []).then(() => ({ status: 'ok' }));

/** Deletes tokens, codes and failure counts that can no longer have any effect. */
export async function pruneExpired(context: Context, trustedNow = context.clock()): Promise<void> {
  await context.db.asOwnerBypassingRowSecurity(async (tx) => {
    // A count that lies far ahead was made under a wrong clock.
    await tx
      .delete(attempts)
      .where(
        or(
          lte(attempts.expiresAt, timeOf(context)),
          gt(attempts.expiresAt, timeOf(context, GRACE)),
        ),
      );
    for (const table of [invites, passwordResets, refreshTokens]) {
      await tx
        .delete(table)
        .where(lte(table.expiresAt, new Date(trustedNow - GRACE).toISOString()));
    }
    const itsTokens = tx.select().from(refreshTokens).where(eq(refreshTokens.signInId, signIns.id));
    await tx.delete(signIns).where(notExists(itsTokens));
  });
}

/** Follows the clock in small steps, so that one that has leapt ahead deletes no sign-in or code. */
export async function pruneCautiously(context: Context): Promise<void> {
  const trustedNow = await context.db.asOwnerBypassingRowSecurity(async (tx) => {
    const last =
      (await readNote(tx, 'pruned until')) ??
      (await tx.select({ at: max(users.createdAt) }).from(users))[0]?.at;
    if (!last) return 0;
    const next = Math.min(context.clock(), Date.parse(last) + LONGEST_STEP);
    await writeNote(tx, 'pruned until', new Date(next).toISOString());
    return next;
  });
  await pruneExpired(context, trustedNow);
}
