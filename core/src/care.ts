import type { Attendance } from './attendance';
import type { WeekKey } from './weeks';

export interface WeekMark {
  weekKey: WeekKey;
  attendance: Attendance;
}

export interface Away {
  lastPresentWeek: WeekKey | null;
}

/** A child is away when her last two marked Sundays were both absent. Give the newest first. */
export function awayAfter(weeks: WeekMark[]): Away | null {
  const marked = weeks.filter(({ attendance }) => attendance !== 'unrecorded');
  if (marked[0]?.attendance !== 'absent' || marked[1]?.attendance !== 'absent') return null;
  const lastPresent = marked.find(({ attendance }) => attendance === 'present');
  return { lastPresentWeek: lastPresent?.weekKey ?? null };
}
