import type { AppNotification, Briefing, ReplyOf, RequestOf } from '@ministry-records/core';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useAccount, useMe, useMembership } from '@/hooks/session/account';
import {
  useCall,
  usePages,
  useRead,
  useThisDepartment,
  type Pages,
  type Read,
} from '@/hooks/session/requests';
import { createPollingNotifier, listenForNews } from '@/services/briefings/notifier';
import { onForeground } from '@/services/session/foreground';

export type Thread = ReplyOf<'getBriefing'>;

export const useBriefings = (query: RequestOf<'listBriefings'>['query']): Pages<Briefing> =>
  usePages('listBriefings', { query }, { topic: 'briefings' });

export const useUnreadBriefings = (): Pages<Briefing> => useBriefings({ only: 'unread' });

export const useNotifications = (): Pages<AppNotification> =>
  usePages('listNotifications', {}, { topic: 'briefings' });

export function useNotifier(): void {
  const { queries } = useAccount();
  useEffect(() => listenForNews(createPollingNotifier(onForeground), queries), [queries]);
}

/** A teacher always has a minister, since the last one cannot go. */
export function useIsOnlyMinister(): boolean {
  const options = { topic: 'members', enabled: useMembership().role === 'minister' } as const;
  return useRead('countBriefingRecipients', useThisDepartment(), options).data?.recipients === 0;
}

/** Marks the thread read whenever something new in it comes on screen. */
export function useThread(id: string): Read<'getBriefing'> {
  const thread = useRead('getBriefing', { params: { id } }, { topic: 'briefings', staleTime: 0 });
  const { mutate } = useCall('updateBriefing');
  const showsNews = useIsFocused() && thread.isSuccess && !thread.isFetching && thread.data.unread;
  useEffect(() => {
    if (showsNews) mutate({ params: { id }, body: { read: true } });
  }, [showsNews, mutate, id]);
  return thread;
}

/** Names a department of hers, unless it is the one being shown. */
export function useOtherDepartmentName(departmentId: string): string | undefined {
  const shown = useMembership();
  const other = useMe().memberships.find((it) => it.departmentId === departmentId);
  if (!other || departmentId === shown.departmentId) return undefined;
  return other.churchId === shown.churchId
    ? other.departmentName
    : `${other.churchName} ${other.departmentName}`;
}
