import { NEXT_ATTENDANCE, type Attendance } from '@ministry-records/core';
import { useRef, useState } from 'react';
import { useAccount } from '@/hooks/session/account';
import type { ShownRoster, StudentOnRoster } from '@/services/records/read/rosters';
import { targetOf } from '@/services/records/write/record-editor';
import { tellIfFailed, useRecords } from './records';

/** A student's attendance, and a way to move it on. `stored` follows a tap a frame later. */
export function useCycleMark(
  roster: ShownRoster,
  student: StudentOnRoster,
): { attendance: Attendance; stored: Attendance; cycle: () => void } {
  const { records, editor } = useAccount();
  const read = (): Attendance => records.view(student.id, roster.weekKey).attendance;
  const stored = useRecords(read);
  const [tapped, setTapped] = useState<Attendance>();
  // A quick second tap can come before the first has been stored, or even drawn.
  const unstored = useRef<Attendance[]>([]);

  function cycle(): void {
    const next = NEXT_ATTENDANCE[unstored.current.at(-1) ?? read()];
    unstored.current.push(next);
    setTapped(next);
    // The toggle is painted first. Storing, sending and counting take longer than a frame.
    setTimeout(() => {
      tellIfFailed(editor.mark(targetOf(roster, student), next));
      unstored.current.shift();
      setTapped(unstored.current.at(-1));
    });
  }

  return { attendance: tapped ?? stored, stored, cycle };
}
