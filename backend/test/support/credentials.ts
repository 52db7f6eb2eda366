import { eq } from 'drizzle-orm';
import { users } from '../../src/db/tables';
import { hashPassword } from '../../src/services/passwords';
import type { Person } from './people';

const PASSWORD = 'her own password';
let hash: Promise<string> | undefined;

/** `newPerson` makes accounts that have none. */
export async function givePassword({ server, id }: Person) {
  const passwordHash = await (hash ??= hashPassword(PASSWORD));
  await server.context.db.asOwnerBypassingRowSecurity((tx) =>
    tx.update(users).set({ passwordHash }).where(eq(users.id, id)),
  );
  return PASSWORD;
}
