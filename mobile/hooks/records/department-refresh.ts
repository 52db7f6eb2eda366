import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useAccount, useMembership } from '@/hooks/session/account';
import { departmentKey } from '@/services/cache/cache-keys';

/** For a pull: rereads all that is on screen about the department. */
export function useDepartmentRefresh(): () => Promise<unknown> {
  const account = useAccount();
  const { departmentId } = useMembership();
  const queryKey = departmentKey(departmentId);
  return () => Promise.all([account.rereadMe(), account.queries.invalidateQueries({ queryKey })]);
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
