import {
  byName,
  groupedBy,
  LIMITS,
  nameKey,
  shownName,
  type ListedChurch,
  type Named,
} from '@ministry-records/core';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { churches } from '../db/tables';
import { bypassingRowSecurity } from './caller';
import { departmentOfKey } from './pins';
import { firstOrRefuse } from './refusal';
import type { Service } from './requests';

/** Also equal for full-width letters and digits. */
export const churchNameKey = (name: string): string => nameKey(name.normalize('NFKC'));

async function activeChurches(tx: Transaction): Promise<ListedChurch[]> {
  const active = await tx
    .select({ id: churches.id, name: churches.name })
    .from(churches)
    .where(eq(churches.active, true))
    .orderBy(churches.registeredAt, churches.id);
  const namesakes = groupedBy(active, ({ name }) => churchNameKey(name));
  return [...namesakes.values()].flatMap((group) =>
    group.map((church, index) => ({ ...church, nameTag: group.length > 1 ? `${index + 1}` : '' })),
  );
}

export const listChurches: Service<'listChurches'> = async (context, { query }) => {
  const wanted = churchNameKey(query.q ?? '');
  const sortKey = (church: ListedChurch): Named => ({ id: church.id, name: shownName(church) });
  const found = (await bypassingRowSecurity(context, activeChurches))
    .filter(({ name }) => churchNameKey(name).includes(wanted))
    .sort((a, b) => byName(sortKey(a), sortKey(b)));
  return { churches: found.slice(0, LIMITS.listPage) };
};

export const getChurch: Service<'getChurch'> = (context, { params: { id }, query: { key } }) =>
  context.db.asOwnerBypassingRowSecurity(async (tx) => ({
    ...firstOrRefuse((await activeChurches(tx)).filter((church) => church.id === id)),
    department: await departmentOfKey(context, tx, id, key),
    hasPhoneApp: context.hasPhoneApp,
  }));
