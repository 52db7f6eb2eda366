import { NEXT_ATTENDANCE, type Attendance } from '@ministry-records/core';
import type { ListedStudent, ShownRoster } from '@/services/records/rosters';
import { useAccount } from './account';
import { useMark, useRecords } from './records';

/** A student's attendance, and a way to move it on to the next state. */
export function useCycleMark(
  roster: ShownRoster,
  student: ListedStudent,
): [Attendance, () => void] {
  const { records } = useAccount();
  const mark = useMark(roster, student);
  const read = (): Attendance => records.view(student.id, roster.weekKey).attendance;
  // Read afresh: a quick second tap can come before the first has been drawn.
  return [useRecords(read), () => mark(NEXT_ATTENDANCE[read()])];
}
