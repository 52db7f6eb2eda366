import { randomUUID } from 'node:crypto';
import {
  byName,
  LIMITS,
  nameKey,
  type DepartmentClass,
  type StaffChange,
  type WeekKey,
} from '@ministry-records/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { lockAsMinister, requireMinister } from '../db/functions/access';
import { classes, classStaff } from '../db/tables';
import { evaluate, underRowSecurity, type CallerContext } from './caller';
import { setStaff } from './class-staff';
import { firstOrRefuse, Refusal } from './refusal';
import { hasChanges, sameAsSent, type BodyOf } from './requests';
import { requireByNextWeek } from './sundays';

type Duty = StaffChange['duty'];

export const studentCount = sql<number>`(
  select count(*)::integer from students where class_id = classes.id and not archived
)`;

export const staffOf = (duty: Duty): SQL<string[]> => sql`array(
  select user_id::text from class_staff
  where class_id = classes.id and duty = ${duty} order by user_id
)`;

export function readClasses(tx: Transaction, where: SQL): Promise<DepartmentClass[]> {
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

async function readClass(tx: Transaction, id: string): Promise<DepartmentClass> {
  return firstOrRefuse(await readClasses(tx, eq(classes.id, id)));
}

export const departmentOfClass = (id: string): SQL =>
  sql`(select department_id from classes where id = ${id})`;

/** Refuses all but the ministers of the class's department, whose id it gives. */
export function lockClassAsMinister(tx: Transaction, id: string): Promise<string> {
  return evaluate(tx, lockAsMinister({ department: departmentOfClass(id) }));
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

const inUse = (departmentId: string): SQL | undefined =>
  and(eq(classes.departmentId, departmentId), eq(classes.archived, false));

async function checkClassLimit(tx: Transaction, departmentId: string): Promise<void> {
  if ((await tx.$count(classes, inUse(departmentId))) > LIMITS.classesPerDepartment) {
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

/** Finds each name among the department's classes in use, and creates those that it lacks. */
export async function classIdsByName(
  tx: Transaction,
  departmentId: string,
  names: string[],
  firstWeek: WeekKey,
): Promise<Map<string, string>> {
  const existing = await tx.select().from(classes).where(inUse(departmentId));
  const idsByKey = new Map<string, string[]>();
  for (const { id, name } of existing) {
    idsByKey.set(nameKey(name), [...(idsByKey.get(nameKey(name)) ?? []), id]);
  }

  const created: (typeof classes.$inferInsert)[] = [];
  const found = new Map<string, string>();
  for (const name of new Set(names)) {
    const [id = randomUUID(), twin] = idsByKey.get(nameKey(name)) ?? [];
    if (twin) {
      throw new Refusal('invalid_input', { message: 'className: names two classes; send classId' });
    }
    if (!idsByKey.has(nameKey(name))) created.push({ id, departmentId, name, firstWeek });
    idsByKey.set(nameKey(name), [id]);
    found.set(name, id);
  }
  if (created.length > 0) {
    await tx.insert(classes).values(created);
    await checkClassLimit(tx, departmentId);
  }
  return found;
}

export function updateClass(
  context: CallerContext,
  classId: string,
  { name, archived, fromWeek, staffChanges = [], ...lists }: BodyOf<'updateClass'>,
): Promise<DepartmentClass> {
  const formerNames = name && fromWeek && sql`names_before(classes, ${fromWeek})`;
  const changes = { name, formerNames, archived };
  return underRowSecurity(context, async (tx) => {
    const departmentId = await lockClassAsMinister(tx, classId);
    if (fromWeek) await requireByNextWeek(tx, departmentId, fromWeek);
    if (hasChanges(changes)) await tx.update(classes).set(changes).where(eq(classes.id, classId));
    if (archived === false) await checkClassLimit(tx, departmentId);

    for (const duty of classStaff.duty.enumValues) {
      const field = `${duty}UserIds` as const;
      const ticks = staffChanges.filter((change) => change.duty === duty);
      if (!lists[field] && ticks.length === 0) continue;
      const wanted = new Set(lists[field] ?? (await readClass(tx, classId))[field]);
      for (const { userId, assigned } of ticks) wanted[assigned ? 'add' : 'delete'](userId);
      await setStaff(
        tx,
        { classId, departmentId, duty },
        [...wanted],
        duty === 'teacher' ? fromWeek : undefined,
      );
    }

    const updated = await readClass(tx, classId);
    if (updated.archived && updated.studentCount > 0) throw new Refusal('class_has_students');
    return updated;
  });
}
