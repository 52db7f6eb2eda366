import { addWeeks, type WeekKey } from '@ministry-records/core';
import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, useMembership } from '@/hooks/session/account';
import { useIsShown } from '@/hooks/ui/shown';
import { ApiError, isRefusal } from '@/services/api/api-error';
import { recordKeys } from '@/services/cache/cache-keys';
import { rosterInWeek, type ShownRoster } from '@/services/records/read/rosters';
import { isOpenTo, type Account } from '@/services/session/account';
import { chooseDepartment } from '@/stores/preferences';
import { useWatched } from './records';
import { useCurrentWeek } from './week';

export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** A link into another of the user's departments switches to it, so that it is cached as its own. */
export function requireDepartment<Answer extends { departmentId: string }>(
  departmentId: string,
  answer: Answer,
): Answer {
  if (answer.departmentId === departmentId) return answer;
  chooseDepartment(answer.departmentId);
  throw new ApiError('no_access');
}

// These queries hold no data: they decide when to ask, and the answers go to the record store.

const rostersQuery = ({ sync }: Account, id: string, weekKey: WeekKey): UseQueryOptions<null> => ({
  queryKey: recordKeys.rosters(id, weekKey),
  queryFn: () => sync.readRosters(id, weekKey).then(() => null),
  staleTime: Infinity,
  meta: { topic: 'rosters' },
});

export function useRoster(classId: string | undefined, weekKey: WeekKey): Loadable<ShownRoster> {
  const { store, sync } = useAccount();
  const { departmentId } = useMembership();
  const id = classId ?? '';
  const { error, refetch } = useQuery({
    queryKey: recordKeys.roster(departmentId, weekKey, id),
    queryFn: async () =>
      requireDepartment(departmentId, await sync.readRoster(id, weekKey)).classId,
    enabled: classId !== undefined,
    meta: { topic: 'rosters' },
  });
  const found = useWatched(store, () => store.rosters.find(id, weekKey));
  const roster = useMemo(() => found && rosterInWeek(found, weekKey), [found, weekKey]);
  const isShown = !isRefusal(error) && roster?.departmentId === departmentId;
  return { data: isShown ? roster : undefined, error, refetch };
}

/** Every class of the department. A screen hidden behind another asks again when it is next shown. */
export function useRosters(weekKey: WeekKey, wanted = true): Loadable<ShownRoster[]> {
  const account = useAccount();
  const { store } = account;
  const { departmentId } = useMembership();
  const options = rostersQuery(account, departmentId, weekKey);
  const { error, refetch } = useQuery({ ...options, enabled: useIsShown() && wanted });
  const found = useWatched(store, () =>
    store.classLists
      .find(departmentId, weekKey)
      ?.classIds.flatMap((id) => store.rosters.find(id, weekKey) ?? []),
  );
  const rosters = useMemo(() => found?.map((one) => rosterInWeek(one, weekKey)), [found, weekKey]);
  return { data: isRefusal(error) ? undefined : rosters, error, refetch };
}

/** Keeps this week and last, for the whole department, ready for a basement. */
export function useRostersKeptOnPhone(): void {
  const account = useAccount();
  const membership = useMembership();
  const thisWeek = useCurrentWeek();
  useQueries({
    queries: (isOpenTo(membership) ? [thisWeek, addWeeks(thisWeek, -1)] : []).map((week) => ({
      ...rostersQuery(account, membership.departmentId, week),
      notifyOnChangeProps: [],
    })),
  });
}
