import { byName } from '@ministry-records/core';
import { eq, ne } from 'drizzle-orm';
import type { Context } from '../context';
import { churches, departments, memberships, users } from '../db/tables';
import { churchNameKey as searchKey } from './churches';

export interface AccountListing {
  id: string;
  displayName: string;
  email: string;
  memberships: (Pick<typeof memberships.$inferSelect, 'departmentId' | 'role' | 'status'> &
    Record<'churchId' | 'churchName' | 'departmentName', string>)[];
}

/** For the operator: everyone whose name or email holds the text. */
export function listAccounts(context: Context, search: string): Promise<AccountListing[]> {
  return context.db.asOwnerBypassingRowSecurity(async (tx) => {
    // An erased account keeps its row, without a name.
    const people = await tx
      .select({ id: users.id, name: users.displayName, email: users.email })
      .from(users)
      .where(ne(users.displayName, ''));
    const wanted = searchKey(search);
    const found = new Map<string, AccountListing>(
      people
        .filter(({ name, email }) => [name, email].some((text) => searchKey(text).includes(wanted)))
        .sort(byName)
        .map(({ id, name, email }) => [id, { id, displayName: name, email, memberships: [] }]),
    );
    const held = await tx
      .select({
        userId: memberships.userId,
        churchId: churches.id,
        churchName: churches.name,
        departmentId: memberships.departmentId,
        departmentName: departments.name,
        role: memberships.role,
        status: memberships.status,
      })
      .from(memberships)
      .innerJoin(departments, eq(departments.id, memberships.departmentId))
      .innerJoin(churches, eq(churches.id, departments.churchId))
      .where(ne(memberships.status, 'ended'))
      .orderBy(memberships.joinedAt);
    for (const { userId, ...membership } of held) found.get(userId)?.memberships.push(membership);
    return [...found.values()];
  });
}
