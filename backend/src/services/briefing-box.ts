import { idField, type Briefing, type ReplyOf } from '@ministry-records/core';
import { and, desc, eq, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Transaction } from '../db/database';
import { requireMember } from '../db/functions/access';
import { unreadBriefings } from '../db/tables';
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
        query.only === 'unreadReplies' ? sql`${hasReply}` : undefined,
        query.status && sql`(select status from briefings where id = ${id}) = ${query.status}`,
      ),
    )
    .orderBy(...boxOrder(columns))
    .limit(query.limit + 1);
  return sql`${briefingDetails.id} = any (array${page})`;
}

export function listBriefings(
  context: CallerContext,
  query: BoxQuery,
): Promise<ReplyOf<'listBriefings'>> {
  const { departmentId, status, only, limit } = query;
  return underRowSecurity(context, async (tx) => {
    if (departmentId) await evaluate(tx, requireMember({ department: departmentId }));
    const rows = await tx
      .select()
      .from(briefingDetails)
      .where(
        only
          ? amongUnread(tx, query)
          : and(onPage(briefingDetails, query), status && eq(briefingDetails.status, status)),
      )
      .orderBy(...boxOrder(briefingDetails))
      .limit(limit + 1);
    const page = pageOf(rows, limit, (row) => [row.openAndUrgent, row.activeAt, row.id]);
    return { briefings: page.items.map(toBriefing), nextCursor: page.nextCursor };
  });
}
