import { randomUUID } from 'node:crypto';
import { LIMITS, type Department, type Membership, type ReplyOf } from '@ministry-records/core';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { requireMinister } from '../db/functions/access';
import * as inSql from '../db/functions/members';
import { departments } from '../db/tables';
import { departmentDetails, memberDetails } from '../db/views/members';
import { underRowSecurity, callFunction, evaluate, type CallerContext } from './caller';
import { pageByName, type PageQuery } from './paging';
import { firstOrRefuse } from './refusal';
import { hasChanges, sameAsSent, type BodyOf } from './requests';

function readDepartment(tx: Transaction, id: string): Promise<Department[]> {
  return tx.select().from(departmentDetails).where(eq(departmentDetails.id, id));
}

export function createDepartment(
  context: CallerContext,
  { id = randomUUID(), churchId, name }: BodyOf<'createDepartment'>,
): Promise<Department> {
  return underRowSecurity(context, async (tx) => {
    await evaluate(
      tx,
      inSql.createDepartment({
        new_id: id,
        church: churchId,
        new_name: name,
        most: LIMITS.departmentsPerChurch,
      }),
    );
    return sameAsSent(await readDepartment(tx, id), { churchId, name });
  });
}

export function getDepartment(context: CallerContext, id: string): Promise<Department> {
  return underRowSecurity(context, async (tx) => firstOrRefuse(await readDepartment(tx, id)));
}

export function updateDepartment(
  context: CallerContext,
  id: string,
  changes: BodyOf<'updateDepartment'>,
): Promise<Department> {
  return underRowSecurity(context, async (tx) => {
    if (hasChanges(changes)) {
      await tx.update(departments).set(changes).where(eq(departments.id, id));
    }
    return firstOrRefuse(await readDepartment(tx, id));
  });
}

export async function listMembers(
  context: CallerContext,
  departmentId: string,
  query: PageQuery,
): Promise<ReplyOf<'listMembers'>> {
  const all = await underRowSecurity(context, async (tx) => {
    await evaluate(tx, requireMinister({ department: departmentId }));
    return tx.select().from(memberDetails).where(eq(memberDetails.departmentId, departmentId));
  });
  const { items, nextCursor } = pageByName(all, query, ({ id, displayName, status }) => ({
    group: status === 'pending' ? 0 : 1,
    id,
    name: displayName,
  }));
  return { members: items.map(({ departmentId: _, ...member }) => member), nextCursor };
}

export function approveMembership(context: CallerContext, id: string): Promise<Membership> {
  return callFunction(context, inSql.approveMembership({ membership: id }));
}

export async function endMembership(context: CallerContext, id: string): Promise<void> {
  await callFunction(context, inSql.endMembership({ membership: id }));
}
