import {
  ATTENDANCE_STATES,
  recordIdOf,
  type BatchedWrite,
  type WeekKey,
} from '@ministry-records/core';
import * as z from 'zod';

// These schemas are the format on the phone's disk. Every later release must still read it.

const recordTarget = z.object({
  departmentId: z.string(),
  classId: z.string(),
  studentId: z.string(),
  studentName: z.string(),
  weekKey: z.string(),
});

/** Which record an edit is for, with enough to name it when the cache is gone. */
export type RecordTarget = z.infer<typeof recordTarget>;

const stampedWrite = recordTarget.extend({
  updatedAt: z.string(),
  /** An earlier stamp, from the server's answer, because the phone's clock was fast. */
  correctedAt: z.string().optional(),
});

const attendanceWrite = stampedWrite.extend({
  field: z.literal('attendance'),
  value: z.enum(ATTENDANCE_STATES),
  bulk: z.literal(true).optional(),
});

export const memoWrite = stampedWrite.extend({
  field: z.literal('memo'),
  value: z.string(),
  seenMemoUpdatedAt: z.string().nullable(),
  /** Shared by memos of which each was written in sight of the one before. */
  writerId: z.string().optional(),
  addedMemoIds: z.array(z.string()).optional(),
});

const recordWrite = z.discriminatedUnion('field', [attendanceWrite, memoWrite]);

export const queuedWrite = z.object({
  id: z.string(),
  /** Its place in the queue. */
  order: z.number(),
  write: recordWrite,
  /** The error code, once the server has refused it for good. */
  refusal: z.string().optional(),
});

export type QueuedWrite = z.infer<typeof queuedWrite>;
export type MemoWrite = z.infer<typeof memoWrite>;
export type RecordWrite = z.infer<typeof recordWrite>;
export type RecordField = RecordWrite['field'];

export interface RecordAddress {
  studentId: string;
  weekKey: WeekKey;
}

/** Picks out what belongs to a department or to some children. */
export type Matcher = (about: { departmentId?: string; studentId: string }) => boolean;

export function idOf({ studentId, weekKey }: RecordAddress): string {
  return recordIdOf(studentId, weekKey);
}

export const fieldIdOf = (write: RecordWrite): string => `${idOf(write)}/${write.field}`;

export function toRequest(write: RecordWrite): BatchedWrite {
  const change =
    write.field === 'memo'
      ? {
          memo: write.value,
          seenMemoUpdatedAt: write.seenMemoUpdatedAt,
          writerId: write.writerId,
          addedMemoIds: write.addedMemoIds,
        }
      : { attendance: write.value, bulk: write.bulk };
  return { id: idOf(write), ...change, updatedAt: write.updatedAt, correctedAt: write.correctedAt };
}

/** The stamp by which a write wins or loses. */
export const stampOf = (write: RecordWrite): string => write.correctedAt ?? write.updatedAt;

export const byStamp = (a: RecordWrite, b: RecordWrite): number =>
  Date.parse(stampOf(a)) - Date.parse(stampOf(b));

/** The same write, counting as made no later than `stamp`. */
export const noLaterThan = (write: RecordWrite, stamp: string | null | undefined): RecordWrite =>
  stamp && stamp < stampOf(write) ? { ...write, correctedAt: stamp } : write;

/** Now, but always later than the values being replaced, whatever the phone's clock says. */
export function stampAfter(replaced: (string | null | undefined)[], now: number): string {
  const floors = replaced.map((stamp) => (stamp ? Date.parse(stamp) + 1 : now));
  return new Date(Math.max(now, ...floors)).toISOString();
}
