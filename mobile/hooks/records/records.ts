import {
  tally,
  type Attendance,
  type Away,
  type Tally,
  type WeekKey,
} from '@ministry-records/core';
import { replaceEqualDeep, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef, useSyncExternalStore } from 'react';
import { useAccount } from '@/hooks/session/account';
import { toastFailure } from '@/hooks/ui/error-text';
import { useIsShown } from '@/hooks/ui/shown';
import { ApiError } from '@/services/api/api-error';
import type { RecordBook, RecordView } from '@/services/records/read/record-book';
import type { ShownRoster, StudentOnRoster } from '@/services/records/read/rosters';
import { placeOf, type RosterHeading } from '@/services/records/write/record-editor';
import { watchNothing, type Observable } from '@/services/session/observable';

export { placeOf, type RosterHeading };

/** Renders again only when what `select` gives has changed. What has not keeps its identity. */
export function useWatched<Value>(
  service: Observable,
  select: () => Value,
  watching = true,
): Value {
  const last = useRef<{ select: unknown; version: number; value: Value }>(undefined);
  return useSyncExternalStore(watching ? service.subscribe : watchNothing, () => {
    const version = service.version();
    // React asks several times in one render.
    if (last.current?.select !== select || last.current.version !== version) {
      last.current = { select, version, value: replaceEqualDeep(last.current?.value, select()) };
    }
    return last.current.value;
  });
}

export function useRecords<Value>(select: (records: RecordBook) => Value, watching = true): Value {
  const { records } = useAccount();
  return useWatched(records, () => select(records), watching);
}

export const useRecord = (studentId: string, weekKey: WeekKey): RecordView =>
  useRecords((records) => records.view(studentId, weekKey));

/** The latest memo from before that week. */
export const useCarriedMemo = (studentId: string, weekKey: WeekKey): RecordView | undefined =>
  useRecords((records) => records.carriedMemo(studentId, weekKey));

/** Judged on the weeks before that one. */
export const useAway = (studentId: string, weekKey: WeekKey): Away | null =>
  useRecords((records) => records.away(studentId, weekKey));

// A screen hidden behind another does no counting.

export function useAwayStudents(
  rosters: ShownRoster[] = [],
  beforeWeek: WeekKey,
): (Away & { roster: ShownRoster; student: StudentOnRoster })[] {
  const select = (records: RecordBook): ReturnType<typeof useAwayStudents> =>
    rosters.flatMap((roster) =>
      roster.students.flatMap((student) => {
        const away = records.away(student.id, beforeWeek);
        return away ? [{ ...away, roster, student }] : [];
      }),
    );
  return useRecords(select, useIsShown());
}

/** Each student's attendance, in roster order. */
export const useMarks = (roster: ShownRoster | undefined): Attendance[] =>
  useRecords((records) => (roster ? records.marks(roster) : []), useIsShown());

export const useTallies = (rosters: ShownRoster[] = []): Tally[] =>
  useRecords((records) => rosters.map((roster) => tally(records.marks(roster))), useIsShown());

export const useTally = (roster: ShownRoster | undefined): Tally | undefined =>
  useTallies(roster && [roster])[0];

export function toastDiskFailure(): void {
  toastFailure(new ApiError('storage_failed'));
}

const tellIfFailed = (stored: Promise<boolean>): void =>
  void stored.then((isStored) => isStored || toastDiskFailure());

export function useMark(
  roster: RosterHeading,
  student: StudentOnRoster,
): (mark: Attendance) => void {
  const { editor } = useAccount();
  return (attendance) => tellIfFailed(editor.mark(placeOf(roster, student), attendance));
}

export function useMarkRest(roster: ShownRoster): {
  markRest: () => void;
  undo: () => void;
  markedCount: number;
} {
  const { editor } = useAccount();
  return {
    markRest: () => tellIfFailed(editor.markRest(roster)),
    undo: () => tellIfFailed(editor.undoMarkRest(roster)),
    markedCount: useRecords(() => editor.ownBulkMarks(roster).length),
  };
}

export function useDismissReplacedMemo(): UseMutationResult<void, unknown, string> {
  const { sync } = useAccount();
  return useMutation({ mutationFn: (id) => sync.dismissReplacedMemo(id), onError: toastFailure });
}
