import { idField } from '@ministry-records/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { notifications } from '../db/tables';
import { evaluate, underRowSecurity } from './caller';
import { cursorTime, pageOf, readCursor } from './paging';
import { firstOrRefuse } from './refusal';
import type { Service } from './requests';

const inboxKey = z.tuple([cursorTime, idField]);

const ofBriefing = (column: string): SQL =>
  sql.raw(`(select ${column} from briefing_details where id = notifications.briefing_id)`);

const subject = {
  subjectName: sql<string>`coalesce(
    ${ofBriefing('student_name')}, (select name from classes where id = notifications.ref_id)
  )`,
  nameTag: sql<string>`coalesce(${ofBriefing('name_tag')}, '')`,
  urgent: sql<boolean>`coalesce(${ofBriefing('open_and_urgent')}, false)`,
};

/** A reminder goes once it is dealt with, or when the next Sunday comes. */
const isCurrent = sql`(type <> 'reminder' or (needs_reminder(user_id, ref_id, week_key) and (
  select clock_now() < end_of(week_key + 6, d.timezone) from caller_departments d
  where d.department_id = notifications.department_id
)))`;

export const listNotifications: Service<'listNotifications'> = (context, { query }) => {
  const after = readCursor(query.cursor, inboxKey);
  const { id, type, refId, departmentId, weekKey, createdAt, read } = notifications;
  return underRowSecurity(context, async (tx) => {
    if (query.departmentId)
      await evaluate(tx, 'require_member', { department: query.departmentId });
    const rows = await tx
      .select({ id, type, refId, departmentId, ...subject, weekKey, createdAt, read })
      .from(notifications)
      .where(
        and(
          query.departmentId ? eq(departmentId, query.departmentId) : undefined,
          isCurrent,
          after && sql`(${createdAt}, ${id}) < ${after}`,
        ),
      )
      .orderBy(desc(createdAt), desc(id))
      .limit(query.limit + 1);
    const { items, nextCursor } = pageOf(rows, query.limit, (row) => [row.createdAt, row.id]);
    return { notifications: items, nextCursor };
  });
};

export const readNotification: Service<'readNotification'> = async (context, { params }) => {
  const marked = await underRowSecurity(context, (tx) =>
    tx.update(notifications).set({ read: true }).where(eq(notifications.id, params.id)).returning(),
  );
  firstOrRefuse(marked);
};
