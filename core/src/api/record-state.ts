import * as z from 'zod';
import { ATTENDANCE_STATES } from '../attendance';
import { hasText } from '../text';
import type { WeekKey } from '../weeks';

// A phone reads its stored answers through these schemas, so a field that is added needs a default.

export const attendance = z.enum(ATTENDANCE_STATES);

/** One of a record's texts other than its memo. An erased account's name is empty. */
export const memoText = z.object({
  id: z.string(),
  memo: z.string(),
  authorId: z.string().default(''),
  authorName: z.string(),
  writtenAt: z.string(),
});
export type MemoText = z.infer<typeof memoText>;

export const recordState = z.object({
  attendance,
  memo: z.string(),
  attendanceUpdatedAt: z.string().nullable(),
  /** Whose "Mark the rest present" the attendance came from, if it was no tap. */
  bulkMarkedBy: z.string().nullable().default(null),
  memoUpdatedAt: z.string().nullable(),
  /** Who last changed the memo, which includes emptying it. */
  memoAuthorName: z.string().nullable().default(null),
  /** Everyone whose words the memo holds, in order. */
  memoWriterNames: z.array(z.string()).default([]),
  /** The standing texts that show beside the memo. */
  replacedMemos: z.array(memoText),
  /** Grows with every change, so that of two answers about one record the newer is known. */
  revision: z.number(),
});
export type RecordState = z.infer<typeof recordState>;

export const BLANK_RECORD: RecordState = {
  attendance: 'unrecorded',
  memo: '',
  attendanceUpdatedAt: null,
  bulkMarkedBy: null,
  memoUpdatedAt: null,
  memoAuthorName: null,
  memoWriterNames: [],
  replacedMemos: [],
  revision: 0,
};

export const datedRecord = recordState.extend({ weekKey: z.string() });
export type DatedRecord = z.infer<typeof datedRecord>;

export const weekRecord = datedRecord.extend({
  id: z.string(),
  studentId: z.string(),
  classId: z.string(),
  departmentId: z.string(),
  updatedBy: z.string(),
  updatedAt: z.string(),
});
export type WeekRecord = z.infer<typeof weekRecord>;

export function recordIdOf(studentId: string, weekKey: WeekKey): string {
  return `${studentId}_${weekKey}`;
}

/** A blank week is left out of the timeline. */
export function isBlank(
  record: Pick<RecordState, 'attendance' | 'memo' | 'replacedMemos'>,
): boolean {
  return (
    record.attendance === 'unrecorded' && !hasText(record.memo) && record.replacedMemos.length === 0
  );
}
