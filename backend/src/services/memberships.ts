import { byName, type JoinOffer, type Membership, type ReplyOf } from '@ministry-records/core';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import * as inSql from '../db/functions/members';
import { classes, memberships } from '../db/tables';
import { memberDetails } from '../db/views/members';
import { bypassingRowSecurity, callFunction, evaluate, type CallerContext } from './caller';
import { staffOf, studentCount } from './classes';
import { firstOrRefuse } from './refusal';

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

export function listClassChoices(
  context: CallerContext,
  id: string,
): Promise<ReplyOf<'listClassChoices'>> {
  return bypassingRowSecurity(context, async (tx) => {
    const isOwn = and(eq(memberDetails.id, id), eq(memberDetails.userId, context.userId));
    const { departmentId } = firstOrRefuse(await tx.select().from(memberDetails).where(isOwn));
    return {
      canChange: await evaluate(tx, inSql.mayChangeClass({ membership: id })),
      classes: await classesOnOffer(tx, departmentId),
    };
  });
}

export function changeClass(
  context: CallerContext,
  id: string,
  classId: string | null,
): Promise<Membership> {
  return callFunction(context, inSql.changeClass({ membership: id, class: classId }));
}

export function approve(context: CallerContext, id: string): Promise<Membership> {
  return callFunction(context, inSql.approveMembership({ membership: id }));
}

export async function end(context: CallerContext, id: string, only?: 'pending'): Promise<void> {
  await callFunction(context, inSql.endMembership({ membership: id, only_pending: !!only }));
}

export function dismissNotice(context: CallerContext, id: string): Promise<void> {
  return bypassingRowSecurity(context, async (tx) => {
    const isOwn = and(eq(memberships.id, id), eq(memberships.userId, context.userId));
    firstOrRefuse(await tx.update(memberships).set({ notice: null }).where(isOwn).returning());
  });
}
