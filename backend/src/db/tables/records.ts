import { ATTENDANCE_STATES } from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { withinDepartment } from './churches';
import { instant } from './columns';
import { students } from './students';

export const attendance = pgEnum('attendance', ATTENDANCE_STATES);

/** Attendance and memo each keep their own stamp and writer. The class comes from `placements`. */
export const weekRecords = pgTable(
  'week_records',
  {
    studentId: uuid('student_id').notNull(),
    weekKey: date('week_key').notNull(),
    departmentId: uuid('department_id').notNull(),
    attendance: attendance('attendance').notNull().default('unrecorded'),
    attendanceAt: instant('attendance_at'),
    attendanceBy: uuid('attendance_by'),
    attendanceDevice: text('attendance_device'),
    memo: text('memo').notNull().default(''),
    memoAt: instant('memo_at'),
    memoBy: uuid('memo_by'),
    memoDevice: text('memo_device'),
    /** Spares a roster one look-up for each record. */
    hasReplacedMemos: boolean('has_replaced_memos').notNull().default(false),
    /** Fingerprints of the latest writes, by which a replay is known. */
    seenWrites: bigint('seen_writes', { mode: 'bigint' })
      .array()
      .notNull()
      .default(sql`'{}'`),
    revision: bigint('revision', { mode: 'number' }).notNull().default(0),
  },
  (table) => [
    primaryKey({ name: 'week_records_pkey', columns: [table.studentId, table.weekKey] }),
    check('week_records_on_sunday', sql`extract(dow from ${table.weekKey}) = 0`),
    withinDepartment('week_records_student', [table.studentId, table.departmentId], students),
  ],
).enableRLS();

/** A dismissed one loses its text but keeps its row, so that dismissing twice is harmless. */
export const replacedMemos = pgTable(
  'replaced_memos',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    studentId: uuid('student_id').notNull(),
    weekKey: date('week_key').notNull(),
    departmentId: uuid('department_id').notNull(),
    memo: text('memo'),
    authorId: uuid('author_id')
      .notNull()
      .references(() => users.id),
    writtenAt: instant('written_at').notNull(),
  },
  (table) => [
    index('replaced_memos_by_record').on(table.studentId, table.weekKey),
    withinDepartment('replaced_memos_student', [table.studentId, table.departmentId], students),
    foreignKey({
      name: 'replaced_memos_record',
      columns: [table.studentId, table.weekKey],
      foreignColumns: [weekRecords.studentId, weekRecords.weekKey],
    }),
  ],
).enableRLS();
