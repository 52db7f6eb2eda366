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
    index('week_records_with_other_texts')
      .on(table.departmentId)
      .where(sql`has_replaced_memos`),
    aboutStudent('week_records_student', table),
  ],
).enableRLS();

/** Each edit of a memo, the latest included. */
export const memoTexts = pgTable(
  'memo_texts',
  {
    /** Made from the edit, so that it is the same when that is sent again after a restore. */
    id: uuid('id').primaryKey(),
    /** The order of arrival, which settles equal stamps. */
    position: bigint('position', { mode: 'number' }).generatedAlwaysAsIdentity(),
    ...recordAddress,
    /** Null once deleted or pushed out. The row goes on saying what the edit replaced. */
    memo: text('memo'),
    authorId: uuid('author_id').notNull(),
    /** With the author, this names the writer. Null where that is unknown. */
    device: text('device'),
    /** Everyone whose words it holds, in order. */
    writerIds: uuid('writer_ids').array().notNull(),
    /** The stamp that it counts by, and the one that its writer gave it. */
    writtenAt: instant('written_at').notNull(),
    sentAt: instant('sent_at'),
    /** The stamp of the text that was in her field, if that had not arrived. */
    awaitedAt: instant('awaited_at'),
    addedIds: uuid('added_ids').array(),
    /** Who replaced or hid it. Empty while it stands. */
    replacedBy: uuid('replaced_by').array().notNull(),
  },
  (table) => [
    index('memo_texts_by_record').on(table.studentId, table.weekKey),
    aboutStudent('memo_texts_student', table),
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
