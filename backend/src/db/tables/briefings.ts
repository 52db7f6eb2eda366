import { sql } from 'drizzle-orm';
import { bigint, boolean, date, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

export const briefingPriority = pgEnum('briefing_priority', ['normal', 'urgent']);
export const briefingStatus = pgEnum('briefing_status', ['open', 'closed']);
export const notificationType = pgEnum('notification_type', ['reply', 'newBriefing', 'reminder']);

export const briefings = pgTable('briefings', {
  id: uuid('id').primaryKey().defaultRandom(),
  departmentId: uuid('department_id').notNull(),
  studentId: uuid('student_id').notNull(),
  authorId: uuid('author_id').notNull(),
  priority: briefingPriority('priority').notNull(),
  body: text('body').notNull(),
  status: briefingStatus('status').notNull().default('open'),
  createdAt: instant('created_at').notNull(),
  lastCommentAt: instant('last_comment_at'),
  openAndUrgent: boolean('open_and_urgent')
    .notNull()
    .generatedAlwaysAs(sql`priority = 'urgent' and status = 'open'`),
  activeAt: instant('active_at')
    .notNull()
    .generatedAlwaysAs(sql`coalesce(last_comment_at, created_at)`),
});

export const comments = pgTable('comments', {
  id: uuid('id').primaryKey().defaultRandom(),
  /** Orders a thread even when two comments share a millisecond. */
  position: bigint('position', { mode: 'number' }).generatedAlwaysAsIdentity(),
  briefingId: uuid('briefing_id').notNull(),
  authorId: uuid('author_id').notNull(),
  body: text('body').notNull(),
  createdAt: instant('created_at').notNull(),
});

/** A row lasts until its user reads the thread, so listing these costs nothing for the years read. */
export const unreadBriefings = pgTable('unread_briefings', {
  briefingId: uuid('briefing_id').notNull(),
  userId: uuid('user_id').notNull(),
  departmentId: uuid('department_id').notNull(),
  /** Whether what is unread includes a comment. */
  hasReply: boolean('has_reply').notNull(),
  // A trigger keeps these two as the briefing has them, so that one index gives the box's order.
  openAndUrgent: boolean('open_and_urgent').notNull(),
  activeAt: instant('active_at').notNull(),
});

export const notifications = pgTable('notifications', {
  id: uuid('id').primaryKey().defaultRandom(),
  userId: uuid('user_id').notNull(),
  departmentId: uuid('department_id').notNull(),
  type: notificationType('type').notNull(),
  refId: uuid('ref_id').notNull(),
  briefingId: uuid('briefing_id').generatedAlwaysAs(
    sql`case when type <> 'reminder' then ref_id end`,
  ),
  /** Set on reminders only. */
  weekKey: date('week_key'),
  createdAt: instant('created_at').notNull(),
  read: boolean('read').notNull().default(false),
});
