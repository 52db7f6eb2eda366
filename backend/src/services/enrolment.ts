import { randomUUID } from 'node:crypto';
import type { Student } from '@ministry-records/core';
import type { Transaction } from '../db/database';
import { lockAsMinister } from '../db/functions/access';
import { departmentHasRecords } from '../db/functions/students';
import { EVERY_EARLIER_WEEK, students } from '../db/tables';
import { underRowSecurity, evaluate, type CallerContext } from './caller';
import { classIdsByName, lockClassAsMinister } from './classes';
import { begunWeek, lockStudents, place, readStudents, requireClassesIn } from './placements';
import { firstOrRefuse, Refusal } from './refusal';
import { sameAsSent, type BodyOf } from './requests';
import { timeOf } from './time';

/** Adds those who are new, and checks that the rest are from an earlier try of this request. */
async function enrol(
  context: CallerContext,
  tx: Transaction,
  { departmentId, firstWeek, students: listed }: BodyOf<'createStudents'>,
): Promise<Student[]> {
  await lockStudents(tx, departmentId);
  const begun = await begunWeek(tx, departmentId, firstWeek);
  // A department with no records yet is being set up, perhaps from a notebook of earlier weeks.
  const isUnderWay = await evaluate(tx, departmentHasRecords({ department: departmentId }));
  const fromWeek = firstWeek || isUnderWay ? begun : EVERY_EARLIER_WEEK;

  const givenIds = listed.flatMap(({ classId }) => classId ?? []);
  await requireClassesIn(tx, departmentId, givenIds);
  const givenNames = listed.flatMap(({ className }) => className ?? []);
  const named = await classIdsByName(tx, departmentId, givenNames);
  const sent = listed.map(({ id = randomUUID(), classId, className = '', ...details }) => ({
    id,
    classId: classId ?? named.get(className) ?? '',
    name: details.name,
    birthYear: details.birthYear ?? null,
    guardianNote: details.guardianNote ?? '',
  }));
  const ids = sent.map(({ id }) => id);
  if (new Set(ids).size < ids.length) {
    throw new Refusal('invalid_input', { message: 'students: must not repeat an id' });
  }

  const createdAt = timeOf(context);
  const created = await tx
    .insert(students)
    .values(sent.map((student) => ({ ...student, departmentId, createdAt })))
    .onConflictDoNothing()
    .returning({ id: students.id, classId: students.classId });
  await place(
    tx,
    created.map((student) => ({ ...student, fromWeek })),
  );

  const stored = await readStudents(tx, ids);
  return sent.map((student, index) =>
    sameAsSent(stored.slice(index, index + 1), { ...student, ...(firstWeek && { firstWeek }) }),
  );
}

export function createStudents(
  context: CallerContext,
  batch: BodyOf<'createStudents'>,
): Promise<Student[]> {
  return underRowSecurity(context, async (tx) => {
    await evaluate(tx, lockAsMinister({ department: batch.departmentId }));
    return enrol(context, tx, batch);
  });
}

export function createStudent(
  context: CallerContext,
  { firstWeek, ...student }: BodyOf<'createStudent'>,
): Promise<Student> {
  return underRowSecurity(context, async (tx) => {
    const departmentId = await lockClassAsMinister(tx, student.classId);
    return firstOrRefuse(
      await enrol(context, tx, { departmentId, firstWeek, students: [student] }),
    );
  });
}
