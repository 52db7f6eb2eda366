import { idField, type Briefing, type ReplyOf } from '@ministry-records/core';
import { and, desc, eq, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Transaction } from '../db/database';
import { requireMember } from '../db/functions/access';
import { briefings, unreadBriefings } from '../db/tables';
import { briefingDetails } from '../db/views/briefings';
import { evaluate, underRowSecurity, type CallerContext } from './caller';
import { cursorTime, pageOf, readCursor } from './paging';
import type { QueryOf } from './requests';

type BoxQuery = QueryOf<'listBriefings'>;
type BoxColumns = Record<'departmentId' | 'openAndUrgent' | 'activeAt' | 'id', AnyColumn>;

const boxKey = z.tuple([z.boolean(), cursorTime, idField]);

export function toBriefing(row: typeof briefingDetails.$inferSelect): Briefing {
  const { openAndUrgent, activeAt, unreadHasReply, ...briefing } = row;
  return { ...briefing, unread: unreadHasReply !== null, hasUnreadReply: unreadHasReply === true };
}

function boxOrder({ openAndUrgent, activeAt, id }: BoxColumns): SQL[] {
  return [desc(openAndUrgent), desc(activeAt), desc(id)];
}

function onPage(columns: BoxColumns, { departmentId, cursor }: BoxQuery): SQL | undefined {
  const after = readCursor(cursor, boxKey);
  return and(
    departmentId ? eq(columns.departmentId, departmentId) : undefined,
    after && sql`(${columns.openAndUrgent}, ${columns.activeAt}, ${columns.id}) < ${after}`,
  );
}

/** Picks the page from the caller's unread rows, so that no briefing that she has read is visited. */
function amongUnread(tx: Transaction, query: BoxQuery): SQL {
  const { briefingId: id, departmentId, openAndUrgent, activeAt, hasReply } = unreadBriefings;
  const columns = { id, departmentId, openAndUrgent, activeAt };
  const page = tx
    .select({ id })
    .from(unreadBriefings)
    .where(
      and(
        onPage(columns, query),
        query.studentId
          ? sql`(select student_id from briefings where id = ${id}) = ${query.studentId}`
          : undefined,
        query.only === 'unreadReplies' ? sql`${hasReply}` : undefined,
        query.status && sql`(select status from briefings where id = ${id}) = ${query.status}`,
      ),
    )
    .orderBy(...boxOrder(columns))
    .limit(query.limit + 1);
  return page.getSQL();
}

/** Takes a page from each department, since the index gives the box's order only within one. */
function amongAll(tx: Transaction, query: BoxQuery): SQL {
  const page = tx
    .select({ id: briefings.id })
    .from(briefings)
    .where(
      and(
        eq(briefings.departmentId, sql`department`),
        onPage(briefings, query),
        query.studentId ? eq(briefings.studentId, query.studentId) : undefined,
        query.status && eq(briefings.status, query.status),
      ),
    )
    .orderBy(...boxOrder(briefings))
    .limit(query.limit + 1);
  return sql`select id from unnest(my_departments()) department, lateral ${page} page`;
}

export function listBriefings(
  context: CallerContext,
  query: BoxQuery,
): Promise<ReplyOf<'listBriefings'>> {
  const { departmentId, only, limit } = query;
  return underRowSecurity(context, async (tx) => {
    if (departmentId) await evaluate(tx, requireMember({ department: departmentId }));
    const rows = await tx
      .select()
      .from(briefingDetails)
      .where(
        sql`${briefingDetails.id} = any (array(${(only ? amongUnread : amongAll)(tx, query)}))`,
      )
      .orderBy(...boxOrder(briefingDetails))
      .limit(limit + 1);
    const page = pageOf(rows, limit, (row) => [row.openAndUrgent, row.activeAt, row.id]);
    return { briefings: page.items.map(toBriefing), nextCursor: page.nextCursor };
  });
}
