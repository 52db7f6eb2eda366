import type { Topic } from '@ministry-records/core';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { departmentKey } from '@/services/cache/cache-keys';
import { reread } from '@/services/change-poller';
import { useAccount, useMembership } from './account';

/** For after a change: rereads only what it can have touched. */
export function useReread(...topics: Topic[]): () => Promise<void> {
  const { queries } = useAccount();
  return () => reread(queries, topics);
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
