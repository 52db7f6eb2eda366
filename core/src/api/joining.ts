import * as z from 'zod';
import { codeField, idField, nameField, pinField, searchField, tokenField } from '../fields';
import { emptyReply, idParams, type Endpoint } from './endpoint';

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

const joinOffer = z.object({
  joinTicket: z.string(),
  church: named,
  department: named,
  departments: z.array(named),
  classes: z.array(named.extend({ studentCount: z.int(), hasTeacher: z.boolean() })),
});
export type JoinOffer = z.infer<typeof joinOffer>;

export const joiningEndpoints = {
  listChurches: {
    method: 'GET',
    path: '/churches',
    summary: 'The first 50 active churches whose name holds the search text',
    query: z.object({ q: searchField.optional() }),
    reply: z.object({ churches: z.array(named) }),
  },
  verifyPin: {
    method: 'POST',
    path: '/pin/verify',
    summary: 'Trade a department PIN for a join ticket',
    body: z.object({ pin: pinField, churchId: idField.optional() }),
    reply: joinOffer,
  },
  join: {
    method: 'POST',
    path: '/memberships',
    summary: "Join the ticket's department as a teacher",
    body: z.object({ joinTicket: tokenField, classId: idField.nullable().default(null) }),
    reply: membership,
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
    summary: 'Approve a pending join',
    params: idParams,
    body: z.object({ status: z.literal('active') }),
    reply: membership,
  },
  endMembership: {
    method: 'DELETE',
    path: '/memberships/:id',
    summary: 'Leave a department, or remove a member',
    params: idParams,
    reply: emptyReply,
  },
} as const satisfies Record<string, Endpoint>;
