import type { AppNotification } from '@ministry-records/core';
import type { QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onForeground } from '@/services/foreground';
import { createPollingNotifier, listenForNews, newsKey } from '@/services/notifier';
import { useAccount, useMembership } from './account';
import { useChange, type Change } from './changes';
import { usePages, type Pages } from './pages';

const notifier = createPollingNotifier(onForeground);

export function useNotifier(): void {
  const { queries } = useAccount();
  useEffect(() => listenForNews(notifier, queries), [queries]);
}

/** The notifier decides when news is read again, so coming to the foreground asks only once. */
export function useNewsOptions(...rest: unknown[]): {
  queryKey: QueryKey;
  refetchOnWindowFocus: false;
} {
  return { queryKey: newsKey(useMembership().departmentId, ...rest), refetchOnWindowFocus: false };
}

export function useNewsRefresh(): () => Promise<void> {
  const { queries } = useAccount();
  const { queryKey } = useNewsOptions();
  return () => queries.invalidateQueries({ queryKey });
}

export function useNotifications(): Pages<AppNotification> {
  const { api } = useAccount();
  const { departmentId } = useMembership();
  return usePages(
    'notifications',
    (cursor) => api.call('listNotifications', { query: { departmentId, cursor } }),
    useNewsOptions('notifications'),
  );
}

export function useReadNotification(): Change<string> {
  const { api } = useAccount();
  return useChange(
    (id: string) => api.call('readNotification', { params: { id } }),
    useNewsRefresh(),
  );
}
