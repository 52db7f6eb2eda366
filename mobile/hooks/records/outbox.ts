import { useWatched } from '@/hooks/session/watched';
import type { FailureCode } from '@/services/api/api-error';
import type { ShownRoster } from '@/services/records/read/rosters';
import type { MemoWrite, QueuedWrite, RecordWrite } from '@/services/records/write/record-write';
import { inDepartment } from '@/services/records/write/unsent-work';

export const useSyncTrouble = (): FailureCode | undefined =>
  useWatched(['sender'], ({ sender }) => sender.trouble);

export const useHasWaitingWrites = (watching: boolean): boolean =>
  useWatched(['outbox'], ({ outbox }) => watching && !outbox.sendable().next().done);

export const useRefusedWrites = (): QueuedWrite[] =>
  useWatched(['outbox'], ({ outbox }) => outbox.refusals());

/** The class that the child has moved to, if this phone knows of one. */
export function useClassMovedTo({ studentId, classId, weekKey }: RecordWrite): string | undefined {
  const holdsHer = (roster: ShownRoster): boolean =>
    roster.weekKey === weekKey &&
    roster.classId !== classId &&
    roster.students.some(({ id }) => id === studentId);
  return useWatched(['answers'], ({ store }) => store.rosters.all().find(holdsHer)?.className);
}

export const useUnsendableDrafts = (): MemoWrite[] =>
  useWatched(['drafts', 'outbox'], ({ drafts }) => drafts.unsendable());

/** Queued and refused writes, memo drafts and message drafts. */
export const useUnsentCount = (departmentId?: string): number =>
  useWatched(['outbox', 'drafts', 'messageDrafts'], ({ work }) =>
    work.count(departmentId ? inDepartment(departmentId) : undefined),
  );
