import type { Briefing, ReplyOf, RequestOf } from '@ministry-records/core';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAccount, useMembership } from './account';
import { useChange, type Change } from './changes';
import { useDraftSending } from './message-drafts';
import { useNewsOptions, useNewsRefresh } from './notifications';
import { usePages, type Pages } from './pages';
import { requireDepartment } from './rosters';

export type Thread = ReplyOf<'getBriefing'>;

type BoxFilter = Pick<RequestOf<'listBriefings'>['query'], 'status' | 'only' | 'limit'>;

export function useBriefings(filter: BoxFilter): Pages<Briefing> {
  const { api } = useAccount();
  const { departmentId } = useMembership();
  return usePages(
    'briefings',
    (cursor) => api.call('listBriefings', { query: { ...filter, departmentId, cursor } }),
    useNewsOptions('box', filter),
  );
}

/** Marks the thread read whenever something new in it comes on screen. */
export function useThread(id: string): UseQueryResult<Thread> {
  const { api } = useAccount();
  const { departmentId } = useMembership();
  const thread = useQuery({
    ...useNewsOptions('thread', id),
    queryFn: async () =>
      requireDepartment(departmentId, await api.call('getBriefing', { params: { id } })),
    staleTime: 0,
  });
  // Refreshing after a failure too would find the thread unread, and try again without end.
  const { mutate: markRead } = useMutation({
    mutationFn: async () => {
      await api.call('updateBriefing', { params: { id }, body: { read: true } });
    },
    onSuccess: useNewsRefresh(),
  });
  const showsNews = useIsFocused() && thread.isSuccess && !thread.isFetching && thread.data.unread;
  useEffect(() => {
    if (showsNews) markRead();
  }, [showsNews, markRead]);
  return thread;
}

export function useSendBriefing(studentId: string): Change<Pick<Briefing, 'priority' | 'body'>> {
  const { api } = useAccount();
  return useDraftSending(studentId, (body) =>
    api.call('createBriefing', { body: { ...body, studentId } }),
  );
}

export function useAddComment(id: string): Change<{ body: string }> {
  const { api } = useAccount();
  return useDraftSending(id, (body) => api.call('addComment', { params: { id }, body }));
}

export function useSetBriefingStatus(id: string): Change<Briefing['status']> {
  const { api } = useAccount();
  return useChange(
    (status) => api.call('updateBriefing', { params: { id }, body: { status } }),
    useNewsRefresh(),
  );
}
