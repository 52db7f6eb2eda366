import type { NewJoin } from '@ministry-records/core';
import { boolean, date, integer, json, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { briefingPriority, briefingStatus, memberRole } from './tables';
import { instant } from './tables/columns';

// backend/sql defines these views. Only the columns that services read are named here.

export const briefingDetails = pgView('briefing_details', {
  id: uuid('id').notNull(),
  departmentId: uuid('department_id').notNull(),
  studentId: uuid('student_id').notNull(),
  studentName: text('student_name').notNull(),
  nameTag: text('name_tag').notNull(),
  className: text('class_name').notNull(),
  neverRead: boolean('never_read').notNull(),
  authorId: uuid('author_id').notNull(),
  authorName: text('author_name').notNull(),
  priority: briefingPriority('priority').notNull(),
  body: text('body').notNull(),
  status: briefingStatus('status').notNull(),
  createdAt: instant('created_at').notNull(),
  lastCommentAt: instant('last_comment_at'),
  lastCommentBody: text('last_comment_body'),
  openAndUrgent: boolean('open_and_urgent').notNull(),
  activeAt: instant('active_at').notNull(),
  /** Null when the caller has read it all. */
  unreadHasReply: boolean('unread_has_reply'),
}).existing();

export const departmentDetails = pgView('department_details', {
  id: uuid('id').notNull(),
  churchId: uuid('church_id').notNull(),
  name: text('name').notNull(),
  archived: boolean('archived').notNull(),
  pinUpdatedAt: instant('pin_updated_at'),
  pinGuard: text('pin_guard', { enum: ['wrongPins', 'memberRemoved'] }),
  pinIssueId: uuid('pin_issue_id'),
  invitationGuarded: boolean('invitation_guarded').notNull(),
  openBriefingCount: integer('open_briefing_count').notNull(),
  pendingCount: integer('pending_count').notNull(),
  newJoins: json('new_joins').$type<NewJoin[]>().notNull(),
  otherDepartmentNames: text('other_department_names').array().notNull(),
}).existing();

export const memberDetails = pgView('member_details', {
  id: uuid('id').notNull(),
  userId: uuid('user_id').notNull(),
  departmentId: uuid('department_id').notNull(),
  displayName: text('display_name').notNull(),
  email: text('email').notNull(),
  role: memberRole('role').notNull(),
  status: text('status', { enum: ['active', 'pending'] }).notNull(),
  joinedAt: instant('joined_at').notNull(),
  classId: uuid('class_id'),
  className: text('class_name'),
}).existing();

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
