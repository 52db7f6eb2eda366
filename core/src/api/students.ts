import * as z from 'zod';
import {
  birthYearField,
  guardianNoteField,
  idField,
  nameField,
  recordedWeekField,
  searchField,
} from '../fields';
import { LIMITS } from '../limits';
import { emptyReply, nextCursor, ownId, pageQuery, type Endpoint } from './endpoint';
import { named } from './joining';

const student = named.extend({
  departmentId: z.string(),
  /** The class that she is in or about to move to, or the last one of an archived student. */
  classId: z.string(),
  /** Tells her from a namesake in the department, and is otherwise empty. See `shownName`. */
  nameTag: z.string(),
  birthYear: z.int().nullable(),
  guardianNote: z.string(),
  archived: z.boolean(),
  createdAt: z.string(),
  /** Null when she is in every earlier week, or in none at all. */
  firstWeek: z.string().nullable(),
  /** The first Sunday of her latest placement. Null as for `firstWeek`. */
  classSince: z.string().nullable(),
  /** Where she was on the Sunday before `classSince`. */
  previousClassId: z.string().nullable(),
  /** The earliest `fromWeek` that is accepted for her. Null when any is. */
  earliestFromWeek: z.string().nullable(),
  /** The first Sunday that an archived student missed. */
  archivedFrom: z.string().nullable(),
  markedThisWeek: z.boolean(),
});
export type Student = z.infer<typeof student>;

const students = z.object({ students: z.array(student) });

const details = z.object({
  classId: idField,
  name: nameField,
  birthYear: birthYearField.nullable().optional(),
  guardianNote: guardianNoteField.optional(),
});

const newStudent = details.extend({ firstWeek: recordedWeekField.optional() });

const listedStudent = details
  .extend({ ...ownId, classId: idField.optional(), className: nameField.optional() })
  .refine(({ classId, className }) => !classId !== !className, 'must hold classId or className');

const listedMove = z
  .object({
    studentId: idField,
    classId: idField.optional(),
    className: nameField.optional(),
    archived: z.literal(true).optional(),
  })
  .refine(
    ({ classId, className, archived }) =>
      [classId, className, archived].filter(Boolean).length === 1,
    'must hold classId, className or archived',
  );

function batchOf<Item extends z.ZodType>(item: Item): z.ZodArray<Item> {
  const most = LIMITS.studentsPerBatch;
  return z.array(item).max(most, `must hold at most ${most}`);
}

export const studentEndpoints = {
  listStudents: {
    method: 'GET',
    path: '/classes/:id/students',
    summary: "A class's students by name, archived ones last, for the ministers",
    query: pageQuery,
    reply: students.extend({ nextCursor }),
  },
  findStudents: {
    method: 'GET',
    path: '/departments/:id/students',
    summary: "A department's students whose names contain `q`, by name, archived ones last",
    query: pageQuery.extend({ q: searchField.optional() }),
    reply: z.object({
      students: z.array(student.extend({ className: z.string() })),
      nextCursor,
      /** Until it has one, new students appear in every earlier week. */
      departmentHasRecords: z.boolean(),
      /** The Sunday from which a change holds, unless one of its students is already marked. */
      usualFromWeek: z.string(),
    }),
  },
  countMarks: {
    method: 'GET',
    path: '/departments/:id/marks',
    summary: 'How many marks each student has from a Sunday on, for the ministers',
    query: z.object({ from: recordedWeekField }),
    reply: z.object({
      marks: z.array(z.object({ studentId: z.string(), count: z.int(), lastWeek: z.string() })),
    }),
  },
  createStudent: {
    method: 'POST',
    path: '/students',
    summary: 'Add a student to a class',
    body: newStudent.extend(ownId),
    reply: student,
  },
  createStudents: {
    method: 'POST',
    path: '/students/batch',
    summary:
      'Add and move students, all or none. A className that the department lacks is created.',
    bodyBytes: LIMITS.studentBatchBytes,
    body: z
      .object({
        departmentId: idField,
        firstWeek: recordedWeekField.optional(),
        students: batchOf(listedStudent).default([]),
        moves: batchOf(listedMove).optional(),
      })
      .refine(
        ({ students, moves = [] }) => students.length + moves.length > 0,
        'must hold students or moves',
      ),
    reply: students,
  },
  moveStudents: {
    method: 'POST',
    path: '/students/move',
    summary: 'Put students in a class, or archive them, from a Sunday on; all or none',
    bodyBytes: LIMITS.studentBatchBytes,
    body: z
      .object({
        studentIds: batchOf(idField).min(1),
        classId: idField.optional(),
        archived: z.literal(true).optional(),
        fromWeek: recordedWeekField.optional(),
      })
      .refine(({ classId, archived }) => !classId !== !archived, 'must hold classId or archived'),
    reply: students,
  },
  getStudent: {
    method: 'GET',
    path: '/students/:id',
    summary: 'A student, for any member of the department',
    reply: student,
  },
  updateStudent: {
    method: 'PATCH',
    path: '/students/:id',
    summary: 'Edit, move, archive or restore a student',
    body: newStudent
      .extend({ archived: z.boolean(), fromWeek: recordedWeekField })
      .partial()
      .refine(
        ({ fromWeek, classId, archived }) => !fromWeek || classId || archived !== undefined,
        'fromWeek must come with classId or archived',
      ),
    reply: student,
  },
  eraseStudent: {
    method: 'DELETE',
    path: '/students/:id',
    summary: 'Erase a student and everything written about her, for good',
    reply: emptyReply,
  },
} as const satisfies Record<string, Endpoint>;
