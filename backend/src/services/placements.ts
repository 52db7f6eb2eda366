import { addWeeks, weekKeyAt, type WeekKey } from '@ministry-records/core';
import { and, between, eq, gte, lt, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Transaction } from '../db/database';
import { placements, weekRecords } from '../db/tables';
import { callerDepartments } from '../db/views/members';
import { firstOrRefuse, Refusal } from './refusal';

const isWritten = sql`not is_blank(${weekRecords})`;

export async function currentWeek(
  { clock }: Context,
  tx: Transaction,
  departmentId: string,
): Promise<WeekKey> {
  const { timezone } = firstOrRefuse(
    await tx
      .select()
      .from(callerDepartments)
      .where(eq(callerDepartments.departmentId, departmentId)),
  );
  return weekKeyAt(clock(), timezone);
}

export async function classHasRecords(tx: Transaction, classId: string): Promise<boolean> {
  const first = await tx
    .select({ weekKey: weekRecords.weekKey })
    .from(placements)
    .innerJoin(
      weekRecords,
      and(
        eq(weekRecords.studentId, placements.studentId),
        between(weekRecords.weekKey, placements.firstWeek, placements.lastWeek),
      ),
    )
    .where(and(eq(placements.classId, classId), isWritten))
    .limit(1);
  return first.length > 0;
}

/** Takes the student off every roster from this week on, and leaves earlier ones alone. */
export async function endPlacement(
  tx: Transaction,
  studentId: string,
  week: WeekKey,
): Promise<void> {
  const ofStudent = eq(placements.studentId, studentId);
  await tx.delete(placements).where(and(ofStudent, gte(placements.firstWeek, week)));
  await tx
    .update(placements)
    .set({ lastWeek: addWeeks(week, -1) })
    .where(and(ofStudent, gte(placements.lastWeek, week)));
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
    and(eq(weekRecords.studentId, studentId), lt(weekRecords.weekKey, firstWeek), isWritten),
  );
  if (moved.length === 0 || hidden > 0) {
    throw new Refusal('invalid_input', {
      message: "firstWeek: must not be after the student's first record, move or archiving",
    });
  }
}
