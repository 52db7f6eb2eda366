import { byName, type Named } from '@ministry-records/core';
import type { Context } from '../context';
import { rowsOf } from '../db/engines/rows';
import { memberships } from '../db/tables';
import { churchNameKey as searchKey } from './churches';

export interface AccountListing {
  id: string;
  displayName: string;
  email: string;
  memberships: (Pick<typeof memberships.$inferSelect, 'departmentId' | 'role' | 'status'> &
    Record<'churchId' | 'churchName' | 'departmentName', string>)[];
}

// An erased account keeps its row, without a name.
const ACCOUNTS = `
  select id, display_name as "displayName", email, array(
    select json_build_object(
      'churchId', c.id, 'churchName', c.name, 'departmentId', d.id, 'departmentName', d.name,
      'role', m.role, 'status', m.status
    )
    from memberships m join departments d on d.id = m.department_id join churches c on c.id = d.church_id
    where m.user_id = users.id and m.status <> 'ended' order by m.joined_at
  ) as memberships
  from users where display_name <> ''`;

/** For the operator: everyone whose name or email holds the text. */
export async function listAccounts({ db }: Context, search: string): Promise<AccountListing[]> {
  const all = await db.asOwnerBypassingRowSecurity((tx) => rowsOf<AccountListing>(tx, ACCOUNTS));
  const holdsIt = (text: string): boolean => searchKey(text).includes(searchKey(search));
  const named = ({ id, displayName: name }: AccountListing): Named => ({ id, name });
  return all
    .filter(({ displayName, email }) => holdsIt(displayName) || holdsIt(email))
    .sort((a, b) => byName(named(a), named(b)));
}
