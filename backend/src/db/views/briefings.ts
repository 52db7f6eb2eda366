import { boolean, pgView, text, uuid } from 'drizzle-orm/pg-core';
import { briefingPriority, briefingStatus } from '../tables';
import { instant } from '../tables/columns';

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
