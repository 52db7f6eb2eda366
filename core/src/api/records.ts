import * as z from 'zod';
import { ATTENDANCE_STATES } from '../attendance';
import { idField, instantField, memoField, weekKeyField } from '../fields';
import { LIMITS } from '../limits';
import type { WeekKey } from '../weeks';
import { idParams, pageSize, type Endpoint } from './endpoint';
import { named } from './joining';

const attendance = z.enum(ATTENDANCE_STATES);

/** Text that lost to a memo whose writer had not seen it. */
const replacedMemo = z.object({
  id: z.string(),
  memo: z.string(),
  authorName: z.string(),
  writtenAt: z.string(),
});
export type ReplacedMemo = z.infer<typeof replacedMemo>;

const recordState = z.object({
  attendance,
  memo: z.string(),
  attendanceUpdatedAt: z.string().nullable(),
  memoUpdatedAt: z.string().nullable(),
  replacedMemos: z.array(replacedMemo),
  /** Grows with every change, so that of two answers about one record the newer is known. */
  revision: z.number(),
});
export type RecordState = z.infer<typeof recordState>;

export const BLANK_RECORD: RecordState = {
  attendance: 'unrecorded',
  memo: '',
  attendanceUpdatedAt: null,
  memoUpdatedAt: null,
  replacedMemos: [],
  revision: 0,
};

const weekRecord = recordState.extend({
  id: z.string(),
  studentId: z.string(),
  classId: z.string(),
  departmentId: z.string(),
  weekKey: z.string(),
  updatedBy: z.string(),
  updatedAt: z.string(),
});
export type WeekRecord = z.infer<typeof weekRecord>;

const rosterStudent = named.extend({
  birthYear: z.int().nullable(),
  guardianNote: z.string(),
  record: recordState,
  lastWeek: recordState,
});
export type RosterStudent = z.infer<typeof rosterStudent>;

const roster = z.object({
  classId: z.string(),
  className: z.string(),
  departmentId: z.string(),
  weekKey: z.string(),
  canEdit: z.boolean(),
  students: z.array(rosterStudent),
});
export type Roster = z.infer<typeof roster>;

const classSummary = named.extend({
  teachers: z.array(z.object({ id: z.string(), displayName: z.string() })),
  canEdit: z.boolean(),
  present: z.int(),
  absent: z.int(),
  unrecorded: z.int(),
});
export type ClassSummary = z.infer<typeof classSummary>;

const timelineEntry = recordState.extend({ weekKey: z.string() });
export type TimelineEntry = z.infer<typeof timelineEntry>;

export function recordIdOf(studentId: string, weekKey: WeekKey): string {
  return `${studentId}_${weekKey}`;
}

const recordIdField = z
  .string()
  .transform((recordId) => {
    const [studentId = '', ...rest] = recordId.split('_');
    return { studentId, weekKey: rest.join('_') };
  })
  .pipe(z.object({ studentId: idField, weekKey: weekKeyField }));

const weekParams = idParams.extend({ weekKey: weekKeyField });

export const recordEndpoints = {
  getRoster: {
    method: 'GET',
    path: '/classes/:id/week/:weekKey',
    summary: "A class's students with that week's records and the week before's",
    params: weekParams,
    reply: roster,
  },
  listRosters: {
    method: 'GET',
    path: '/departments/:id/rosters/:weekKey',
    summary: "Every class's roster for one week, for use without signal",
    params: weekParams,
    reply: z.object({ rosters: z.array(roster) }),
  },
  getOverview: {
    method: 'GET',
    path: '/departments/:id/week/:weekKey',
    summary: "Every class's teachers and counts for one week",
    params: weekParams,
    reply: z.object({ classes: z.array(classSummary) }),
  },
  putRecord: {
    method: 'PUT',
    path: '/records/:recordId',
    summary: 'Write attendance or a memo; for each field the latest stamp wins',
    params: z.object({ recordId: recordIdField }),
    body: z
      .object({
        attendance: attendance.optional(),
        memo: memoField.optional(),
        updatedAt: instantField,
        /** The `memoUpdatedAt` of the text that the writer was looking at. */
        seenMemoUpdatedAt: instantField.nullable().optional(),
      })
      .refine(
        (write) => write.attendance !== undefined || write.memo !== undefined,
        'must hold attendance or memo',
      ),
    reply: weekRecord,
  },
  dismissReplacedMemo: {
    method: 'DELETE',
    path: '/replaced-memos/:id',
    summary: 'Stop showing a memo that lost to a concurrent edit',
    params: idParams,
    reply: weekRecord,
  },
  getTimeline: {
    method: 'GET',
    path: '/students/:id/timeline',
    summary: "A student's recorded weeks, newest first",
    params: idParams,
    query: z.object({
      before: z.union([weekKeyField, z.literal('')]).optional(),
      limit: pageSize(LIMITS.timelinePage),
    }),
    reply: z.object({ entries: z.array(timelineEntry), nextBefore: z.string().nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
