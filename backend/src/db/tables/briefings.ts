import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './accounts';
import { departments, withinDepartment } from './churches';
import { instant } from './columns';
import { students } from './students';

export const briefingPriority = pgEnum('briefing_priority', ['normal', 'urgent']);
export const briefingStatus = pgEnum('briefing_status', ['open', 'closed']);
export const notificationType = pgEnum('notification_type', ['reply', 'newBriefing', 'reminder']);

export const briefings = pgTable(
  'briefings',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    departmentId: uuid('department_id').notNull(),
    studentId: uuid('student_id').notNull(),
    authorId: uuid('author_id')
      .notNull()
      .references(() => users.id),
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
  },
  (table) => [
    index('briefings_box').on(table.departmentId, table.openAndUrgent, table.activeAt, table.id),
    index('briefings_open')
      .on(table.departmentId, table.openAndUrgent, table.activeAt, table.id)
      .where(sql`status = 'open'`),
    index('briefings_by_student').on(table.studentId),
    index('briefings_by_author').on(table.authorId, table.createdAt),
    withinDepartment('briefings_student', [table.studentId, table.departmentId], students).onDelete(
      'cascade',
    ),
  ],
).enableRLS();

export const comments = pgTable(
  'comments',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    /** Orders a thread even when two comments share a millisecond. */
    position: bigint('position', { mode: 'number' }).generatedAlwaysAsIdentity(),
    briefingId: uuid('briefing_id')
      .notNull()
      .references(() => briefings.id, { onDelete: 'cascade' }),
    authorId: uuid('author_id')
      .notNull()
      .references(() => users.id),
    body: text('body').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [
    index('comments_thread').on(table.briefingId, table.position),
    index('comments_by_author').on(table.authorId, table.createdAt),
  ],
).enableRLS();

/** A row lasts until its user reads the thread, so listing these costs nothing for the years read. */
export const unreadBriefings = pgTable(
  'unread_briefings',
  {
    briefingId: uuid('briefing_id')
      .notNull()
      .references(() => briefings.id, { onDelete: 'cascade' }),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    departmentId: uuid('department_id').notNull(),
    /** Whether what is unread includes a comment. */
    hasReply: boolean('has_reply').notNull(),
    // A trigger keeps these two as the briefing has them, so that one index gives the box's order.
    openAndUrgent: boolean('open_and_urgent').notNull(),
    activeAt: instant('active_at').notNull(),
  },
  ({ briefingId, userId, openAndUrgent, activeAt }) => [
    primaryKey({ name: 'unread_briefings_pkey', columns: [briefingId, userId] }),
    index('unread_briefings_box').on(userId, openAndUrgent, activeAt, briefingId),
    index('unread_briefings_replies')
      .on(userId, openAndUrgent, activeAt, briefingId)
      .where(sql`has_reply`),
  ],
).enableRLS();

export const notifications = pgTable(
  'notifications',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    departmentId: uuid('department_id')
      .notNull()
      .references(() => departments.id),
    type: notificationType('type').notNull(),
    refId: uuid('ref_id').notNull(),
    briefingId: uuid('briefing_id')
      .generatedAlwaysAs(sql`case when type <> 'reminder' then ref_id end`)
      .references(() => briefings.id, { onDelete: 'cascade' }),
    /** Set on reminders only. */
    weekKey: date('week_key'),
    createdAt: instant('created_at').notNull(),
    read: boolean('read').notNull().default(false),
  },
  (table) => [
    index('notifications_inbox').on(table.userId, table.createdAt, table.id),
    index('notifications_by_briefing').on(table.briefingId),
    uniqueIndex('notifications_one_reminder').on(table.userId, table.refId, table.weekKey),
  ],
).enableRLS();
