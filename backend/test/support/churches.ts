import { eq } from 'drizzle-orm';
import type { Context } from '../../src/context';
import { churches } from '../../src/db/tables';
import { addChurch } from '../../src/services/operator';

/** Allows a name that another church has, as release 0.1.0 did. */
export async function addAnyChurch(
  context: Context,
  { name, timezone }: { name: string; timezone: string },
) {
  const added = await addChurch(context, { name: crypto.randomUUID(), timezone });
  await context.db.asOwnerBypassingRowSecurity((tx) =>
    tx.update(churches).set({ name }).where(eq(churches.id, added.churchId)),
  );
  return added;
}
