import { addWeeks, type ClassSummary, type Roster, type WeekKey } from '@ministry-records/core';
import {
  queryOptions,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { isOpenTo, type Account } from '@/services/account';
import { ApiError, isRefusal } from '@/services/api/api-error';
import { departmentKey, offlineKeys } from '@/services/cache/cache-keys';
import { deriveOverview, deriveRoster, type ShownRoster } from '@/services/cache/cached-weeks';
import { chooseDepartment } from '@/stores/preferences';
import { useAccount, useMembership } from './account';
import { useCurrentWeek } from './week';

export interface WeekAnswer<Data> {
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

const overviewQuery = (
  { api }: Account,
  id: string,
  weekKey: WeekKey,
): UseQueryOptions<ClassSummary[]> =>
  queryOptions({
    queryKey: offlineKeys.overview(id, weekKey),
    queryFn: async () => (await api.call('getOverview', { params: { id, weekKey } })).classes,
  });

/** What was fetched, else what can be derived, but nothing once the server has said no. */
function useWeekAnswer<Data>(
  { data, error, refetch }: UseQueryResult<Data>,
  derive: () => Data | undefined,
): WeekAnswer<Data> {
  const isRefused = isRefusal(error);
  const shown = useMemo(
    () => (isRefused ? undefined : (data ?? derive())),
    [isRefused, data, derive],
  );
  return { data: shown, error, refetch };
}

export function useRoster(
  classId: string | undefined,
  weekKey: WeekKey,
  source: 'server' | 'cacheOnly' = 'server',
): WeekAnswer<ShownRoster> {
  const { api, queries } = useAccount();
  const { departmentId } = useMembership();
  const id = classId ?? '';
  const query = useQuery<Roster>({
    queryKey: offlineKeys.roster(departmentId, weekKey, id),
    queryFn: async () =>
      requireDepartment(departmentId, await api.call('getRoster', { params: { id, weekKey } })),
    enabled: classId !== undefined && source === 'server',
  });
  const derive = useCallback(
    () => deriveRoster(queries, departmentId, weekKey, id),
    [queries, departmentId, weekKey, id],
  );
  return useWeekAnswer<ShownRoster>(query, derive);
}

export function useOverview(weekKey: WeekKey): WeekAnswer<ClassSummary[]> {
  const account = useAccount();
  const { departmentId } = useMembership();
  const derive = useCallback(
    () => deriveOverview(account.queries, departmentId, weekKey),
    [account, departmentId, weekKey],
  );
  return useWeekAnswer(useQuery(overviewQuery(account, departmentId, weekKey)), derive);
}

async function fetchWholeWeek(account: Account, id: string, weekKey: WeekKey): Promise<void> {
  const [{ rosters }] = await Promise.all([
    account.api.call('listRosters', { params: { id, weekKey } }),
    account.queries.prefetchQuery(overviewQuery(account, id, weekKey)),
  ]);
  for (const roster of rosters) {
    account.queries.setQueryData(offlineKeys.roster(id, weekKey, roster.classId), roster);
  }
}

/** Keeps this week and last, for the whole department, ready for a basement. */
export function useRostersKeptOnPhone(): void {
  const account = useAccount();
  const membership = useMembership();
  const thisWeek = useCurrentWeek();
  const { departmentId } = membership;
  useQuery({
    queryKey: departmentKey(departmentId, 'recentWeeks', thisWeek),
    queryFn: () =>
      Promise.all(
        [thisWeek, addWeeks(thisWeek, -1)].map((week) =>
          fetchWholeWeek(account, departmentId, week),
        ),
      ),
    enabled: isOpenTo(membership),
  });
}
