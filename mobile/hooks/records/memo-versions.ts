import { hasText, type MemoText } from '@ministry-records/core';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccount, useMe, useMembership } from '@/hooks/session/account';
import type { Loadable } from '@/hooks/session/requests';
import { useWatched } from '@/hooks/session/watched';
import { departmentKey } from '@/services/cache/cache-keys';
import { idOf, stampOf, type RecordTarget } from '@/services/records/write/record-write';
import { Account } from '@/services/session/account';
import { useRecord, useRecords } from './records';

/** One that only this phone has told of has no `authorId`, and cannot be deleted from here. */
function textsOnPhone(
  { store, outbox, work }: Account,
  target: RecordTarget,
  ownName: string,
  withSent: boolean,
): MemoText[] {
  const unsent = outbox.writesTo(target, 'memo');
  const text = (memo: string, authorName: string, writtenAt: string): MemoText => ({
    id: writtenAt + memo,
    memo,
    authorId: '',
    authorName,
    writtenAt,
  });
  const sent = withSent ? work.confirmed.memosOf(target) : [];
  const hers = [...sent, ...unsent].map(({ write }) => text(write.value, ownName, stampOf(write)));
  const known = store.known.get(target.studentId, target.weekKey);
  if (unsent.length === 0 || !known?.memoUpdatedAt) return hers;
  // The server does not know yet that she has replaced its memo.
  return [...hers, text(known.memo, known.memoAuthorName ?? '', known.memoUpdatedAt)];
}

/** The earlier texts that she may have back, newest first: the server's and this phone's. */
export function useMemoVersions(target: RecordTarget): {
  versions: MemoText[];
  query: Loadable;
} {
  const { api, store } = useAccount();
  const { displayName } = useMe();
  const { departmentId, studentId, weekKey } = target;
  const { memo, replacedMemos } = useRecord(studentId, weekKey);
  const revision = useRecords(() => store.known.get(studentId, weekKey)?.revision);
  const query = useQuery({
    queryKey: departmentKey(departmentId, 'versions', weekKey, studentId, revision),
    queryFn: async () =>
      (await api.call('listMemoVersions', { params: { recordId: idOf(target) } })).versions,
    staleTime: 0,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
  const onPhone = useWatched(['answers', 'outbox'], (account) =>
    textsOnPhone(account, target, displayName, query.isError),
  );
  const listed = new Set([memo, ...replacedMemos.map((text) => text.memo)]);
  const versions = [...(query.data ?? []), ...onPhone]
    .filter((text) => hasText(text.memo) && !listed.has(text.memo) && listed.add(text.memo))
    .sort((a, b) => (a.writtenAt < b.writtenAt ? 1 : -1));

  return { versions, query };
}

/** Only its author or a minister hides or deletes a text. */
export function useMayTakeDown(): (text: MemoText) => boolean {
  const { role, userId } = useMembership();
  return ({ authorId }) => authorId === userId || (role === 'minister' && authorId !== '');
}
