import { boolean, date, integer, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../tables/columns';

export const studentDetails = pgView('student_details', {
  id: uuid('id').notNull(),
  departmentId: uuid('department_id').notNull(),
  classId: uuid('class_id').notNull(),
  name: text('name').notNull(),
  nameTag: text('name_tag').notNull(),
  birthYear: integer('birth_year'),
  guardianNote: text('guardian_note').notNull(),
  archived: boolean('archived').notNull(),
  createdAt: instant('created_at').notNull(),
  firstWeek: date('first_week'),
  classSince: date('class_since'),
  previousClassId: uuid('previous_class_id'),
  earliestFromWeek: date('earliest_from_week'),
  archivedFrom: date('archived_from'),
  markedThisWeek: boolean('marked_this_week').notNull(),
}).existing();
