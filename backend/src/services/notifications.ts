import { idField, type ReplyOf } from '@ministry-records/core';
import { and, desc, eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import { requireMember } from '../db/functions/access';
import { notifications } from '../db/tables';
import { underRowSecurity, evaluate, type CallerContext } from './caller';
import { cursorTime, pageOf, readCursor } from './paging';
import { firstOrRefuse } from './refusal';
import type { QueryOf } from './requests';

const inboxKey = z.tuple([cursorTime, idField]);

const subjectName = sql<string>`case notifications.type
  when 'reminder' then (select name from classes where id = notifications.ref_id)
  else (select student_name from briefing_details where id = notifications.ref_id)
end`;

export function listNotifications(
  context: CallerContext,
  query: QueryOf<'listNotifications'>,
): Promise<ReplyOf<'listNotifications'>> {
  const after = readCursor(query.cursor, inboxKey);
  const { id, type, refId, departmentId, weekKey, createdAt, read } = notifications;
  return underRowSecurity(context, async (tx) => {
    if (query.departmentId) await evaluate(tx, requireMember({ department: query.departmentId }));
    const rows = await tx
      .select({ id, type, refId, departmentId, subjectName, weekKey, createdAt, read })
      .from(notifications)
      .where(
        and(
          query.departmentId ? eq(departmentId, query.departmentId) : undefined,
          after && sql`(${createdAt}, ${id}) < ${after}`,
        ),
      )
      .orderBy(desc(createdAt), desc(id))
      .limit(query.limit + 1);
    const { items, nextCursor } = pageOf(rows, query.limit, (row) => [row.createdAt, row.id]);
    return { notifications: items, nextCursor };
  });
}

export async function readNotification(context: CallerContext, id: string): Promise<void> {
  const marked = await underRowSecurity(context, (tx) =>
    tx.update(notifications).set({ read: true }).where(eq(notifications.id, id)).returning(),
  );
  firstOrRefuse(marked);
}
