import { addWeeks, wallClockAt, weekKeyAt, type WeekKey } from '@ministry-records/core';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { churches, departments, notifications } from '../db/tables';
import { timeOf } from '../services/time';

const REMINDER_HOUR = 13;

type Church = typeof churches.$inferSelect;

/** This Sunday from 13:00. On weekdays the last one, in case no server was running then. */
function dueWeek(now: number, timezone: string): WeekKey | undefined {
  const { date, hour } = wallClockAt(now, timezone);
  const thisWeek = weekKeyAt(now, timezone);
  if (date !== thisWeek) return addWeeks(thisWeek, -1);
  return hour >= REMINDER_HOUR ? thisWeek : undefined;
}

function remindChurch(context: Context, church: Church, week: WeekKey): Promise<void> {
  return context.db.asOwnerBypassingRowSecurity(async (tx) => {
    // Of several servers, only the one that moves this mark goes on. It moves back too, since a
    // clock that ran ahead will have left it, and reminders, in weeks that are still to come.
    const notYetReminded = sql`${churches.remindedWeek} is distinct from ${week}`;
    const claimed = await tx
      .update(churches)
      .set({ remindedWeek: week })
      .where(and(eq(churches.id, church.id), notYetReminded))
      .returning();
    if (claimed.length === 0) return;

    const itsDepartments = tx
      .select({ id: departments.id })
      .from(departments)
      .where(eq(departments.churchId, church.id));
    await tx
      .delete(notifications)
      .where(
        and(inArray(notifications.departmentId, itsDepartments), ne(notifications.weekKey, week)),
      );

    await tx.execute(sql`
      insert into notifications (user_id, department_id, type, ref_id, week_key, created_at)
      select s.user_id, s.department_id, 'reminder', s.class_id, ${week}, ${timeOf(context)}
      from departments d
      join memberships m on m.department_id = d.id
      join users u on u.id = m.user_id
      join class_staff s on s.user_id = m.user_id and s.department_id = d.id
      where d.church_id = ${church.id} and not d.archived
        and s.duty = 'teacher' and u.reminders_on
        and (m.joined_at at time zone ${church.timezone})::date <= ${week}
        and needs_reminder(s.user_id, s.class_id, ${week})
      on conflict do nothing
    `);
  });
}

/** Reminds each teacher, once a week, of each class of hers that has unrecorded students. */
export async function sendDueReminders(context: Context): Promise<void> {
  const active = await context.db.asOwnerBypassingRowSecurity((tx) =>
    tx.select().from(churches).where(eq(churches.active, true)),
  );
  for (const church of active) {
    const week = dueWeek(context.clock(), church.timezone);
    if (week && week !== church.remindedWeek) await remindChurch(context, church, week);
  }
}
