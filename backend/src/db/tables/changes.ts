import { TOPICS } from '@ministry-records/core';
import { sql } from 'drizzle-orm';
import { bigint, date, pgSchema, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from './columns';

/** No backup holds this schema, so a restored database has a new id and an empty log. */
export const live = pgSchema('live');

export const changes = live
  .table(
    'changes',
    {
      /** The department, or the one user, that it concerns. */
      audience: uuid('audience').notNull(),
      transactionId: bigint('transaction_id', { mode: 'number' })
        .notNull()
        .default(sql`pg_current_xact_id()::text::bigint`),
      topic: text('topic', { enum: TOPICS }).notNull(),
      /** Set when the change is to one record. */
      studentId: uuid('student_id'),
      weekKey: date('week_key'),
      /** Set when the change is to one class's roster. */
      classId: uuid('class_id'),
    },
    (table) => [
      unique('changes_once')
        .on(
          table.audience,
          table.transactionId,
          table.topic,
          table.studentId,
          table.weekKey,
          table.classId,
        )
        .nullsNotDistinct(),
    ],
  )
  .enableRLS();

/** Has one row. */
export const changeLog = live
  .table('change_log', {
    databaseId: uuid('database_id').primaryKey().defaultRandom(),
    prunedBelow: bigint('pruned_below', { mode: 'number' }).notNull().default(0),
    nextPruneBelow: bigint('next_prune_below', { mode: 'number' }).notNull().default(0),
    prunedAt: instant('pruned_at'),
  })
  .enableRLS();
