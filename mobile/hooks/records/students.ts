import type { Student, WeekKey } from '@ministry-records/core';
import {
  useInfiniteQuery,
  useQuery,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useAccount, useMembership } from '@/hooks/session/account';
import type { Loadable } from '@/hooks/session/requests';
import { isRefusal } from '@/services/api/api-error';
import { departmentKey, recordKeys } from '@/services/cache/cache-keys';
import type { RecordView } from '@/services/records/read/record-book';
import type { ShownRoster, StudentOnRoster } from '@/services/records/read/rosters';
import { useRecords } from './records';
import { requireDepartment, useRoster, useRosters } from './rosters';

export function useStudent(id: string, enabled = true): UseQueryResult<Student> {
  const { api } = useAccount();
  const { departmentId } = useMembership();
  return useQuery({
    queryKey: departmentKey(departmentId, 'student', id),
    queryFn: async () =>
      requireDepartment(departmentId, await api.call('getStudent', { params: { id } })),
    enabled,
    meta: { topic: 'rosters' },
  });
}

export interface StudentInWeek {
  student: StudentOnRoster;
  roster: ShownRoster;
  /** Missing when the student was in no class, or another, that week. */
  rosterStudent: StudentOnRoster | undefined;
}

/** From the roster that opened the screen, else her present class's, else whichever had her then. */
export function useStudentInWeek(
  id: string,
  weekKey: WeekKey,
  linkedClassId: string | undefined,
): Loadable<StudentInWeek> {
  const isHer = (student: StudentOnRoster): boolean => student.id === id;
  const lacksHer = ({ data }: Loadable<ShownRoster>): boolean =>
    !!data && !data.students.some(isHer);
  const linked = useRoster(linkedClassId, weekKey);
  const isElsewhere = linkedClassId === undefined || lacksHer(linked);
  const profile = useStudent(id, isElsewhere);
  const own = useRoster(isElsewhere ? profile.data?.classId : undefined, weekKey);
  const all = useRosters(weekKey, 'all', lacksHer(own));
  const holding = [linked.data, ...(all.data ?? []), own.data].find((one) =>
    one?.students.some(isHer),
  );
  const roster = holding ?? (all.data || all.error ? own.data : undefined);
  const rosterStudent = holding?.students.find(isHer);
  const student = rosterStudent ?? profile.data;
  const failed = [linked, profile, own].find(({ error }) => error);
  const isShown = roster && student && !isRefusal(profile.error) && !isRefusal(linked.error);
  return {
    data: isShown ? { student, roster, rosterStudent } : undefined,
    error: failed?.error,
    refetch: () => failed?.refetch(),
  };
}

interface Timeline {
  query: UseInfiniteQueryResult;
  entries: RecordView[] | undefined;
}

export function useTimeline(studentId: string): Timeline {
  const { sync } = useAccount();
  const { departmentId } = useMembership();
  const query = useInfiniteQuery({
    queryKey: recordKeys.timeline(departmentId, '', studentId),
    queryFn: async ({ pageParam }) =>
      (await sync.readTimeline(departmentId, studentId, pageParam)).nextBefore ?? '',
    initialPageParam: '',
    getNextPageParam: (nextBefore) => nextBefore || null,
    meta: { topic: 'records' },
  });
  // A week below the last page would hide the gap above it, unless that page cannot be had.
  const oldestShown = query.error ? '' : (query.data?.pages.at(-1) ?? '');
  const entries = useRecords((records) =>
    records.timeline(studentId).filter(({ weekKey }) => weekKey >= oldestShown),
  );
  const isUnknown = isRefusal(query.error) || (!query.data && entries.length === 0);
  return { query, entries: isUnknown ? undefined : entries };
}
