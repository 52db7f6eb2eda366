import type { Department, NewJoin, ReplyOf, RequestOf } from '@ministry-records/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useDepartmentRefresh, useReread } from '@/hooks/records/department-refresh';
import { useAccount, useMembership } from '@/hooks/session/account';
import { useChange, useCreation, type Change } from '@/hooks/session/mutations';
import { toastFailure } from '@/hooks/ui/error-text';
import { departmentKey } from '@/services/cache/cache-keys';
import { chooseDepartment } from '@/stores/preferences';

export function useDepartment(): UseQueryResult<Department> {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  return useQuery({
    queryKey: departmentKey(id, 'details'),
    queryFn: () => api.call('getDepartment', { params: { id } }),
    meta: { topic: 'members' },
  });
}

export function useNewJoins(): { joins: NewJoin[]; markSeen: () => void } {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  const mark = useChange(
    (through: string) => api.call('markJoinsSeen', { params: { id }, body: { through } }),
    useReread('members'),
  );
  const seen = (!mark.isError && mark.variables) || '';
  const joins = useDepartment().data?.newJoins.filter(({ joinedAt }) => joinedAt > seen) ?? [];
  const latest = joins.at(-1)?.joinedAt;
  return { joins, markSeen: () => latest && mark.mutate(latest, { onError: toastFailure }) };
}

export function useCreateDepartment(): Change<{ name: string }, Department> {
  const account = useAccount();
  const { churchId } = useMembership();
  return useCreation(async (fields) => {
    const created = await account.api.call('createDepartment', { body: { ...fields, churchId } });
    // It can be shown only once its membership is known.
    await account.rereadMe();
    return created;
  }, useDepartmentRefresh());
}

type DepartmentChanges = RequestOf<'updateDepartment'>['body'];

export function useUpdateDepartment<Changes extends DepartmentChanges>(): Change<Changes> {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  return useChange((body) => {
    // Otherwise archiving would drop the minister into another department without a word.
    chooseDepartment(id);
    return api.call('updateDepartment', { params: { id }, body });
  }, useDepartmentRefresh());
}

export function useIssuePin(): Change<undefined, ReplyOf<'regeneratePin'>> {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  return useChange(() => api.call('regeneratePin', { params: { id } }), useReread('members'));
}
