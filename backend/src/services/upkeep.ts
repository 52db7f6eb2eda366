import { eq, lte, notExists } from 'drizzle-orm';
import type { Context } from '../context';
import { attempts, invites, passwordResets, refreshTokens, signIns } from '../db/tables';
import { timeOf } from './time';

export async function checkDatabase({ db }: Context): Promise<void> {
  await db.call({ name: 'health', text: "select 'ok'::text" }, []);
}

/** Deletes tokens, codes and failure counts that can no longer have any effect. */
export async function pruneExpired(context: Context): Promise<void> {
  await context.db.asOwnerBypassingRowSecurity(async (tx) => {
    for (const table of [attempts, invites, passwordResets, refreshTokens]) {
      await tx.delete(table).where(lte(table.expiresAt, timeOf(context)));
    }
    const itsTokens = tx.select().from(refreshTokens).where(eq(refreshTokens.signInId, signIns.id));
    await tx.delete(signIns).where(notExists(itsTokens));
  });
}
