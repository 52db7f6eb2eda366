import { byName, type JoinOffer } from '@ministry-records/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { classes, memberships } from '../db/tables';
import { memberDetails } from '../db/views';
import { bypassingRowSecurity, callFunction, evaluate } from './caller';
import { staffOf, studentCount } from './classes';
import { firstOrRefuse } from './refusal';
import type { Service } from './requests';

export async function classesOnOffer(
  tx: Transaction,
  departmentId: string,
): Promise<JoinOffer['classes']> {
  const hasTeacher = sql<boolean>`cardinality(${staffOf('teacher')}) > 0`;
  const offered = await tx
    .select({ id: classes.id, name: classes.name, studentCount, hasTeacher })
    .from(classes)
    .where(and(eq(classes.departmentId, departmentId), eq(classes.archived, false)));
  return offered.sort(byName);
}

export const listClassChoices: Service<'listClassChoices'> = (context, { params: { id } }) =>
  bypassingRowSecurity(context, async (tx) => {
    const isOwn = and(eq(memberDetails.id, id), eq(memberDetails.userId, context.userId));
    const { departmentId } = firstOrRefuse(await tx.select().from(memberDetails).where(isOwn));
    return {
      canChange: await evaluate(tx, 'may_change_class', { membership: id }),
      classes: await classesOnOffer(tx, departmentId),
    };
  });

export const approveMembership: Service<'approveMembership'> = (context, { params, body }) =>
  body.status
    ? callFunction(context, 'approve_membership', { membership: params.id })
    : callFunction(context, 'change_class', { membership: params.id, class: body.classId ?? null });

export const endMembership: Service<'endMembership'> = (context, { params, query }) =>
  callFunction(context, 'end_membership', { membership: params.id, only_pending: !!query.only });

export const dismissLostMembership: Service<'dismissLostMembership'> = (context, { params }) =>
  bypassingRowSecurity(context, async (tx) => {
    const isOwn = and(eq(memberships.id, params.id), eq(memberships.userId, context.userId));
    firstOrRefuse(await tx.update(memberships).set({ notice: null }).where(isOwn).returning());
  });
