import * as z from 'zod';
import { idField, nameField, recordedWeekField } from '../fields';
import { LIMITS } from '../limits';
import { ownId, renameOrArchive, type Endpoint } from './endpoint';
import { named } from './joining';
import { studentEndpoints } from './students';

const departmentClass = named.extend({
  departmentId: z.string(),
  archived: z.boolean(),
  teacherUserIds: z.array(z.string()),
  substituteUserIds: z.array(z.string()),
  studentCount: z.int(),
});
export type DepartmentClass = z.infer<typeof departmentClass>;

const staffIds = z.array(idField).max(LIMITS.staffPerClass);

const staffChange = z.object({
  userId: idField,
  duty: z.enum(['teacher', 'substitute']),
  assigned: z.boolean(),
});
export type StaffChange = z.infer<typeof staffChange>;

export const classEndpoints = {
  listClasses: {
    method: 'GET',
    path: '/departments/:id/classes',
    summary: 'Classes by name, archived ones included, for the ministers',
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
    body: renameOrArchive
      .extend({
        teacherUserIds: staffIds,
        substituteUserIds: staffIds,
        /** Unlike the two lists, leaves everyone that it does not name as they are. */
        staffChanges: z.array(staffChange).max(4 * LIMITS.staffPerClass),
        /** The first Sunday of the name and the teachers. Earlier weeks then keep theirs. */
        fromWeek: recordedWeekField,
      })
      .partial(),
    reply: departmentClass,
  },
  ...studentEndpoints,
} as const satisfies Record<string, Endpoint>;
