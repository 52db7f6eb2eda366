import { ATTENDANCE_STATES } from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import { bigint, boolean, date, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const attendance = pgEnum('attendance', ATTENDANCE_STATES);

/** Attendance and memo each keep their own stamp and writer. The class comes from `placements`. */
export const weekRecords = pgTable('week_records', {
  studentId: uuid('student_id').notNull(),
  weekKey: date('week_key').notNull(),
  departmentId: uuid('department_id').notNull(),
  attendance: attendance('attendance').notNull().default('unrecorded'),
  /** These three are about the latest tap, even while a bulk mark gives the attendance. */
  attendanceAt: instant('attendance_at'),
  attendanceBy: uuid('attendance_by'),
  attendanceDevice: text('attendance_device'),
  bulkAt: instant('bulk_at'),
  bulkBy: uuid('bulk_by'),
  memo: text('memo').notNull().default(''),
  memoAt: instant('memo_at'),
  memoBy: uuid('memo_by'),
  memoDevice: text('memo_device'),
  /** Those of the memo's row in `memo_texts`. */
  memoWriters: uuid('memo_writers').array(),
  /** Spares a roster one look-up for each record. */
  hasReplacedMemos: boolean('has_replaced_memos').notNull().default(false),
  /** Fingerprints of the latest writes, by which a replay is known. */
  seenWrites: bigint('seen_writes', { mode: 'bigint' })
    .array()
    .notNull()
    .default(sql`'{}'`),
  revision: bigint('revision', { mode: 'number' }).notNull().default(0),
});
