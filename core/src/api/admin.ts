import * as z from 'zod';
import { birthYearField, guardianNoteField, idField, nameField, weekKeyField } from '../fields';
import { LIMITS } from '../limits';
import { idParams, nextCursor, pageQuery, type Endpoint } from './endpoint';
import { membership, named } from './joining';

const department = named.extend({
  churchId: z.string(),
  archived: z.boolean(),
  /** Null until the first PIN is issued. */
  pinUpdatedAt: z.string().nullable(),
  /** Why joins with the present PIN wait for approval, if they do. */
  pinGuard: z.enum(['wrongPins', 'memberRemoved']).nullable(),
  pendingCount: z.int(),
});
export type Department = z.infer<typeof department>;

const member = membership
  .pick({ id: true, userId: true, classId: true, className: true, role: true, status: true })
  .extend({ joinedAt: z.string(), displayName: z.string(), email: z.string() });
export type Member = z.infer<typeof member>;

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
  birthYear: z.int().nullable(),
  guardianNote: z.string(),
  archived: z.boolean(),
  createdAt: z.string(),
});
export type Student = z.infer<typeof student>;

const renameOrArchive = z.object({ name: nameField, archived: z.boolean() });

const staffIds = z.array(idField).max(LIMITS.staffPerClass);

const newStudent = z.object({
  classId: idField,
  name: nameField,
  birthYear: birthYearField.nullable().optional(),
  guardianNote: guardianNoteField.optional(),
  firstWeek: weekKeyField.optional(),
});

/** Chosen by the caller, so that sending again after a lost reply makes no duplicate. */
const ownId = { id: idField.optional() };

export const adminEndpoints = {
  createDepartment: {
    method: 'POST',
    path: '/departments',
    summary: 'Create a department and become its minister',
    body: z.object({ ...ownId, churchId: idField, name: nameField }),
    reply: department,
  },
  getDepartment: {
    method: 'GET',
    path: '/departments/:id',
    summary: 'A department with the state of its PIN, for its ministers',
    params: idParams,
    reply: department,
  },
  updateDepartment: {
    method: 'PATCH',
    path: '/departments/:id',
    summary: 'Rename, archive or restore a department',
    params: idParams,
    body: renameOrArchive.partial(),
    reply: department,
  },
  regeneratePin: {
    method: 'POST',
    path: '/departments/:id/pin',
    summary: 'Issue a new PIN, which is shown only in this answer',
    params: idParams,
    reply: z.object({ pin: z.string() }),
  },
  listMembers: {
    method: 'GET',
    path: '/departments/:id/members',
    summary: 'Members for the ministers: pending ones first, then by name',
    params: idParams,
    query: pageQuery,
    reply: z.object({ members: z.array(member), nextCursor }),
  },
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
