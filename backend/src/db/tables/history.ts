import { boolean, date, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { classDuty, classes, withinDepartment } from './churches';
import { instant } from './columns';
import { aboutStudent } from './records';

// Triggers keep these tables.

/** Every assignment that `class_staff` holds or has held. */
export const staffTerms = pgTable(
  'staff_terms',
  {
    classId: uuid('class_id').notNull(),
    userId: uuid('user_id').notNull(),
    duty: classDuty('duty').notNull(),
    departmentId: uuid('department_id').notNull(),
    assignedAt: instant('assigned_at').notNull(),
    endedAt: instant('ended_at'),
    /** The first and last Sundays that name her, where a minister chose them. */
    firstWeek: date('first_week'),
    lastWeek: date('last_week'),
    /** She ended it herself. */
    givenUp: boolean('given_up').notNull().default(false),
  },
  (table) => [
    index('staff_terms_by_class').on(table.classId),
    index('staff_terms_by_user').on(table.userId),
    withinDepartment('staff_terms_class', [table.classId, table.departmentId], classes).onDelete(
      'cascade',
    ),
  ],
).enableRLS();

/** A placement as it stood before a move or an archiving. */
export const pastPlacements = pgTable(
  'past_placements',
  {
    studentId: uuid('student_id').notNull(),
    firstWeek: date('first_week').notNull(),
    lastWeek: date('last_week').notNull(),
    classId: uuid('class_id').notNull(),
    departmentId: uuid('department_id').notNull(),
    endedAt: instant('ended_at').notNull(),
  },
  (table) => [
    index('past_placements_by_student').on(table.studentId),
    aboutStudent('past_placements_student', table),
  ],
).enableRLS();

/** Only the random id, by which phones know to drop what they hold of her. */
export const erasedStudents = pgTable(
  'erased_students',
  { id: uuid('id').primaryKey(), departmentId: uuid('department_id').notNull() },
  (table) => [index('erased_students_by_department').on(table.departmentId)],
).enableRLS();
