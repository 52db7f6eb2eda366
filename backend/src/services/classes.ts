import { randomUUID } from 'node:crypto';
import { byName, LIMITS, type DepartmentClass } from '@ministry-records/core';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { lockAsMinister, requireMinister } from '../db/functions/access';
import { classes, classStaff } from '../db/tables';
import { memberDetails } from '../db/views/members';
import { underRowSecurity, evaluate, type CallerContext } from './caller';
import { firstOrRefuse, Refusal } from './refusal';
import { hasChanges, sameAsSent, type BodyOf } from './requests';

type Duty = (typeof classStaff.$inferSelect)['duty'];

export const studentCount = sql<number>`(
  select count(*)::integer from students where class_id = classes.id and not archived
)`;

export const staffOf = (duty: Duty): SQL<string[]> => sql`array(
  select user_id::text from class_staff
  where class_id = classes.id and duty = ${duty} order by user_id
)`;

function readClasses(tx: Transaction, where: SQL): Promise<DepartmentClass[]> {
  const { id, departmentId, name, archived } = classes;
  return tx
    .select({
      ...{ id, departmentId, name, archived, studentCount },
      teacherUserIds: staffOf('teacher'),
      substituteUserIds: staffOf('substitute'),
    })
    .from(classes)
    .where(where);
}

export async function readClass(tx: Transaction, id: string): Promise<DepartmentClass> {
  return firstOrRefuse(await readClasses(tx, eq(classes.id, id)));
}

/** Refuses all but the ministers of the class's department, whose id it gives. */
export function lockClassAsMinister(tx: Transaction, id: string): Promise<string> {
  return evaluate(
    tx,
    lockAsMinister({ department: sql`(select department_id from classes where id = ${id})` }),
  );
}

export function listClasses(
  context: CallerContext,
  departmentId: string,
): Promise<DepartmentClass[]> {
  return underRowSecurity(context, async (tx) => {
    await evaluate(tx, requireMinister({ department: departmentId }));
    return (await readClasses(tx, eq(classes.departmentId, departmentId))).sort(byName);
  });
}

async function checkClassLimit(tx: Transaction, departmentId: string): Promise<void> {
  const inUse = and(eq(classes.departmentId, departmentId), eq(classes.archived, false));
  if ((await tx.$count(classes, inUse)) > LIMITS.classesPerDepartment) {
    throw new Refusal('limit_reached', {
      message: `A department holds at most ${LIMITS.classesPerDepartment} classes.`,
    });
  }
}

export function createClass(
  context: CallerContext,
  { id = randomUUID(), departmentId, name }: BodyOf<'createClass'>,
): Promise<DepartmentClass> {
  return underRowSecurity(context, async (tx) => {
    await evaluate(tx, lockAsMinister({ department: departmentId }));
    await tx.insert(classes).values({ id, departmentId, name }).onConflictDoNothing();
    await checkClassLimit(tx, departmentId);
    return sameAsSent(await readClasses(tx, eq(classes.id, id)), { departmentId, name });
  });
}

async function assignStaff(
  tx: Transaction,
  post: { classId: string; departmentId: string; duty: Duty },
  wantedIds: string[],
): Promise<void> {
  const members = await tx
    .select({ userId: memberDetails.userId })
    .from(memberDetails)
    .where(
      and(
        eq(memberDetails.departmentId, post.departmentId),
        eq(memberDetails.status, 'active'),
        inArray(memberDetails.userId, wantedIds),
      ),
    );
  if (members.length !== new Set(wantedIds).size) {
    throw new Refusal('invalid_input', {
      message: `${post.duty}UserIds: must all be approved members of the department`,
    });
  }
  await tx
    .delete(classStaff)
    .where(and(eq(classStaff.classId, post.classId), eq(classStaff.duty, post.duty)));
  if (members.length > 0) {
    await tx.insert(classStaff).values(members.map((member) => ({ ...post, ...member })));
  }
}

export function updateClass(
  context: CallerContext,
  classId: string,
  { teacherUserIds, substituteUserIds, ...changes }: BodyOf<'updateClass'>,
): Promise<DepartmentClass> {
  return underRowSecurity(context, async (tx) => {
    const departmentId = await lockClassAsMinister(tx, classId);
    if (hasChanges(changes)) await tx.update(classes).set(changes).where(eq(classes.id, classId));
    if (changes.archived === false) await checkClassLimit(tx, departmentId);
    if (teacherUserIds) {
      await assignStaff(tx, { classId, departmentId, duty: 'teacher' }, teacherUserIds);
    }
    if (substituteUserIds) {
      await assignStaff(tx, { classId, departmentId, duty: 'substitute' }, substituteUserIds);
    }
    const updated = await readClass(tx, classId);
    if (updated.archived && updated.studentCount > 0) throw new Refusal('class_has_students');
    return updated;
  });
}
