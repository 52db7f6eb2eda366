import { addWeeks, type Student, type WeekKey } from '@ministry-records/core';
import { sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database';
import { evaluate } from './caller';

const zoneOf = (departmentId: string): SQL =>
  sql`(select timezone from caller_departments where department_id = ${departmentId})`;

/** The week that is given, unless it has not begun, or else the department's current one. */
export function begunWeek(tx: Transaction, departmentId: string, week?: WeekKey): Promise<WeekKey> {
  const zone = zoneOf(departmentId);
  return evaluate(tx, 'require_begun', { week: week ?? sql`current_week(${zone})`, zone });
}

/** Next Sunday is allowed, so that a change after the service leaves that day alone. */
export async function requireByNextWeek(
  tx: Transaction,
  departmentId: string,
  week: WeekKey,
): Promise<void> {
  await begunWeek(tx, departmentId, addWeeks(week, -1));
}

/** One Sunday for them all, so that a day which is half marked keeps its count. */
export async function usualSundayOfMove(
  tx: Transaction,
  department: string,
  chosen: Student[],
): Promise<WeekKey> {
  const thisWeek = await begunWeek(tx, department);
  if (chosen.some(({ markedThisWeek }) => markedThisWeek)) return addWeeks(thisWeek, 1);
  // Someone who is restored on a Sunday has come back today.
  if (chosen.every(({ archived }) => archived)) return thisWeek;
  return evaluate(tx, 'usual_from_week', { department });
}
