import { ATTENDANCE_STATES } from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
  type ForeignKeyBuilder,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { withinDepartment } from './churches';
import { instant } from './columns';
import { students } from './students';

export const attendance = pgEnum('attendance', ATTENDANCE_STATES);

/** Erasing a student erases every row that is about her. */
export function aboutStudent(
  name: string,
  table: { studentId: AnyPgColumn; departmentId: AnyPgColumn },
): ForeignKeyBuilder {
  return withinDepartment(name, [table.studentId, table.departmentId], students).onDelete(
    'cascade',
  );
}

const recordAddress = {
  studentId: uuid('student_id').notNull(),
  weekKey: date('week_key').notNull(),
  departmentId: uuid('department_id').notNull(),
};

/** Attendance and memo each keep their own stamp and writer. The class comes from `placements`. */
export const weekRecords = pgTable(
  'week_records',
  {
    ...recordAddress,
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
    /** The stamp of a memo that this one's writer had seen, and that a restore had lost. */
    missedMemoAt: instant('missed_memo_at'),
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
    index('week_records_with_memo')
      .on(table.studentId, table.weekKey)
      .where(sql`memo <> ''`),
    index('week_records_present')
      .on(table.studentId, table.weekKey)
      .where(sql`attendance = 'present'`),
    aboutStudent('week_records_student', table),
  ],
).enableRLS();

const overwrittenText = {
  id: uuid('id').primaryKey().defaultRandom(),
  ...recordAddress,
  authorId: uuid('author_id')
    .notNull()
    .references(() => users.id),
  writtenAt: instant('written_at').notNull(),
};

/** A dismissed one loses its text but keeps its row, so that dismissing twice is harmless. */
export const replacedMemos = pgTable(
  'replaced_memos',
  {
    ...overwrittenText,
    memo: text('memo'),
    /** Stored before a record was held to one for each author, so a newer one leaves it alone. */
    staysUntilDismissed: boolean('stays_until_dismissed').notNull().default(false),
  },
  (table) => [
    index('replaced_memos_by_record').on(table.studentId, table.weekKey),
    index('replaced_memos_by_author')
      .on(table.authorId, table.writtenAt)
      .where(sql`memo is not null`),
    aboutStudent('replaced_memos_student', table),
  ],
).enableRLS();

export const memoVersions = pgTable(
  'memo_versions',
  { ...overwrittenText, memo: text('memo').notNull() },
  (table) => [
    index('memo_versions_by_record').on(table.studentId, table.weekKey),
    aboutStudent('memo_versions_student', table),
  ],
).enableRLS();

/** Everyone who has written a record in a department, even if it was overwritten since. */
export const recordWriters = pgTable(
  'record_writers',
  { departmentId: uuid('department_id').notNull(), userId: uuid('user_id').notNull() },
  (table) => [
    primaryKey({ name: 'record_writers_pkey', columns: [table.departmentId, table.userId] }),
  ],
).enableRLS();
