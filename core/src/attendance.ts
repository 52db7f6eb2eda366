export const ATTENDANCE_STATES = ['unrecorded', 'present', 'absent'] as const;

export type Attendance = (typeof ATTENDANCE_STATES)[number];

export type Tally = Record<Attendance, number>;

export const NEXT_ATTENDANCE: Record<Attendance, Attendance> = {
  unrecorded: 'present',
  present: 'absent',
  absent: 'unrecorded',
};

export function tally(marks: Iterable<Attendance>): Tally {
  const counts: Tally = { present: 0, absent: 0, unrecorded: 0 };
  for (const mark of marks) counts[mark] += 1;
  return counts;
}

export function sumTallies(tallies: Tally[]): Tally {
  const sum = (mark: Attendance): number => tallies.reduce((all, counts) => all + counts[mark], 0);
  return { present: sum('present'), absent: sum('absent'), unrecorded: sum('unrecorded') };
}

export function progress(counts: Tally): { recorded: number; total: number } {
  const recorded = counts.present + counts.absent;
  return { recorded, total: recorded + counts.unrecorded };
}

/** A whole percentage, or null while nothing is recorded. */
export function attendanceRate(counts: Tally): number | null {
  const { recorded } = progress(counts);
  return recorded === 0 ? null : Math.round((counts.present * 100) / recorded);
}
