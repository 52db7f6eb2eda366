import { randomUUID } from 'node:crypto';
import type { Student } from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { rowsOf } from '../db/engines/rows';
import { EVERY_EARLIER_WEEK } from '../db/tables';
import { evaluate, underRowSecurity, type CallerContext } from './caller';
import { classIdsByName, lockClassAsMinister } from './classes';
import { tagNamesakes } from './namesakes';
import {
  applyMoves,
  changesClass,
  lockStudents,
  placeFrom,
  readOwnStudents,
  readStudents,
  requireRoom,
} from './placements';
import { badInput, firstOrRefuse } from './refusal';
import { sameAsSent, type BodyOf, type Service } from './requests';
import { begunWeek, requireByNextWeek, usualSundayOfMove } from './sundays';
import { timeOf } from './time';

type Batch = BodyOf<'createStudents'>;

async function sundayOf(
  tx: Transaction,
  { departmentId: department, firstWeek }: Batch,
  moved: Student[],
): Promise<string> {
  if (firstWeek) return requireByNextWeek(tx, department, firstWeek).then(() => firstWeek);
  if (moved.length > 0) return usualSundayOfMove(tx, department, moved);
  // A department with no records yet is being set up, perhaps from a notebook of earlier weeks.
  const isUnderWay = await evaluate(tx, 'department_has_records', { department });
  return isUnderWay ? begunWeek(tx, department) : EVERY_EARLIER_WEEK;
}

/** Adds those who are new, checks that the rest are from an earlier try, and makes the moves. */
async function enrol(context: CallerContext, tx: Transaction, batch: Batch): Promise<Student[]> {
  const { departmentId, firstWeek, students: listed, moves: listedMoves = [] } = batch;
  await lockStudents(tx, departmentId);
  const moved = await readOwnStudents(
    tx,
    departmentId,
    listedMoves.map(({ studentId }) => studentId),
  );
  const fromWeek = await sundayOf(tx, batch, moved);

  const givenNames = [...listed, ...listedMoves].flatMap(({ className }) => className ?? []);
  const named = await classIdsByName(tx, departmentId, givenNames, fromWeek);
  const moves = moved.map((before, at) => {
    const { classId, className = '' } = listedMoves[at] ?? {};
    return { id: before.id, before, classId: classId ?? named.get(className) ?? null };
  });
  const sent = listed.map(({ id = randomUUID(), classId, className = '', ...details }) => ({
    id,
    classId: classId ?? named.get(className) ?? '',
    name: details.name,
    birthYear: details.birthYear ?? null,
    guardianNote: details.guardianNote ?? '',
  }));
  const ids = sent.map(({ id }) => id);
  const everyone = [...sent, ...moves];
  if (new Set(everyone.map(({ id }) => id)).size < everyone.length) {
    throw badInput('students: must not repeat an id');
  }
  await requireRoom(tx, departmentId, everyone);

  // As one JSON value: thousands of parameters would take the engine seconds to plan.
  const created = await rowsOf<{ id: string; classId: string }>(
    tx,
    sql`
      insert into students (id, class_id, name, birth_year, guardian_note, department_id, created_at)
      select *, ${departmentId}, ${timeOf(context)} from json_to_recordset(${JSON.stringify(sent)})
        as sent (id uuid, "classId" uuid, name text, "birthYear" integer, "guardianNote" text)
      on conflict do nothing returning id, class_id as "classId"`,
  );
  await placeFrom(tx, fromWeek, created);
  await applyMoves(tx, fromWeek, moves.filter(changesClass));
  await tagNamesakes(tx, departmentId);

  const stored = await readStudents(tx, ids);
  return sent.map((student, index) =>
    sameAsSent(stored.slice(index, index + 1), { ...student, ...(firstWeek && { firstWeek }) }),
  );
}

export const createStudents: Service<'createStudents'> = (context, { body: batch }) =>
  underRowSecurity(context, async (tx) => {
    await evaluate(tx, 'lock_as_minister', { department: batch.departmentId });
    return { students: await enrol(context, tx, batch) };
  });

export const createStudent: Service<'createStudent'> = (context, { body }) =>
  underRowSecurity(context, async (tx) => {
    const { firstWeek, ...student } = body;
    const departmentId = await lockClassAsMinister(tx, student.classId);
    await begunWeek(tx, departmentId, firstWeek);
    return firstOrRefuse(
      await enrol(context, tx, { departmentId, firstWeek, students: [student] }),
    );
  });
