import * as z from 'zod';
import { idField, nameField } from '../fields';
import { idParams, nextCursor, ownId, pageQuery, renameOrArchive, type Endpoint } from './endpoint';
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

export const departmentEndpoints = {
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
} as const satisfies Record<string, Endpoint>;
