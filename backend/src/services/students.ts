import { nameKey, type ReplyOf, type Student, type WeekKey } from '@ministry-records/core';
import { and, count, eq, gte, ne, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { classes, students, weekRecords } from '../db/tables';
import { evaluate, underRowSecurity } from './caller';
import { departmentOfClass } from './classes';
import { tagNamesakes } from './namesakes';
import { pageByName } from './paging';
import { lockStudents, move, readOwnStudents, readStudents, setFirstWeek } from './placements';
import { firstOrRefuse } from './refusal';
import { hasChanges, type QueryOf, type Service } from './requests';
import { begunWeek } from './sundays';

async function readStudent(tx: Transaction, id: string): Promise<Student> {
  return firstOrRefuse(await readStudents(tx, [id]));
}

export const getStudent: Service<'getStudent'> = (context, { params: { id } }) =>
  underRowSecurity(context, (tx) => readStudent(tx, id));

async function pageOfStudents(
  tx: Transaction,
  where: SQL,
  { q = '', ...page }: QueryOf<'findStudents'>,
): Promise<ReplyOf<'listStudents'>> {
  const { id, name, archived } = students;
  const all = await tx.select({ id, name, archived }).from(students).where(where);
  const wanted = nameKey(q);
  const matches = wanted ? all.filter((student) => nameKey(student.name).includes(wanted)) : all;
  const { items, nextCursor } = pageByName(matches, page, (student) => ({
    group: Number(student.archived),
    id: student.id,
    name: student.name,
  }));
  const ids = items.map((student) => student.id);
  return { students: await readStudents(tx, ids), nextCursor };
}

export const listStudents: Service<'listStudents'> = (context, { params: { id }, query }) =>
  underRowSecurity(context, async (tx) => {
    await evaluate(tx, 'require_minister', { department: departmentOfClass(id) });
    return pageOfStudents(tx, eq(students.classId, id), query);
  });

export const findStudents: Service<'findStudents'> = (context, { params, query }) =>
  underRowSecurity(context, async (tx) => {
    const department = await evaluate(tx, 'require_member', { department: params.id });
    const page = await pageOfStudents(tx, eq(students.departmentId, department), query);
    const all = await tx.select().from(classes).where(eq(classes.departmentId, department));
    const names = new Map(all.map(({ id, name }) => [id, name]));
    return {
      students: page.students.map((one) => ({ ...one, className: names.get(one.classId) ?? '' })),
      nextCursor: page.nextCursor,
      departmentHasRecords: await evaluate(tx, 'department_has_records', { department }),
      usualFromWeek: await evaluate(tx, 'usual_from_week', { department }),
    };
  });

async function lockDepartmentOf(tx: Transaction, studentId: string): Promise<string> {
  const department = sql`department_of_student(${studentId})`;
  const departmentId = await evaluate(tx, 'lock_as_minister', { department });
  await lockStudents(tx, departmentId);
  return departmentId;
}

export const updateStudent: Service<'updateStudent'> = (context, { params: { id }, body }) =>
  underRowSecurity(context, async (tx) => {
    const { firstWeek, fromWeek, classId, archived, ...details } = body;
    const departmentId = await lockDepartmentOf(tx, id);
    const before = await readStudent(tx, id);
    if (hasChanges(details)) {
      // Her letter may be someone else's among her new namesakes.
      const isRenamed = nameKey(details.name ?? before.name) !== nameKey(before.name);
      const nameTag = isRenamed ? '' : undefined;
      await tx
        .update(students)
        .set({ ...details, nameTag })
        .where(eq(students.id, id));
      await tagNamesakes(tx, departmentId);
    }
    if (hasChanges({ classId, archived })) {
      const target = classId ?? before.classId;
      // Giving an archived student another class restores her into it.
      const staysArchived = before.archived && target === before.classId;
      await move(tx, departmentId, [before], {
        classId: (archived ?? staysArchived) ? null : target,
        fromWeek,
      });
    }
    if (firstWeek) await setFirstWeek(tx, id, await begunWeek(tx, departmentId, firstWeek));
    return readStudent(tx, id);
  });

export const moveStudents: Service<'moveStudents'> = (context, { body }) => {
  const { studentIds, classId = null, fromWeek } = body;
  const ids = [...new Set(studentIds)];
  return underRowSecurity(context, async (tx) => {
    const departmentId = await lockDepartmentOf(tx, firstOrRefuse(ids));
    await move(tx, departmentId, await readOwnStudents(tx, departmentId, ids), {
      classId,
      fromWeek,
    });
    return { students: await readStudents(tx, ids) };
  });
};

export const countMarks: Service<'countMarks'> = (context, { params, query: { from } }) =>
  underRowSecurity(context, async (tx) => {
    const department = await evaluate(tx, 'require_minister', { department: params.id });
    const { studentId, weekKey, attendance } = weekRecords;
    const marks = await tx
      .select({ studentId, count: count(), lastWeek: sql<WeekKey>`max(${weekKey})` })
      .from(weekRecords)
      .innerJoin(students, eq(students.id, studentId))
      .where(
        and(
          eq(students.departmentId, department),
          gte(weekKey, from),
          ne(attendance, 'unrecorded'),
        ),
      )
      .groupBy(studentId);
    return { marks };
  });

export const eraseStudent: Service<'eraseStudent'> = (context, { params: { id } }) =>
  underRowSecurity(context, async (tx) => {
    const departmentId = await lockDepartmentOf(tx, id);
    await tx.delete(students).where(eq(students.id, id));
    await tagNamesakes(tx, departmentId);
  });
