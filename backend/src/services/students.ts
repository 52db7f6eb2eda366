import { randomUUID } from 'node:crypto';
import { LIMITS, type ReplyOf, type Student, type WeekKey } from '@ministry-records/core';
import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { lockAsMinister, requireMinister } from '../db/functions/access';
import { EVERY_EARLIER_WEEK, placements, students } from '../db/tables';
import { underRowSecurity, evaluate, type CallerContext } from './caller';
import { lockClassAsMinister, readClass } from './classes';
import { pageByName, type PageQuery } from './paging';
import { classHasRecords, currentWeek, endPlacement, setFirstWeek } from './placements';
import { firstOrRefuse, Refusal } from './refusal';
import { hasChanges, sameAsSent, type BodyOf } from './requests';
import { timeOf } from './time';

function readStudent(tx: Transaction, id: string): Promise<Student[]> {
  return tx.select().from(students).where(eq(students.id, id));
}

/** Puts a student, whose row already names the class, on its rosters from a week on. */
async function place(tx: Transaction, student: Student, firstWeek: string): Promise<void> {
  const { id: studentId, classId, departmentId } = student;
  const { archived, studentCount } = await readClass(tx, classId);
  if (archived) throw new Refusal('class_archived');
  if (studentCount > LIMITS.studentsPerClass) {
    throw new Refusal('limit_reached', {
      message: `A class holds at most ${LIMITS.studentsPerClass} students.`,
    });
  }
  await tx.insert(placements).values({ studentId, classId, departmentId, firstWeek });
}

function refuseFuture(firstWeek: WeekKey | undefined, thisWeek: WeekKey): void {
  if (firstWeek && firstWeek > thisWeek) throw new Refusal('future_week');
}

export function getStudent(context: CallerContext, id: string): Promise<Student> {
  return underRowSecurity(context, async (tx) => firstOrRefuse(await readStudent(tx, id)));
}

export async function listStudents(
  context: CallerContext,
  classId: string,
  query: PageQuery,
): Promise<ReplyOf<'listStudents'>> {
  const all = await underRowSecurity(context, async (tx) => {
    await evaluate(
      tx,
      requireMinister({
        department: sql`(select department_id from classes where id = ${classId})`,
      }),
    );
    return tx.select().from(students).where(eq(students.classId, classId));
  });
  const { items, nextCursor } = pageByName(all, query, ({ id, name, archived }) => ({
    group: Number(archived),
    id,
    name,
  }));
  return { students: items, nextCursor };
}

export function createStudent(
  context: CallerContext,
  { id = randomUUID(), firstWeek, ...details }: BodyOf<'createStudent'>,
): Promise<Student> {
  const { classId, name } = details;
  return underRowSecurity(context, async (tx) => {
    const departmentId = await lockClassAsMinister(tx, classId);
    const thisWeek = await currentWeek(context, tx, departmentId);
    refuseFuture(firstWeek, thisWeek);

    const [created] = await tx
      .insert(students)
      .values({ ...details, id, departmentId, createdAt: timeOf(context) })
      .onConflictDoNothing()
      .returning();
    if (!created) return sameAsSent(await readStudent(tx, id), { classId, name });

    // A class with no records yet is being set up, perhaps from a notebook of earlier weeks.
    const usualStart = (await classHasRecords(tx, classId)) ? thisWeek : EVERY_EARLIER_WEEK;
    await place(tx, created, firstWeek ?? usualStart);
    return created;
  });
}

export function updateStudent(
  context: CallerContext,
  id: string,
  { firstWeek, ...changes }: BodyOf<'updateStudent'>,
): Promise<Student> {
  return underRowSecurity(context, async (tx) => {
    const departmentId = await evaluate(
      tx,
      lockAsMinister({ department: sql`(select department_id from students where id = ${id})` }),
    );
    if (changes.classId && (await readClass(tx, changes.classId)).departmentId !== departmentId) {
      throw new Refusal('no_access');
    }
    const thisWeek = await currentWeek(context, tx, departmentId);
    refuseFuture(firstWeek, thisWeek);

    const before = firstOrRefuse(await readStudent(tx, id));
    const after = hasChanges(changes)
      ? firstOrRefuse(await tx.update(students).set(changes).where(eq(students.id, id)).returning())
      : before;
    if (after.classId !== before.classId || after.archived !== before.archived) {
      await endPlacement(tx, id, thisWeek);
      if (!after.archived) await place(tx, after, thisWeek);
    }
    if (firstWeek) await setFirstWeek(tx, id, firstWeek);
    return after;
  });
}
