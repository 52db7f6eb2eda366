import type { AppNotification } from '@ministry-records/core';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useReread } from '@/hooks/records/department-refresh';
import { useAccount, useMe, useMembership } from '@/hooks/session/account';
import { useChange, type Change } from '@/hooks/session/mutations';
import { usePages, type Pages } from '@/hooks/session/pages';
import { createPollingNotifier, listenForNews } from '@/services/briefings/notifier';
import { departmentKey } from '@/services/cache/cache-keys';
import { isOpenTo } from '@/services/session/account';
import { onForeground } from '@/services/session/foreground';

const notifier = createPollingNotifier(onForeground);

export function useNotifier(): void {
  const { queries } = useAccount();
  useEffect(() => listenForNews(notifier, queries), [queries]);
}

interface NewsOptions {
  queryKey: QueryKey;
  meta: { topic: 'briefings' };
  /** The notifier rereads news on coming to the foreground. */
  refetchOnWindowFocus: false;
}

/** News comes from all her departments. Its key names them, so one that she loses drops out at once. */
export function useNewsOptions(...rest: unknown[]): NewsOptions {
  const open = useMe()
    .memberships.filter(isOpenTo)
    .map(({ departmentId }) => departmentId);
  const queryKey = departmentKey(useMembership().departmentId, 'news', ...rest, ...open);
  return { queryKey, meta: { topic: 'briefings' }, refetchOnWindowFocus: false };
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

export function useNotifications(): Pages<AppNotification> {
  const { api } = useAccount();
  return usePages(
    'notifications',
    (cursor) => api.call('listNotifications', { query: { cursor } }),
    useNewsOptions('notifications'),
  );
}

export function useReadNotification(): Change<string> {
  const { api } = useAccount();
  return useChange(
    (id: string) => api.call('readNotification', { params: { id } }),
    useReread('briefings'),
  );
}
