import { nameKey, type DepartmentClass, type RequestOf } from '@ministry-records/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useReread } from '@/hooks/records/department-refresh';
import type { Loadable } from '@/hooks/records/rosters';
import { useAccount, useMembership } from '@/hooks/session/account';
import { useChange, useCreation, type Change } from '@/hooks/session/mutations';
import { ApiError } from '@/services/api/api-error';
import { departmentKey } from '@/services/cache/cache-keys';

export function useClasses(): UseQueryResult<DepartmentClass[]> {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  return useQuery({
    queryKey: departmentKey(id, 'classes'),
    queryFn: async () => (await api.call('listClasses', { params: { id } })).classes,
    meta: { topic: 'rosters' },
  });
}

/** One item of a list, which is not found once the list has come without it. */
export function findById<Item extends { id: string }>(
  items: Item[] | undefined,
  id: string,
  {
    error,
    isFetching,
    refetch,
  }: Pick<UseQueryResult, 'error' | 'isFetching'> & { refetch: () => unknown },
): Loadable<Item> {
  const data = items?.find((candidate) => candidate.id === id);
  return { data, error: error ?? (data || isFetching ? null : new ApiError('not_found')), refetch };
}

export function useClass(id: string): Loadable<DepartmentClass> {
  const classes = useClasses();
  return findById(classes.data, id, classes);
}

export function useCreateClass(): Change<{ name: string }, DepartmentClass> {
  const { api } = useAccount();
  const { departmentId } = useMembership();
  return useCreation(
    (fields) => api.call('createClass', { body: { ...fields, departmentId } }),
    useReread('rosters'),
  );
}

export function useUpdateClass(id: string): Change<RequestOf<'updateClass'>['body']> {
  const { api } = useAccount();
  return useChange(
    (body) => api.call('updateClass', { params: { id }, body }),
    useReread('rosters', 'members'),
  );
}

/** Says so when another class in use has a name. Twins that are already stored stay as they are. */
export function useTwinClassProblem(ownId?: string): (name: string) => string | undefined {
  const { t } = useTranslation();
  const others = useClasses().data?.filter(({ id, archived }) => id !== ownId && !archived);
  return (name) => {
    const twin = others?.find((other) => nameKey(other.name) === nameKey(name));
    return twin && t('admin.classes.twin', { name: twin.name });
  };
}
