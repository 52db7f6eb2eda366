import type { Topic } from '@ministry-records/core';
import type { Query } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount, useMembership } from '@/hooks/session/account';
import { departmentKey, parseKey } from '@/services/cache/cache-keys';
import { reread } from '@/services/records/sync/reread';

const isRoster = ({ queryKey }: Query): boolean => parseKey(queryKey).kind.startsWith('roster');

/** For after a change: rereads what it can have touched. The server tells which rosters those are. */
export function useReread(...topics: Topic[]): () => Promise<void> {
  const { queries, poller } = useAccount();
  return () => {
    if (topics.includes('rosters')) void poller.pollAfresh();
    return reread(queries, topics, isRoster);
  };
}

/** For a pull: rereads all that is on screen about the department. */
export function useDepartmentRefresh(): () => Promise<void> {
  const account = useAccount();
  const { departmentId } = useMembership();
  return useCallback(async () => {
    await Promise.all([
      account.rereadMe(),
      account.queries.invalidateQueries({ queryKey: departmentKey(departmentId) }),
    ]);
  }, [account, departmentId]);
}

/** A tab stays mounted, so coming back to it has to ask for what has gone stale. */
export function useRefreshOnFocus(): void {
  const { queries } = useAccount();
  const { departmentId } = useMembership();
  useFocusEffect(
    useCallback(() => {
      void queries.refetchQueries(
        { queryKey: departmentKey(departmentId), type: 'active', stale: true },
        { cancelRefetch: false },
      );
    }, [queries, departmentId]),
  );
}
