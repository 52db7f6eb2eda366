import * as z from 'zod';
import {
  deviceIdField,
  idField,
  instantField,
  memoField,
  recordedWeekField,
  recordIdField,
  weekKeyField,
} from '../fields';
import { LIMITS } from '../limits';
import { weeksBetween } from '../weeks';
import { emptyReply, errorBody, pageSize, type Endpoint } from './endpoint';
import { named } from './joining';
import { attendance, datedRecord, memoText, recordState, weekRecord } from './record-state';

const rosterStudent = named.extend({
  nameTag: z.string().default(''),
  birthYear: z.int().nullable(),
  guardianNote: z.string(),
  record: recordState,
  lastWeek: recordState,
  /** The latest memo before last week, when last week has none. */
  earlierMemo: z.object({ weekKey: z.string(), memo: z.string() }).nullable().default(null),
  /** Judged on the weeks before this one. */
  away: z.object({ lastPresentWeek: z.string().nullable() }).nullable().default(null),
  // From these two, a phone works out the two above for a week that begins offline.
  /** The whole record that `earlierMemo` is from. */
  earlierRecord: datedRecord.nullable().default(null),
  /** Unless she came last week: her two latest marks before it, and her latest present one. */
  earlierMarks: z.array(z.object({ weekKey: z.string(), attendance })).default([]),
});
export type RosterStudent = z.infer<typeof rosterStudent>;

/** Those who taught the class in that week. */
const teachers = z.array(z.object({ id: z.string(), displayName: z.string() }));

const duty = z.enum(['teacher', 'substitute']).nullable().default(null);

const roster = z.object({
  classId: z.string(),
  className: z.string(),
  departmentId: z.string(),
  weekKey: z.string(),
  canEdit: z.boolean(),
  /** What the caller is to this class now. A minister may record without either. */
  duty,
  /** What she was to it when that Sunday ended, or will be. */
  dutyThen: duty,
  teachers: teachers.default([]),
  /** The class's first week, when that is after the week asked for. */
  beginsOn: z.string().nullable().default(null),
  students: z.array(rosterStudent),
});
export type Roster = z.infer<typeof roster>;

const classCounts = named.extend({ present: z.int(), absent: z.int(), unrecorded: z.int() });

const classSummary = classCounts.extend({ teachers, canEdit: z.boolean() });
export type ClassSummary = z.infer<typeof classSummary>;

const ownReplacedMemo = memoText.omit({ authorId: true, authorName: true }).extend({
  departmentId: z.string(),
  classId: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  nameTag: z.string(),
  weekKey: z.string(),
});
export type OwnReplacedMemo = z.infer<typeof ownReplacedMemo>;

const recordChange = z
  .object({
    attendance: attendance.optional(),
    /** Fills only an unrecorded child. With "unrecorded", clears only the caller's own bulk mark. */
    bulk: z.literal(true).optional(),
    memo: memoField.optional(),
    updatedAt: instantField,
    /** For a write sent again whose `updatedAt` proved to be ahead: the time to count it by. */
    correctedAt: instantField.optional(),
    /** The `memoUpdatedAt` of the text that the writer was looking at. */
    seenMemoUpdatedAt: instantField.nullable().optional(),
    /** Tells editors on one device apart. Each is taken to have seen its own earlier memos. */
    writerId: deviceIdField.optional(),
    /** The texts beside the memo that this one takes in, and so replaces. */
    addedMemoIds: z.array(idField).max(LIMITS.largestPage).optional(),
  })
  .refine(
    (write) => write.attendance !== undefined || write.memo !== undefined,
    'must hold attendance or memo',
  )
  .refine(
    (write) => !write.bulk || write.attendance !== undefined,
    'bulk must come with attendance',
  );

/** A batch checks each of its writes by this, so that a malformed one stops no other. */
export const batchedWrite = recordChange.safeExtend({ id: recordIdField });
export type BatchedWrite = z.input<typeof batchedWrite>;

const classIdList = z
  .string()
  .transform((ids) => ids.split(','))
  .pipe(z.array(idField).max(LIMITS.classesPerChange));

export const recordEndpoints = {
  getRoster: {
    method: 'GET',
    path: '/classes/:id/week/:weekKey',
    summary: "A class's students with that week's records and the week before's",
    reply: roster,
  },
  listRosters: {
    method: 'GET',
    path: '/departments/:id/rosters/:weekKey',
    summary: "Every class's roster for one week, for use without signal",
    query: z.object({
      only: classIdList.optional(),
      /** Only the classes that the caller has now, or had in that week. */
      mine: z.literal('true').optional(),
    }),
    reply: z.object({
      rosters: z.array(roster),
      /** All of that week's classes in order, whichever were asked for. */
      classIds: z.array(z.string()),
    }),
  },
  getOverview: {
    method: 'GET',
    path: '/departments/:id/week/:weekKey',
    summary: "Every class's teachers and counts for one week",
    reply: z.object({ classes: z.array(classSummary) }),
  },
  getAttendance: {
    method: 'GET',
    path: '/departments/:id/attendance',
    summary: "Every class's counts for each Sunday of a period that has a mark, oldest first",
    query: z
      .object({ from: recordedWeekField, to: recordedWeekField })
      .refine(({ from, to }) => from <= to, 'from must not be after to')
      .refine(
        ({ from, to }) => weeksBetween(from, to) < LIMITS.weeksPerPeriod,
        `must span at most ${LIMITS.weeksPerPeriod} Sundays`,
      ),
    reply: z.object({
      weeks: z.array(z.object({ weekKey: z.string(), classes: z.array(classCounts) })),
    }),
  },
  putRecord: {
    method: 'PUT',
    path: '/records/:recordId',
    summary: 'Write attendance or a memo; for each field the latest stamp wins',
    body: recordChange,
    reply: weekRecord,
  },
  putRecords: {
    method: 'POST',
    path: '/records/batch',
    summary: "Several writes in order, each a record's id with the body of its PUT",
    bodyBytes: LIMITS.recordBatchBytes,
    body: z.object({ writes: z.array(z.unknown()).max(LIMITS.writesPerBatch) }),
    reply: z.object({
      results: z.array(z.union([z.object({ record: weekRecord }), errorBody.pick({ code: true })])),
      /** As in `getChanges`. */
      databaseId: z.string(),
    }),
  },
  listMemoVersions: {
    method: 'GET',
    path: '/records/:recordId/versions',
    summary:
      "A memo's earlier texts, newest first: those the caller wrote or replaced, or all for a minister",
    reply: z.object({ versions: z.array(memoText) }),
  },
  deleteMemoVersion: {
    method: 'DELETE',
    path: '/memo-versions/:id',
    summary: 'Delete an overwritten text for good',
    reply: emptyReply,
  },
  listOwnReplacedMemos: {
    method: 'GET',
    path: '/replaced-memos',
    summary: "The caller's latest 50 texts that lost to a concurrent edit and are still shown",
    reply: z.object({ replacedMemos: z.array(ownReplacedMemo) }),
  },
  dismissReplacedMemo: {
    method: 'DELETE',
    path: '/replaced-memos/:id',
    summary: 'As its author or a minister, hide a text that stands beside a memo',
    reply: weekRecord,
  },
  getTimeline: {
    method: 'GET',
    path: '/students/:id/timeline',
    summary: "A student's recorded weeks, newest first",
    query: z.object({
      before: z.union([weekKeyField, z.literal('')]).optional(),
      limit: pageSize(LIMITS.timelinePage),
    }),
    reply: z.object({ entries: z.array(datedRecord), nextBefore: z.string().nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
