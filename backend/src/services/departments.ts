import { randomUUID } from 'node:crypto';
import { LIMITS, type ClassDuties, type Department } from '@ministry-records/core';
import { eq, getViewSelectedFields, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { departments } from '../db/tables';
import { departmentDetails, memberDetails } from '../db/views';
import { callFunction, evaluate, underRowSecurity } from './caller';
import { pageByName } from './paging';
import { firstOrRefuse } from './refusal';
import { hasChanges, sameAsSent, type Service } from './requests';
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

export const createDepartment: Service<'createDepartment'> = (context, { body }) =>
  underRowSecurity(context, async (tx) => {
    const { id = randomUUID(), churchId, name } = body;
    const most = LIMITS.departmentsPerChurch;
    await evaluate(tx, 'create_department', { new_id: id, church: churchId, new_name: name, most });
    return sameAsSent(await readDepartment(context, tx, id), { churchId, name });
  });

export const getDepartment: Service<'getDepartment'> = (context, { params: { id } }) =>
  underRowSecurity(context, async (tx) => firstOrRefuse(await readDepartment(context, tx, id)));

export const updateDepartment: Service<'updateDepartment'> = (context, { params: { id }, body }) =>
  underRowSecurity(context, async (tx) => {
    if (hasChanges(body)) {
      await tx.update(departments).set(body).where(eq(departments.id, id));
    }
    return firstOrRefuse(await readDepartment(context, tx, id));
  });

const classDuties = sql<ClassDuties>`(
  select coalesce(json_agg(
    json_build_object('id', k.id, 'name', k.name, 'duty', s.duty) order by s.duty, k.name collate "C"
  ), '[]')
  from class_staff s join classes k on k.id = s.class_id
  where s.user_id = member_details.user_id and s.department_id = member_details.department_id
    and not k.archived
)`;

const canResetPassword = sql<boolean>`caller_may_reset_password(member_details.user_id)`;

export const listMembers: Service<'listMembers'> = async (context, { params: { id }, query }) => {
  const { departmentId, ...columns } = getViewSelectedFields(memberDetails);
  const all = await underRowSecurity(context, async (tx) => {
    await evaluate(tx, 'require_minister', { department: id });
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
};

export const listFormerMembers: Service<'listFormerMembers'> = async (
  context,
  { params, query },
) => {
  const days = LIMITS.formerMemberDays;
  const all = await callFunction(context, 'list_former_members', { department: params.id, days });
  const { items, nextCursor } = pageByName(all, query, ({ id, displayName, departedAt }) => ({
    group: -Date.parse(departedAt),
    id,
    name: displayName,
  }));
  return { members: items, nextCursor };
};

export const markJoinsSeen: Service<'markJoinsSeen'> = (context, { params, body }) =>
  callFunction(context, 'mark_joins_seen', {
    department: params.id,
    through: storableStamp(body.through),
  });
