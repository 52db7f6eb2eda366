import * as z from 'zod';
import { tokenField } from '../fields';
import type { Endpoint } from './endpoint';
import { datedRecord } from './record-state';

/**
 * What a client should read again.
 * - records: more changed than `records` lists, so every roster and timeline
 * - rosters: classes, their teachers, students and who is in which class
 * - members: the caller's account and memberships, and a minister's departments and member lists
 * - briefings: briefings, comments and notifications
 */
export const TOPICS = ['records', 'rosters', 'members', 'briefings'] as const;
export type Topic = (typeof TOPICS)[number];

const changes = z.object({
  /** Send it with the next request. */
  cursor: z.string(),
  /** Differs after a restore from backup, which may have lost writes that were confirmed. */
  databaseId: z.string(),
  /** Every topic, when the cursor is missing or too old. */
  stale: z.array(z.enum(TOPICS)),
  /** The only classes whose rosters are stale, or null if any may be. */
  staleClassIds: z.array(z.string()).nullable(),
  /** Records that changed, as they now stand. One may be listed in two answers. */
  records: z.array(datedRecord.extend({ studentId: z.string(), departmentId: z.string() })),
  /** All that were ever erased from the caller's departments, when "rosters" is stale. */
  erasedStudentIds: z.array(z.string()),
});
export type Changes = z.infer<typeof changes>;

export const changeEndpoints = {
  getChanges: {
    method: 'GET',
    path: '/changes',
    summary: "What has changed in the caller's departments since an earlier answer",
    query: z.object({ cursor: tokenField.optional() }),
    reply: changes,
  },
} as const satisfies Record<string, Endpoint>;
