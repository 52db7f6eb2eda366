import {
  addWeeks,
  BLANK_RECORD,
  hasText,
  type RosterStudent,
  type WeekKey,
} from '@ministry-records/core';
import type { KnownRecords } from '../records/read/known-records';
import type { StudentOnRoster } from '../records/read/rosters';

/** On disk a student has her records as the server sends them, so that each roster stands alone. */
export function withRecords(
  student: StudentOnRoster,
  weekKey: WeekKey,
  known: KnownRecords,
): Omit<RosterStudent, 'earlierMemo' | 'away'> {
  const weekBefore = addWeeks(weekKey, -1);
  const lastWeek = known.get(student.id, weekBefore) ?? BLANK_RECORD;
  const earlier = known.of(student.id).filter((record) => record.weekKey < weekBefore);
  const marks = earlier.filter(({ attendance }) => attendance !== 'unrecorded');
  const present = marks.find(({ attendance }) => attendance === 'present');
  return {
    ...student,
    record: known.get(student.id, weekKey) ?? BLANK_RECORD,
    lastWeek,
    earlierRecord: (!hasText(lastWeek.memo) && earlier.find(({ memo }) => hasText(memo))) || null,
    earlierMarks: marks
      .filter((mark, index) => index < 2 || mark === present)
      .map((mark) => ({ weekKey: mark.weekKey, attendance: mark.attendance })),
  };
}
