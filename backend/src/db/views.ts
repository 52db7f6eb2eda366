import { boolean, integer, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { briefingPriority, briefingStatus, memberRole } from './tables';
import { instant } from './tables/columns';

// The migrations define these views. Only the columns that services read are named here.

export const pinStates = pgView('pin_states', {
  departmentId: uuid('department_id').notNull(),
  issueId: uuid('issue_id').notNull(),
  guard: text('guard'),
}).existing();

export const callerDepartments = pgView('caller_departments', {
  departmentId: uuid('department_id').notNull(),
  timezone: text('timezone').notNull(),
}).existing();

export const departmentDetails = pgView('department_details', {
  id: uuid('id').notNull(),
  churchId: uuid('church_id').notNull(),
  name: text('name').notNull(),
  archived: boolean('archived').notNull(),
  pinUpdatedAt: instant('pin_updated_at'),
  pinGuard: text('pin_guard', { enum: ['wrongPins', 'memberRemoved'] }),
  pendingCount: integer('pending_count').notNull(),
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

export const briefingDetails = pgView('briefing_details', {
  id: uuid('id').notNull(),
  departmentId: uuid('department_id').notNull(),
  studentId: uuid('student_id').notNull(),
  studentName: text('student_name').notNull(),
  authorId: uuid('author_id').notNull(),
  authorName: text('author_name').notNull(),
  priority: briefingPriority('priority').notNull(),
  body: text('body').notNull(),
  status: briefingStatus('status').notNull(),
  createdAt: instant('created_at').notNull(),
  lastCommentAt: instant('last_comment_at'),
  lastCommentBody: text('last_comment_body'),
  pressing: boolean('pressing').notNull(),
  activeAt: instant('active_at').notNull(),
  unopened: boolean('unopened').notNull(),
  hasUnreadComment: boolean('has_unread_comment').notNull(),
}).existing();
