import { tally, type Away, type Tally, type WeekKey } from '@ministry-records/core';
import { useState } from 'react';
import { useAccount } from '@/hooks/session/account';
import { useWatched } from '@/hooks/session/watched';
import { toastFailure } from '@/hooks/ui/error-text';
import { useIsShown } from '@/hooks/ui/shown';
import { ApiError } from '@/services/api/api-error';
import type { RecordBook, RecordView } from '@/services/records/read/record-book';
import type { ShownRoster, StudentOnRoster } from '@/services/records/read/rosters';
import type { MemoWrite, QueuedWrite } from '@/services/records/write/record-write';

export function useRecords<Value>(select: (records: RecordBook) => Value, watching = true): Value {
  return useWatched(watching ? ['answers', 'outbox'] : [], ({ records }) => select(records));
}

export const useRecord = (studentId: string, weekKey: WeekKey): RecordView =>
  useRecords((records) => records.view(studentId, weekKey));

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

export const useTallies = (rosters: ShownRoster[] = []): Tally[] =>
  useRecords((records) => rosters.map((roster) => tally(records.marks(roster))), useIsShown());

export const useTally = (roster: ShownRoster | undefined): Tally | undefined =>
  useTallies(roster && [roster])[0];

export function toastDiskFailure(): void {
  toastFailure(new ApiError('storage_failed'));
}

export const tellIfFailed = (stored: Promise<boolean>): void =>
  void stored.then((isStored) => isStored || toastDiskFailure());

/** Undo takes back the last use, for as long as the caller stays mounted. */
export function useMarkRest(roster: ShownRoster): {
  markRest: () => void;
  undo: () => void;
  markedCount: number;
} {
  const { editor, records } = useAccount();
  const [marked, setMarked] = useState<StudentOnRoster[]>([]);
  const recordOf = ({ id }: StudentOnRoster): RecordView => records.view(id, roster.weekKey);
  const stillMarked = useRecords(() => marked.filter((student) => recordOf(student).bulkMarkedBy));
  return {
    markRest: () => {
      const rest = roster.students.filter(
        (student) => recordOf(student).attendance === 'unrecorded',
      );
      setMarked(rest);
      tellIfFailed(editor.markInBulk(roster, rest, 'present'));
    },
    undo: () => tellIfFailed(editor.markInBulk(roster, stillMarked, 'unrecorded')),
    markedCount: stillMarked.length,
  };
}

/** What cannot be saved without her: refused writes, and drafts that the server would refuse. */
export const useNotSaved = (): { refused: QueuedWrite[]; unsendable: MemoWrite[] } =>
  useWatched(['drafts', 'outbox'], ({ outbox, drafts }) => ({
    refused: outbox.refusals(),
    unsendable: drafts.unsendable(),
  }));
