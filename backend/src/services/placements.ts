import { addWeeks, LIMITS, type Student, type WeekKey } from '@ministry-records/core';
import { and, eq, gte, lt, sql, type Column, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { requireBegun } from '../db/functions/access';
import { placeStudents, restoreRecordedWeeks } from '../db/functions/students';
import { classes, placements, students, weekRecords } from '../db/tables';
import { studentDetails } from '../db/views/students';
import { evaluate } from './caller';
import { readClasses } from './classes';
import { Refusal } from './refusal';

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

const zoneOf = (departmentId: string): SQL =>
  sql`(select timezone from caller_departments where department_id = ${departmentId})`;

/** The week that is given, unless it has not begun, or else the department's current one. */
export function begunWeek(tx: Transaction, departmentId: string, week?: WeekKey): Promise<WeekKey> {
  const zone = zoneOf(departmentId);
  return evaluate(tx, requireBegun({ week: week ?? sql`current_week(${zone})`, zone }));
}

export async function requireClassesIn(
  tx: Transaction,
  departmentId: string,
  ids: string[],
): Promise<void> {
  const own = and(eq(classes.departmentId, departmentId), among(classes.id, ids));
  if ((await tx.$count(classes, own)) < new Set(ids).size) throw new Refusal('no_access');
}

interface Placement {
  id: string;
  /** Null takes her off the rosters. */
  classId: string | null;
  fromWeek: string;
}

/** The one way onto and off the rosters. The students' rows must already name their classes. */
export async function place(tx: Transaction, changes: Placement[]): Promise<void> {
  const classIds = [...new Set(changes.flatMap(({ classId }) => classId ?? []))];
  const targets = await readClasses(tx, among(classes.id, classIds));
  if (targets.some(({ archived }) => archived)) throw new Refusal('class_archived');
  if (targets.some(({ studentCount }) => studentCount > LIMITS.studentsPerClass)) {
    throw new Refusal('limit_reached', {
      message: `A class holds at most ${LIMITS.studentsPerClass} students.`,
    });
  }
  await evaluate(tx, placeStudents({ changes: JSON.stringify(changes) }));
}

export interface Move {
  /** Missing only when archiving, which leaves each student her last class. */
  classId?: string;
  archived: boolean;
  fromWeek?: WeekKey;
}

/** Moves, archives or restores students of one department, whose rows are locked. */
export async function move(
  tx: Transaction,
  departmentId: string,
  chosen: Student[],
  { classId, archived, fromWeek }: Move,
): Promise<void> {
  if (classId) await requireClassesIn(tx, departmentId, [classId]);
  // Next Sunday is allowed, so that a move after the service leaves that day's count alone.
  if (fromWeek) await begunWeek(tx, departmentId, addWeeks(fromWeek, -1));
  if (fromWeek && chosen.some(({ earliestFromWeek }) => fromWeek < (earliestFromWeek ?? ''))) {
    throw new Refusal('invalid_input', {
      message: "fromWeek: must not be before the student's present placement began",
    });
  }

  const differs = (student: Student): boolean =>
    student.archived !== archived || student.classId !== (classId ?? student.classId);
  const moved = fromWeek ? chosen : chosen.filter(differs);
  if (moved.length === 0) return;

  const restored = moved.filter((student) => student.archived && !archived).map(({ id }) => id);
  if (restored.length > 0) await evaluate(tx, restoreRecordedWeeks({ restored }));
  const changedIds = moved.filter(differs).map(({ id }) => id);
  await tx.update(students).set({ classId, archived }).where(among(students.id, changedIds));

  const thisWeek = await begunWeek(tx, departmentId);
  const nextWeek = addWeeks(thisWeek, 1);
  await place(
    tx,
    moved.map(({ id, markedThisWeek }) => ({
      id,
      classId: archived ? null : (classId ?? null),
      fromWeek: fromWeek ?? (markedThisWeek && !archived ? nextWeek : thisWeek),
    })),
  );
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
    throw new Refusal('invalid_input', {
      message: "firstWeek: must not be after the student's first record, move or archiving",
    });
  }
}
