import { randomUUID } from 'node:crypto';
import {
  byName,
  groupedBy,
  LIMITS,
  nameKey,
  type DepartmentClass,
  type StaffChange,
  type WeekKey,
} from '@ministry-records/core';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { classes, classStaff } from '../db/tables';
import { evaluate, underRowSecurity } from './caller';
import { setStaff } from './class-staff';
import { badInput, firstOrRefuse, holdToLimit, Refusal } from './refusal';
import { hasChanges, sameAsSent, type Service } from './requests';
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
  return evaluate(tx, 'lock_as_minister', { department: departmentOfClass(id) });
}

export const listClasses: Service<'listClasses'> = (context, { params: { id } }) =>
  underRowSecurity(context, async (tx) => {
    await evaluate(tx, 'require_minister', { department: id });
    return { classes: (await readClasses(tx, eq(classes.departmentId, id))).sort(byName) };
  });

const inUse = (departmentId: string): SQL | undefined =>
  and(eq(classes.departmentId, departmentId), eq(classes.archived, false));

async function checkClassLimit(tx: Transaction, departmentId: string): Promise<void> {
  const count = await tx.$count(classes, inUse(departmentId));
  holdToLimit(count, LIMITS.classesPerDepartment, 'classes in a department');
}

export const createClass: Service<'createClass'> = (context, { body }) =>
  underRowSecurity(context, async (tx) => {
    const { id = randomUUID(), departmentId, name } = body;
    await evaluate(tx, 'lock_as_minister', { department: departmentId });
    await tx.insert(classes).values({ id, departmentId, name }).onConflictDoNothing();
    await checkClassLimit(tx, departmentId);
    return sameAsSent(await readClasses(tx, eq(classes.id, id)), { departmentId, name });
  });

/** Finds each name among the department's classes in use, and creates those that it lacks. */
export async function classIdsByName(
  tx: Transaction,
  departmentId: string,
  names: string[],
  firstWeek: WeekKey,
): Promise<Map<string, string>> {
  const existing = await tx.select().from(classes).where(inUse(departmentId));
  const known = groupedBy(existing, ({ name }) => nameKey(name));
  const found = new Map<string, string>();
  for (const [key, spellings] of groupedBy(names, nameKey)) {
    const [{ id } = { id: randomUUID() }, twin] = known.get(key) ?? [];
    if (twin) throw badInput('className: names two classes; send classId');
    for (const name of spellings) found.set(name, id);
    if (known.has(key)) continue;
    await tx.insert(classes).values({ id, departmentId, name: spellings[0] ?? '', firstWeek });
    await checkClassLimit(tx, departmentId);
  }
  return found;
}

export const updateClass: Service<'updateClass'> = (context, { params: { id: classId }, body }) => {
  const { name, archived, fromWeek, staffChanges = [], ...lists } = body;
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
      const since = duty === 'teacher' ? fromWeek : undefined;
      await setStaff(tx, { classId, departmentId, duty }, [...wanted], since);
    }

    const updated = await readClass(tx, classId);
    if (updated.archived && updated.studentCount > 0) throw new Refusal('class_has_students');
    return updated;
  });
};
