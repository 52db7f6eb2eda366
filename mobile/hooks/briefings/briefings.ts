import type { Briefing, ReplyOf, RequestOf } from '@ministry-records/core';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useReread } from '@/hooks/records/department-refresh';
import { useAccount, useMembership } from '@/hooks/session/account';
import { useChange, type Change } from '@/hooks/session/mutations';
import { usePages, type Pages } from '@/hooks/session/pages';
import { useNewsOptions } from './notifications';

export type Thread = ReplyOf<'getBriefing'>;

export const BOX_FILTERS = ['open', 'closed', 'unread'] as const;
export type BoxFilter = (typeof BOX_FILTERS)[number];

export function useBriefings(query: RequestOf<'listBriefings'>['query']): Pages<Briefing> {
  const { api } = useAccount();
  return usePages(
    'briefings',
    (cursor) => api.call('listBriefings', { query: { ...query, cursor } }),
    useNewsOptions('box', query),
  );
}

export const useUnreadBriefings = (): Pages<Briefing> => useBriefings({ only: 'unread' });

/** A teacher always has a minister, since the last one cannot go. */
export function useIsOnlyMinister(): boolean {
  const { api } = useAccount();
  const { departmentId: id, role } = useMembership();
  const { data } = useQuery({
    ...useNewsOptions('recipients'),
    queryFn: () => api.call('countBriefingRecipients', { params: { id } }),
    meta: { topic: 'members' },
    enabled: role === 'minister',
  });
  return data?.recipients === 0;
}

/** Marks the thread read whenever something new in it comes on screen. */
export function useThread(id: string): UseQueryResult<Thread> {
  const { api } = useAccount();
  const thread = useQuery({
    ...useNewsOptions('thread', id),
    queryFn: () => api.call('getBriefing', { params: { id } }),
    staleTime: 0,
  });
  // Refreshing after a failure too would find the thread unread, and try again without end.
  const { mutate: markRead } = useMutation({
    mutationFn: async () => {
      await api.call('updateBriefing', { params: { id }, body: { read: true } });
    },
    onSuccess: useReread('briefings'),
  });
  const showsNews = useIsFocused() && thread.isSuccess && !thread.isFetching && thread.data.unread;
  useEffect(() => {
    if (showsNews) markRead();
  }, [showsNews, markRead]);
  return thread;
}

export function useSetBriefingStatus(id: string): Change<Briefing['status']> {
  const { api } = useAccount();
  return useChange(
    (status) => api.call('updateBriefing', { params: { id }, body: { status } }),
    useReread('briefings', 'members'),
  );
}
