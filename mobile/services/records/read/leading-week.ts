import { progress, type Tally } from '@ministry-records/core';

const MONDAY = 6;

export function sumTallies(tallies: Tally[]): Tally {
  const sum = (mark: keyof Tally): number => tallies.reduce((all, counts) => all + counts[mark], 0);
  return { present: sum('present'), absent: sum('absent'), unrecorded: sum('unrecorded') };
}

/**
 * Whether the Sunday that someone has in mind is the one just gone: for a minister on every
 * weekday, and for a teacher on Monday and until it is all recorded.
 */
export function leadsWithLastSunday(
  role: 'teacher' | 'minister',
  daysToSunday: number,
  lastSunday: Tally | undefined,
): boolean {
  if (daysToSunday === 0 || (lastSunday && progress(lastSunday).total === 0)) return false;
  return role === 'minister' || daysToSunday === MONDAY || Boolean(lastSunday?.unrecorded);
}
