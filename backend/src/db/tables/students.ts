import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { classes, withinDepartment } from './churches';
import { instant } from './columns';

export const EVERY_EARLIER_WEEK = '-infinity';

export const students = pgTable(
  'students',
  {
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
  },
  (table) => [
    unique('students_in_department').on(table.id, table.departmentId),
    index('students_by_class').on(table.classId),
    index('students_by_department').on(table.departmentId),
    withinDepartment('students_class', [table.classId, table.departmentId], classes),
  ],
).enableRLS();

/** The weeks, first and last included, that a student spent in a class. */
export const placements = pgTable(
  'placements',
  {
    studentId: uuid('student_id').notNull(),
    firstWeek: date('first_week').notNull(),
    lastWeek: date('last_week').notNull().default('infinity'),
    classId: uuid('class_id').notNull(),
    departmentId: uuid('department_id').notNull(),
  },
  (table) => [
    primaryKey({ name: 'placements_pkey', columns: [table.studentId, table.firstWeek] }),
    index('placements_by_class').on(table.classId),
    check('placements_in_order', sql`${table.firstWeek} <= ${table.lastWeek}`),
    withinDepartment(
      'placements_student',
      [table.studentId, table.departmentId],
      students,
    ).onDelete('cascade'),
    withinDepartment('placements_class', [table.classId, table.departmentId], classes),
  ],
).enableRLS();
