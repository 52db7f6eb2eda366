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
    withinDepartment('briefings_student', [table.studentId, table.departmentId], students),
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
      .references(() => briefings.id),
    authorId: uuid('author_id')
      .notNull()
      .references(() => users.id),
    body: text('body').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  (table) => [index('comments_thread').on(table.briefingId, table.position)],
).enableRLS();

export const briefingReads = pgTable(
  'briefing_reads',
  {
    briefingId: uuid('briefing_id')
      .notNull()
      .references(() => briefings.id),
    userId: uuid('user_id')
      .notNull()
      .references(() => users.id),
    /** The position of the last comment read, or 0 for the briefing alone. */
    readThrough: bigint('read_through', { mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ name: 'briefing_reads_pkey', columns: [table.briefingId, table.userId] }),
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
    /** Set on reminders only. */
    weekKey: date('week_key'),
    createdAt: instant('created_at').notNull(),
    read: boolean('read').notNull().default(false),
  },
  (table) => [
    index('notifications_inbox').on(table.userId, table.createdAt, table.id),
    uniqueIndex('notifications_one_reminder').on(table.userId, table.refId, table.weekKey),
  ],
).enableRLS();
