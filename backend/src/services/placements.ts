import { groupedBy, LIMITS, type Student, type WeekKey } from '@ministry-records/core';
import { and, eq, gte, lt, sql, type Column, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { classes, placements, students, weekRecords } from '../db/tables';
import { studentDetails } from '../db/views';
import { evaluate } from './caller';
import { badInput, holdToLimit, Refusal } from './refusal';
import { begunWeek, requireByNextWeek, usualSundayOfMove } from './sundays';

/** As `inArray`, but with one parameter however many ids there are. */
export const among = (column: Column, ids: string[]): SQL =>
  sql`${column} = any (${sql.param(ids)})`;

/** In the order of the ids, leaving out any that is unknown or hidden. */
export async function readStudents(tx: Transaction, ids: string[]): Promise<Student[]> {
  const rows = await tx.select().from(studentDetails).where(among(studentDetails.id, ids));
  const byId = new Map(rows.map((student) => [student.id, student]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/**
 * Waits for the records being written in a department, and holds off further ones. Locking only the
 * students named would deadlock with a batch, since a change also tags their namesakes.
 */
export async function lockStudents(tx: Transaction, departmentId: string): Promise<void> {
  await tx.execute(sql`
    select count(*) from (
      select from students where department_id = ${departmentId} order by id for no key update
    ) locked
  `);
}

/** Refuses unless each id is a student of the department. */
export async function readOwnStudents(
  tx: Transaction,
  departmentId: string,
  ids: string[],
): Promise<Student[]> {
  const own = (await readStudents(tx, ids)).filter(
    (student) => student.departmentId === departmentId,
  );
  if (own.length < ids.length) throw new Refusal('no_access');
  return own;
}

/** Where a student is to be. Null takes her off the rosters. */
interface Placement {
  id: string;
  classId: string | null;
}

/** Checks before anything is written, so that a list which cannot fit is refused at once. */
export async function requireRoom(
  tx: Transaction,
  departmentId: string,
  changes: Placement[],
): Promise<void> {
  const arriving = groupedBy(changes, ({ classId }) => classId);
  const classIds = [...arriving.keys()].filter((id) => id !== null);
  const staying = sql<number>`(
    select count(*)::integer from students s
    where s.class_id = classes.id and not s.archived
      and s.id <> all (${sql.param(changes.map(({ id }) => id))})
  )`;
  const targets = await tx
    .select({ id: classes.id, archived: classes.archived, staying })
    .from(classes)
    .where(and(eq(classes.departmentId, departmentId), among(classes.id, classIds)));
  if (targets.length < classIds.length) throw new Refusal('no_access');
  if (targets.some(({ archived }) => archived)) throw new Refusal('class_archived');
  const sizes = targets.map(({ id, staying }) => staying + (arriving.get(id)?.length ?? 0));
  holdToLimit(Math.max(...sizes), LIMITS.studentsPerClass, 'students in a class');
}

/** The one way onto and off the rosters. */
export async function placeFrom(
  tx: Transaction,
  fromWeek: string,
  changes: Placement[],
): Promise<void> {
  const dated = changes.map(({ id, classId }) => ({ id, classId, fromWeek }));
  await evaluate(tx, 'place_students', { changes: JSON.stringify(dated) });
}

export interface Move extends Placement {
  before: Student;
}

export const changesClass = ({ before, classId }: Move): boolean =>
  classId !== (before.archived ? null : before.classId);

/** Moves, archives or restores students whose rows are locked, and for whom there is room. */
export async function applyMoves(tx: Transaction, fromWeek: WeekKey, moves: Move[]): Promise<void> {
  if (moves.some(({ before }) => fromWeek < (before.earliestFromWeek ?? ''))) {
    throw badInput("fromWeek: must not be before the student's present placement began");
  }
  const restored = moves.flatMap(({ id, before, classId }) =>
    before.archived && classId ? id : [],
  );
  if (restored.length > 0) await evaluate(tx, 'restore_recorded_weeks', { restored });
  for (const [classId, group] of groupedBy(moves.filter(changesClass), (one) => one.classId)) {
    const ids = group.map(({ id }) => id);
    await tx
      .update(students)
      .set({ classId: classId ?? undefined, archived: !classId })
      .where(among(students.id, ids));
  }
  await placeFrom(tx, fromWeek, moves);
}

/** Puts students of one department in a class, or with none archives them. */
export async function move(
  tx: Transaction,
  departmentId: string,
  chosen: Student[],
  { classId, fromWeek }: { classId: string | null; fromWeek?: WeekKey },
): Promise<void> {
  const moves = chosen
    .map((before) => ({ id: before.id, classId, before }))
    .filter((one) => fromWeek || changesClass(one));
  await requireRoom(tx, departmentId, moves);
  if (fromWeek) await requireByNextWeek(tx, departmentId, fromWeek);
  fromWeek ??= await (classId
    ? usualSundayOfMove(tx, departmentId, chosen)
    : begunWeek(tx, departmentId));
  await applyMoves(tx, fromWeek, moves);
}

/** Changes when the student's first placement began, unless that would hide a record or a move. */
export async function setFirstWeek(
  tx: Transaction,
  studentId: string,
  firstWeek: WeekKey,
): Promise<void> {
  const ofStudent = eq(placements.studentId, studentId);
  const earliest = sql`(select min(first_week) from placements where student_id = ${studentId})`;
  const moved = await tx
    .update(placements)
    .set({ firstWeek })
    .where(and(ofStudent, eq(placements.firstWeek, earliest), gte(placements.lastWeek, firstWeek)))
    .returning();
  const hidden = await tx.$count(
    weekRecords,
    and(
      eq(weekRecords.studentId, studentId),
      lt(weekRecords.weekKey, firstWeek),
      sql`not is_blank(${weekRecords})`,
    ),
  );
  if (moved.length === 0 || hidden > 0) {
    throw badInput("firstWeek: must not be after the student's first record, move or archiving");
  }
}
