import { idField, type Briefing } from '@ministry-records/core';
import { and, desc, eq, sql, type AnyColumn, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import type { Transaction } from '../db/database';
import { briefings, unreadBriefings } from '../db/tables';
import { briefingDetails } from '../db/views';
import { evaluate, underRowSecurity } from './caller';
import { cursorTime, pageOf, readCursor } from './paging';
import type { QueryOf, Service } from './requests';

type BoxColumns = Record<'openAndUrgent' | 'activeAt' | 'id', AnyColumn>;

const boxKey = z.tuple([z.boolean(), cursorTime, idField]);

export function toBriefing(row: typeof briefingDetails.$inferSelect): Briefing {
  const { openAndUrgent, activeAt, unreadHasReply, ...briefing } = row;
  return { ...briefing, unread: unreadHasReply !== null, hasUnreadReply: unreadHasReply === true };
}

function boxOrder({ openAndUrgent, activeAt, id }: BoxColumns): SQL[] {
  return [desc(openAndUrgent), desc(activeAt), desc(id)];
}

/** The ids of a page. Unread ones come from her own rows, so that nothing that she has read is visited. */
function idsOnPage(tx: Transaction, query: QueryOf<'listBriefings'>): SQL {
  const { departmentId, studentId, status, only } = query;
  const table = only ? unreadBriefings : briefings;
  const id = only ? unreadBriefings.briefingId : briefings.id;
  const its = (column: AnyColumn): SQL | AnyColumn =>
    only ? sql`(select ${column} from briefings where id = ${id})` : column;
  const after = readCursor(query.cursor, boxKey);
  const isWanted = and(
    only ? undefined : eq(table.departmentId, sql`department`),
    departmentId ? eq(table.departmentId, departmentId) : undefined,
    studentId ? sql`${its(briefings.studentId)} = ${studentId}` : undefined,
    status && sql`${its(briefings.status)} = ${status}`,
    only === 'unreadReplies' ? sql`has_reply` : undefined,
    after && sql`(${table.openAndUrgent}, ${table.activeAt}, ${id}) < ${after}`,
  );
  const order = boxOrder({ ...table, id });
  const page = tx
    .select({ id })
    .from(table)
    .where(isWanted)
    .orderBy(...order)
    .limit(query.limit + 1);
  // A page is taken from each department, since the index gives the box's order only within one.
  return only
    ? page.getSQL()
    : sql`select id from unnest(my_departments()) department, lateral ${page} page`;
}

export const listBriefings: Service<'listBriefings'> = (context, { query }) => {
  const { departmentId, limit } = query;
  return underRowSecurity(context, async (tx) => {
    if (departmentId) await evaluate(tx, 'require_member', { department: departmentId });
    const rows = await tx
      .select()
      .from(briefingDetails)
      .where(sql`${briefingDetails.id} = any (array(${idsOnPage(tx, query)}))`)
      .orderBy(...boxOrder(briefingDetails))
      .limit(limit + 1);
    const page = pageOf(rows, limit, (row) => [row.openAndUrgent, row.activeAt, row.id]);
    return { briefings: page.items.map(toBriefing), nextCursor: page.nextCursor };
  });
};
