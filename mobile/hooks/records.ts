import {
  addWeeks,
  tally,
  type Attendance,
  type Roster,
  type RosterStudent,
  type Tally,
} from '@ministry-records/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { ApiError } from '@/services/api/api-error';
import { watchNothing } from '@/services/observable';
import type { RecordBook, RecordView } from '@/services/records/record-book';
import type { RecordPlace } from '@/services/records/record-write';
import { useAccount } from './account';
import { toastFailure } from './messages';

export type RosterHeading = Pick<Roster, 'departmentId' | 'classId' | 'weekKey'>;

export function placeOf(roster: RosterHeading, student: RosterStudent): RecordPlace {
  const { departmentId, classId, weekKey } = roster;
  return { departmentId, classId, weekKey, studentId: student.id, studentName: student.name };
}

export function thisWeekOf(
  records: RecordBook,
  roster: RosterHeading,
  student: RosterStudent,
): RecordView {
  return records.view({ studentId: student.id, weekKey: roster.weekKey }, student.record);
}

export function lastWeekOf(
  records: RecordBook,
  roster: RosterHeading,
  student: RosterStudent,
): RecordView {
  const weekKey = addWeeks(roster.weekKey, -1);
  return records.view({ studentId: student.id, weekKey }, student.lastWeek);
}

/** Renders again only when what `select` gives has changed, compared one level deep. */
export function useRecords<Selected>(
  select: (records: RecordBook) => Selected,
  watching = true,
): Selected {
  const { records } = useAccount();
  const selectStably = useShallow(select);
  return useSyncExternalStore(watching ? records.subscribe : watchNothing, () =>
    selectStably(records),
  );
}

/** React asks for a snapshot several times in one render. */
function oncePerChange<Selected>(select: (records: RecordBook) => Selected): typeof select {
  let last: { version: number; selected: Selected } | undefined;
  return (records) => {
    const version = records.version();
    if (last?.version !== version) last = { version, selected: select(records) };
    return last.selected;
  };
}

/** Each student's attendance, in roster order. A screen hidden behind another does no counting. */
export function useMarks(roster: Roster | undefined): Attendance[] {
  const select = useMemo(
    () =>
      oncePerChange(
        (records) =>
          roster?.students.map((student) => thisWeekOf(records, roster, student).attendance) ?? [],
      ),
    [roster],
  );
  return useRecords(select, useIsFocused());
}

export function useTally(roster: Roster | undefined): Tally | undefined {
  const marks = useMarks(roster);
  return roster && tally(marks);
}

export function toastDiskFailure(): void {
  toastFailure(new ApiError('storage_failed'));
}

export async function markStudent(
  records: RecordBook,
  roster: RosterHeading,
  student: RosterStudent,
  attendance: Attendance,
): Promise<void> {
  if (!(await records.mark(placeOf(roster, student), student.record, attendance)))
    toastDiskFailure();
}

export function useDismissReplacedMemo(): UseMutationResult<void, unknown, string> {
  const { api, records } = useAccount();
  return useMutation({
    mutationFn: async (id: string) =>
      records.confirm(await api.call('dismissReplacedMemo', { params: { id } })),
    onError: toastFailure,
  });
}
