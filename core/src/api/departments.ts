import * as z from 'zod';
import { idField, instantField, nameField } from '../fields';
import {
  emptyReply,
  nextCursor,
  ownId,
  pageQuery,
  renameOrArchive,
  type Endpoint,
} from './endpoint';
import { membership, named } from './joining';

export const DEPARTURES = ['left', 'removed'] as const;

const newJoin = membership
  .pick({ id: true, role: true, className: true, joinedAt: true })
  .extend({ displayName: z.string(), hasLeft: z.boolean() });
export type NewJoin = z.infer<typeof newJoin>;

const department = named.extend({
  churchId: z.string(),
  archived: z.boolean(),
  /** Null until the first PIN is issued. */
  pinUpdatedAt: z.string().nullable(),
  /** Why joins with the present PIN wait for approval, if they do. */
  pinGuard: z.enum(['wrongPins', 'memberRemoved']).nullable(),
  /** For the invitation's link. It lasts as long as the PIN. */
  invitationKey: z.string().nullable(),
  /** Even a join with that key waits for approval. */
  invitationGuarded: z.boolean(),
  pendingCount: z.int(),
  openBriefingCount: z.int(),
  /** Joins that the caller has not marked as seen, oldest first. */
  newJoins: z.array(newJoin),
  otherDepartmentNames: z.array(z.string()),
});
export type Department = z.infer<typeof department>;

const classDuties = z.array(named.extend({ duty: z.enum(['teacher', 'substitute']) }));
export type ClassDuties = z.infer<typeof classDuties>;

const member = membership
  .pick({ id: true, userId: true, classId: true, className: true, role: true, status: true })
  .extend({
    joinedAt: z.string(),
    displayName: z.string(),
    email: z.string(),
    classes: classDuties,
    /** Whether the caller may make her a reset code. */
    canResetPassword: z.boolean(),
  });
export type Member = z.infer<typeof member>;

const formerMember = z.object({
  id: z.string(),
  displayName: z.string(),
  /** Null once the account is erased. */
  email: z.string().nullable(),
  /** Null when she has since asked to join again. */
  joinedAt: z.string().nullable(),
  departure: z.enum(DEPARTURES),
  departedAt: z.string(),
  classes: classDuties,
});
export type FormerMember = z.infer<typeof formerMember>;

export const departmentEndpoints = {
  createDepartment: {
    method: 'POST',
    path: '/departments',
    summary: 'Create a department and become its minister',
    body: z.object({ ...ownId, churchId: idField, name: nameField }),
    secret: true,
    reply: department,
  },
  getDepartment: {
    method: 'GET',
    path: '/departments/:id',
    summary: 'A department with the state of its PIN, for its ministers',
    secret: true,
    reply: department,
  },
  updateDepartment: {
    method: 'PATCH',
    path: '/departments/:id',
    summary: 'Rename, archive or restore a department',
    body: renameOrArchive.partial(),
    secret: true,
    reply: department,
  },
  regeneratePin: {
    method: 'POST',
    path: '/departments/:id/pin',
    summary: 'Issue a new PIN, which is shown only in this answer',
    secret: true,
    reply: z.object({ pin: z.string(), invitationKey: z.string() }),
  },
  listMembers: {
    method: 'GET',
    path: '/departments/:id/members',
    summary: 'Members for the ministers: pending ones first, then by name',
    query: pageQuery,
    reply: z.object({ members: z.array(member), nextCursor }),
  },
  listFormerMembers: {
    method: 'GET',
    path: '/departments/:id/former-members',
    summary: 'Who left or was removed in the last 90 days, latest first',
    query: pageQuery,
    reply: z.object({ members: z.array(formerMember), nextCursor }),
  },
  markJoinsSeen: {
    method: 'POST',
    path: '/departments/:id/joins-seen',
    summary: "Take the joins up to a time out of the caller's `newJoins`",
    body: z.object({ through: instantField }),
    reply: emptyReply,
  },
  inviteMinister: {
    method: 'POST',
    path: '/departments/:id/invites',
    summary: 'An invite code that makes one person a minister of this department',
    secret: true,
    reply: z.object({ inviteCode: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;
