import { addWeeks, type WeekKey } from '@ministry-records/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useAccount, useMembership } from '@/hooks/session/account';
import type { Loadable } from '@/hooks/session/requests';
import { useWatched } from '@/hooks/session/watched';
import { useIsShown } from '@/hooks/ui/shown';
import { ApiError, isRefusal } from '@/services/api/api-error';
import { recordKeys } from '@/services/cache/cache-keys';
import { isHers, rosterInWeek, type ShownRoster } from '@/services/records/read/rosters';
import { isOpenTo } from '@/services/session/account';
import { chooseDepartment } from '@/stores/preferences';
import { useCurrentWeek } from './week';

/** A link into another of the user's departments switches to it, so that it is cached as its own. */
export function requireDepartment<Answer extends { departmentId: string }>(
  departmentId: string,
  answer: Answer,
): Answer {
  if (answer.departmentId === departmentId) return answer;
  chooseDepartment(answer.departmentId);
  throw new ApiError('no_access');
}

// Screens read rosters from the record store, where one class's answer and the department's meet.

export function useRoster(classId: string | undefined, weekKey: WeekKey): Loadable<ShownRoster> {
  const { sync } = useAccount();
  const { departmentId } = useMembership();
  const id = classId ?? '';
  const { error, refetch } = useQuery({
    queryKey: recordKeys.roster(departmentId, weekKey, id),
    queryFn: async () =>
      requireDepartment(departmentId, await sync.readRoster(id, weekKey)).classId,
    enabled: classId !== undefined,
    meta: { topic: 'rosters' },
  });
  const found = useWatched(['answers'], ({ store }) => store.rosters.find(id, weekKey));
  const roster = useMemo(() => found && rosterInWeek(found, weekKey), [found, weekKey]);
  const isShown = !isRefusal(error) && roster?.departmentId === departmentId;
  return { data: isShown ? roster : undefined, error, refetch };
}

/** Every class of the department, or only those that she has now or had in that week. */
type Scope = 'all' | 'mine';

/** What Home shows, and so all that a launch has to read. */
export const useHomeScope = (): Scope => (useMembership().role === 'minister' ? 'all' : 'mine');

function useClassIds(weekKey: WeekKey, scope: Scope, enabled: boolean): UseQueryResult<string[]> {
  const { sync } = useAccount();
  const membership = useMembership();
  const { departmentId } = membership;
  return useQuery({
    queryKey: [...recordKeys.rosters(departmentId, weekKey), scope],
    queryFn: () =>
      sync.readRosters(departmentId, weekKey, scope === 'mine' ? { mine: 'true' } : {}),
    enabled: enabled && isOpenTo(membership),
    staleTime: Infinity,
    notifyOnChangeProps: ['error'],
    meta: { topic: 'rosters' },
  });
}

/** Undefined unless the phone has them all. */
function useStoredRosters(weekKey: WeekKey, scope: Scope): ShownRoster[] | undefined {
  const { departmentId } = useMembership();
  return useWatched(['answers'], ({ store }) => {
    const classIds = store.classLists.find(departmentId, weekKey)?.classIds;
    const held = classIds?.flatMap((id) => store.rosters.find(id, weekKey) ?? []);
    if (scope === 'mine') return held?.filter(isHers);
    return held?.length === classIds?.length ? held : undefined;
  });
}

/** A screen hidden behind another asks again when it is next shown. */
export function useRosters(
  weekKey: WeekKey,
  scope: Scope = 'all',
  wanted = true,
): Loadable<ShownRoster[]> {
  const { error, refetch } = useClassIds(weekKey, scope, useIsShown() && wanted);
  const found = useStoredRosters(weekKey, scope);
  const rosters = useMemo(() => found?.map((one) => rosterInWeek(one, weekKey)), [found, weekKey]);
  return { data: isRefusal(error) ? undefined : rosters, error, refetch };
}

/** Keeps her two latest weeks ready for a basement. The other classes are fetched once a week. */
export function useRostersKeptOnPhone(): void {
  const thisWeek = useCurrentWeek();
  const scope = useHomeScope();
  useClassIds(thisWeek, scope, true);
  useClassIds(addWeeks(thisWeek, -1), scope, true);
  useClassIds(
    thisWeek,
    'all',
    !useStoredRosters(thisWeek, 'all')?.every(({ weekKey }) => weekKey === thisWeek),
  );
}
