import { randomUUID } from 'node:crypto';
import {
  LIMITS,
  MEMBER_LIMITS,
  type ClassDuties,
  type Department,
  type ReplyOf,
} from '@ministry-records/core';
import { eq, getViewSelectedFields, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { requireMinister } from '../db/functions/access';
import * as inSql from '../db/functions/members';
import { departments } from '../db/tables';
import { departmentDetails, memberDetails } from '../db/views/members';
import { callFunction, evaluate, underRowSecurity, type CallerContext } from './caller';
import { pageByName, type PageQuery } from './paging';
import { firstOrRefuse } from './refusal';
import { hasChanges, sameAsSent, type BodyOf } from './requests';
import { invitationKeyOf } from './secrets';
import { storableStamp } from './time';

async function readDepartment(
  context: Context,
  tx: Transaction,
  id: string,
): Promise<Department[]> {
  const rows = await tx.select().from(departmentDetails).where(eq(departmentDetails.id, id));
  return rows.map(({ pinIssueId, ...department }) => ({
    ...department,
    invitationKey: pinIssueId && invitationKeyOf(context, pinIssueId),
  }));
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
    return sameAsSent(await readDepartment(context, tx, id), { churchId, name });
  });
}

export function getDepartment(context: CallerContext, id: string): Promise<Department> {
  return underRowSecurity(context, async (tx) =>
    firstOrRefuse(await readDepartment(context, tx, id)),
  );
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
    return firstOrRefuse(await readDepartment(context, tx, id));
  });
}

const classDuties = sql<ClassDuties>`(
  select coalesce(json_agg(
    json_build_object('id', k.id, 'name', k.name, 'duty', s.duty) order by s.duty, k.name collate "C"
  ), '[]')
  from class_staff s join classes k on k.id = s.class_id
  where s.user_id = member_details.user_id and s.department_id = member_details.department_id
    and not k.archived
)`;

const canResetPassword = sql<boolean>`caller_may_reset_password(member_details.user_id)`;

export async function listMembers(
  context: CallerContext,
  id: string,
  query: PageQuery,
): Promise<ReplyOf<'listMembers'>> {
  const { departmentId, ...columns } = getViewSelectedFields(memberDetails);
  const all = await underRowSecurity(context, async (tx) => {
    await evaluate(tx, requireMinister({ department: id }));
    return tx
      .select({ ...columns, classes: classDuties, canResetPassword })
      .from(memberDetails)
      .where(eq(departmentId, id));
  });
  const { items, nextCursor } = pageByName(all, query, (member) => ({
    group: member.status === 'pending' ? 0 : 1,
    id: member.id,
    name: member.displayName,
  }));
  return { members: items, nextCursor };
}

export async function listFormerMembers(
  context: CallerContext,
  department: string,
  query: PageQuery,
): Promise<ReplyOf<'listFormerMembers'>> {
  const days = MEMBER_LIMITS.formerMemberDays;
  const all = await callFunction(context, inSql.listFormerMembers({ department, days }));
  const { items, nextCursor } = pageByName(all, query, ({ id, displayName, departedAt }) => ({
    group: -Date.parse(departedAt),
    id,
    name: displayName,
  }));
  return { members: items, nextCursor };
}

export async function markJoinsSeen(
  context: CallerContext,
  department: string,
  through: string,
): Promise<void> {
  await callFunction(context, inSql.markJoinsSeen({ department, through: storableStamp(through) }));
}
