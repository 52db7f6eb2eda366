import * as z from 'zod';
import { codeField, idField, nameField, pinField, searchField, tokenField } from '../fields';
import { emptyReply, type Endpoint } from './endpoint';

export const named = z.object({ id: z.string(), name: z.string() });
export type Named = z.infer<typeof named>;

export const membership = z.object({
  id: z.string(),
  userId: z.string(),
  churchId: z.string(),
  departmentId: z.string(),
  /** A class that this person teaches now: the one she joined with, while she still teaches it. */
  classId: z.string().nullable(),
  role: z.enum(['teacher', 'minister']),
  status: z.enum(['active', 'pending']),
  joinedAt: z.string(),
  churchName: z.string(),
  timezone: z.string(),
  departmentName: z.string(),
  className: z.string().nullable(),
  /** Only ministers are shown an archived department, and only so that they can restore it. */
  departmentArchived: z.boolean(),
});
export type Membership = z.infer<typeof membership>;

export const LOSS_REASONS = [
  'declined',
  'removed',
  'departmentArchived',
  'churchInactive',
] as const;

/** Why someone is shut out of a department, until she dismisses it. */
export const lostMembership = membership
  .pick({ id: true, departmentName: true, churchName: true })
  .extend({ reason: z.enum(LOSS_REASONS) });
export type LostMembership = z.infer<typeof lostMembership>;

/** Churches that share a name are numbered in `nameTag`, oldest first. Otherwise it is empty. */
const listedChurch = named.extend({ nameTag: z.string() });
export type ListedChurch = z.infer<typeof listedChurch>;

const offeredClasses = z.array(named.extend({ studentCount: z.int(), hasTeacher: z.boolean() }));

const inviteOffer = z.object({
  church: named,
  /** The church's departments, when the invite starts another. Otherwise empty. */
  departmentNames: z.array(z.string()),
});
export type InviteOffer = z.infer<typeof inviteOffer>;

const joinOffer = z.object({
  joinTicket: z.string(),
  church: named,
  department: named,
  departments: z.array(named),
  classes: offeredClasses,
});
export type JoinOffer = z.infer<typeof joinOffer>;

export const joiningEndpoints = {
  listChurches: {
    method: 'GET',
    path: '/churches',
    summary: 'The first 50 active churches whose name holds the search text',
    query: z.object({ q: searchField.optional() }),
    reply: z.object({ churches: z.array(listedChurch) }),
  },
  getChurch: {
    method: 'GET',
    path: '/churches/:id',
    summary: "The active church that an invitation's link names",
    open: true,
    query: z.object({ key: tokenField.optional() }),
    reply: listedChurch.extend({
      /** Only for a good key. */
      department: named.optional(),
      /** The operator says that there is a phone app for this server. */
      hasPhoneApp: z.literal(true).optional(),
    }),
  },
  verifyPin: {
    method: 'POST',
    path: '/pin/verify',
    summary: 'Trade a department PIN for a join ticket',
    body: z.object({
      pin: pinField,
      churchId: idField.optional(),
      invitationKey: tokenField.optional(),
    }),
    secret: true,
    reply: joinOffer,
  },
  join: {
    method: 'POST',
    path: '/memberships',
    summary: "Join the ticket's department as a teacher",
    body: z.object({ joinTicket: tokenField, classId: idField.nullable().default(null) }),
    reply: membership,
  },
  checkInvite: {
    method: 'POST',
    path: '/invites/check',
    summary: 'Which church an unused invite code is for, without using it',
    body: z.object({ code: codeField }),
    reply: inviteOffer,
  },
  redeemInvite: {
    method: 'POST',
    path: '/invites/redeem',
    summary: 'Become a minister with an invite code',
    body: z.object({ code: codeField, departmentName: nameField.optional() }),
    reply: membership,
  },
  approveMembership: {
    method: 'PATCH',
    path: '/memberships/:id',
    summary:
      "Approve a pending join with `status`, or else change the member's class with `classId`",
    body: z
      .object({ status: z.literal('active').optional(), classId: idField.nullable().optional() })
      .refine(
        ({ status, classId }) => status || classId !== undefined,
        'must hold status or classId',
      ),
    reply: membership,
  },
  listClassChoices: {
    method: 'GET',
    path: '/memberships/:id/classes',
    summary: 'The classes that its holder could change to, and whether she still may',
    reply: z.object({ canChange: z.boolean(), classes: offeredClasses }),
  },
  dismissLostMembership: {
    method: 'POST',
    path: '/memberships/:id/dismiss',
    summary: 'Stop being told why a membership was lost',
    reply: emptyReply,
  },
  makeResetCode: {
    method: 'POST',
    path: '/memberships/:id/reset-code',
    summary: "A password reset code for someone who only teaches in the caller's departments",
    secret: true,
    reply: z.object({ code: z.string() }),
  },
  endMembership: {
    method: 'DELETE',
    path: '/memberships/:id',
    summary: 'Leave a department, or remove a member',
    /** For declining or withdrawing a request, which must not end it once it is approved. */
    query: z.object({ only: z.literal('pending').optional() }),
    reply: emptyReply,
  },
} as const satisfies Record<string, Endpoint>;
