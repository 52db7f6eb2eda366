import { addWeeks, wallClockAt, weekKeyAt, type WeekKey } from '@ministry-records/core';
import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { churches } from '../db/tables';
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
    // Of several servers, only the one that moves this mark goes on.
    const notYetReminded = or(isNull(churches.remindedWeek), lt(churches.remindedWeek, week));
    const claimed = await tx
      .update(churches)
      .set({ remindedWeek: week })
      .where(and(eq(churches.id, church.id), notYetReminded))
      .returning();
    if (claimed.length === 0) return;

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
        and exists (
          select from placements p
          left join week_records r on r.student_id = p.student_id and r.week_key = ${week}
          where p.class_id = s.class_id and ${week} between p.first_week and p.last_week
            and coalesce(r.attendance, 'unrecorded') = 'unrecorded'
        )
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
