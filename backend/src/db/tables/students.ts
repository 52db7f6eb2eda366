import { ATTENDANCE_STATES } from '@ministry-records/core';
import { bigint, boolean, date, integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const EVERY_EARLIER_WEEK = '-infinity';

export const students = pgTable('students', {
  id: uuid('id').primaryKey().defaultRandom(),
  departmentId: uuid('department_id').notNull(),
  /** The present class, or an archived student's last. Rosters come from `placements`. */
  classId: uuid('class_id').notNull(),
  name: text('name').notNull(),
  /** Tells namesakes in one department apart. Empty for everyone else. */
  nameTag: text('name_tag').notNull().default(''),
  birthYear: integer('birth_year'),
  guardianNote: text('guardian_note').notNull().default(''),
  archived: boolean('archived').notNull().default(false),
  createdAt: instant('created_at').notNull(),
  /** Orders students who were added in the same millisecond. */
  position: bigint('position', { mode: 'number' }).generatedAlwaysAsIdentity(),
});

/** The weeks, first and last included, that a student spent in a class. */
export const placements = pgTable('placements', {
  studentId: uuid('student_id').notNull(),
  firstWeek: date('first_week').notNull(),
  lastWeek: date('last_week').notNull().default('infinity'),
  classId: uuid('class_id').notNull(),
  departmentId: uuid('department_id').notNull(),
});

export const weekRecords = pgTable('week_records', {
  studentId: uuid('student_id').notNull(),
  weekKey: date('week_key').notNull(),
  attendance: pgEnum('attendance', ATTENDANCE_STATES)('attendance').notNull(),
});
