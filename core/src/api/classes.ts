import * as z from 'zod';
import { birthYearField, guardianNoteField, idField, nameField, weekKeyField } from '../fields';
import { LIMITS } from '../limits';
import { idParams, nextCursor, ownId, pageQuery, renameOrArchive, type Endpoint } from './endpoint';
import { named } from './joining';

const departmentClass = named.extend({
  departmentId: z.string(),
  archived: z.boolean(),
  teacherUserIds: z.array(z.string()),
  substituteUserIds: z.array(z.string()),
  studentCount: z.int(),
});
export type DepartmentClass = z.infer<typeof departmentClass>;

const student = named.extend({
  departmentId: z.string(),
  /** The present class, or the last one of an archived student. */
  classId: z.string(),
  /** Tells her from a namesake in the department, and is otherwise empty. See `shownName`. */
  nameTag: z.string(),
  birthYear: z.int().nullable(),
  guardianNote: z.string(),
  archived: z.boolean(),
  createdAt: z.string(),
});
export type Student = z.infer<typeof student>;

const staffIds = z.array(idField).max(LIMITS.staffPerClass);

const newStudent = z.object({
  classId: idField,
  name: nameField,
  birthYear: birthYearField.nullable().optional(),
  guardianNote: guardianNoteField.optional(),
  firstWeek: weekKeyField.optional(),
});

export const classEndpoints = {
  listClasses: {
    method: 'GET',
    path: '/departments/:id/classes',
    summary: 'Classes by name, archived ones included, for the ministers',
    params: idParams,
    reply: z.object({ classes: z.array(departmentClass) }),
  },
  createClass: {
    method: 'POST',
    path: '/classes',
    summary: 'Create a class',
    body: z.object({ ...ownId, departmentId: idField, name: nameField }),
    reply: departmentClass,
  },
  updateClass: {
    method: 'PATCH',
    path: '/classes/:id',
    summary: 'Rename, archive or restore a class, or set its teachers and substitutes',
    params: idParams,
    body: renameOrArchive
      .extend({ teacherUserIds: staffIds, substituteUserIds: staffIds })
      .partial(),
    reply: departmentClass,
  },
  listStudents: {
    method: 'GET',
    path: '/classes/:id/students',
    summary: "A class's students by name, archived ones last, for the ministers",
    params: idParams,
    query: pageQuery,
    reply: z.object({ students: z.array(student), nextCursor }),
  },
  createStudent: {
    method: 'POST',
    path: '/students',
    summary: 'Add a student to a class',
    body: newStudent.extend(ownId),
    reply: student,
  },
  getStudent: {
    method: 'GET',
    path: '/students/:id',
    summary: 'A student, for any member of the department',
    params: idParams,
    reply: student,
  },
  updateStudent: {
    method: 'PATCH',
    path: '/students/:id',
    summary: 'Edit, move, archive or restore a student',
    params: idParams,
    body: newStudent.extend({ archived: z.boolean() }).partial(),
    reply: student,
  },
} as const satisfies Record<string, Endpoint>;
