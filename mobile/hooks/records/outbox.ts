import type { OwnReplacedMemo } from '@ministry-records/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useAccount, useMe, useMembership } from '@/hooks/session/account';
import type { FailureCode } from '@/services/api/api-error';
import type { MessageDraft } from '@/services/briefings/message-drafts';
import { LOST_MEMOS_KEY, TOLD_MEMOS_KEY } from '@/services/cache/cache-keys';
import type { ShownRoster } from '@/services/records/read/rosters';
import type { MemoWrite, QueuedWrite, RecordWrite } from '@/services/records/write/record-write';
import { inDepartment } from '@/services/records/write/unsent-work';
import { isOpenTo } from '@/services/session/account';
import { useWatched } from './records';

export function useSyncTrouble(): FailureCode | undefined {
  const { sender } = useAccount();
  return useWatched(sender, () => sender.trouble);
}

export function useHasWaitingWrites(watching: boolean): boolean {
  const { outbox } = useAccount();
  return useWatched(outbox, () => watching && !outbox.sendable().next().done);
}

export function useRefusedWrites(): QueuedWrite[] {
  const { outbox } = useAccount();
  return useWatched(outbox, () => outbox.refusals());
}

/** The class that the child has moved to, if this phone knows of one. */
export function useClassMovedTo({ studentId, classId, weekKey }: RecordWrite): string | undefined {
  const { store } = useAccount();
  const holdsHer = (roster: ShownRoster): boolean =>
    roster.weekKey === weekKey &&
    roster.classId !== classId &&
    roster.students.some(({ id }) => id === studentId);
  return useWatched(store, () => store.rosters.all().find(holdsHer)?.className);
}

export function useUnsendableDrafts(): MemoWrite[] {
  const { drafts, editor } = useAccount();
  return useWatched(editor, () => drafts.unsendable());
}

/** Queued and refused writes, memo drafts and message drafts. */
export function useUnsentCount(departmentId?: string): number {
  const { work, editor } = useAccount();
  const count = (): number => work.count(departmentId ? inDepartment(departmentId) : undefined);
  useWatched(work.messageDrafts, count);
  return useWatched(editor, count);
}

export type ListedDraft = Omit<MessageDraft, 'about'> &
  NonNullable<MessageDraft['about']> & { subjectId: string };

/** The shown department's drafts of briefings and of comments. */
export function useBriefingDrafts(): ListedDraft[] {
  const { messageDrafts } = useAccount();
  const { departmentId } = useMembership();
  return useWatched(messageDrafts, () =>
    messageDrafts
      .all(inDepartment(departmentId))
      .flatMap(([subjectId, { about, ...draft }]) =>
        about ? [{ ...about, ...draft, subjectId }] : [],
      ),
  );
}

/** Her texts that lost to a colleague's, until she says that she has seen each. */
export function useLostMemos(): { lost: OwnReplacedMemo[]; acknowledge: (id: string) => void } {
  const { api, queries } = useAccount();
  const open = useMe().memberships.filter(isOpenTo);
  const { data: all = [] } = useQuery({
    queryKey: LOST_MEMOS_KEY,
    queryFn: async () => (await api.call('listOwnReplacedMemos', {})).replacedMemos,
    staleTime: Infinity,
    meta: { topic: 'records' },
  });
  const { data: told = [] } = useQuery<string[]>({ queryKey: TOLD_MEMOS_KEY, queryFn: skipToken });
  return {
    lost: all.filter(
      ({ id, departmentId }) =>
        !told.includes(id) && open.some((held) => held.departmentId === departmentId),
    ),
    acknowledge: (id) => queries.setQueryData(TOLD_MEMOS_KEY, [...told, id]),
  };
}
