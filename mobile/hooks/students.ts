import {
  BLANK_RECORD,
  type RecordState,
  type ReplyOf,
  type RosterStudent,
  type Student,
  type TimelineEntry,
  type WeekKey,
} from '@ministry-records/core';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { isRefusal } from '@/services/api/api-error';
import { departmentKey, offlineKeys } from '@/services/cache/cache-keys';
import { cachedRecords, type ShownRoster } from '@/services/cache/cached-weeks';
import { useAccount, useMembership } from './account';
import { requireDepartment, useRoster, type WeekAnswer } from './rosters';

export function useStudent(id: string, enabled = true): UseQueryResult<Student> {
  const { api } = useAccount();
  const { departmentId } = useMembership();
  return useQuery({
    queryKey: departmentKey(departmentId, 'student', id),
    queryFn: async () =>
      requireDepartment(departmentId, await api.call('getStudent', { params: { id } })),
    enabled,
  });
}

export interface StudentInWeek {
  student: Pick<Student, 'id' | 'name' | 'birthYear'>;
  roster: ShownRoster;
  /** Missing when the student was in no class, or another, that week. */
  rosterStudent: RosterStudent | undefined;
}

/** From the roster that opened the screen. Only a bare link has to ask the server for the class. */
export function useStudentInWeek(
  id: string,
  weekKey: WeekKey,
  linkedClassId: string | undefined,
): WeekAnswer<StudentInWeek> {
  const linked = useRoster(linkedClassId, weekKey);
  const isMissing = linked.data?.students.every((student) => student.id !== id) ?? false;
  const profile = useStudent(id, linkedClassId === undefined || isMissing);
  const own = useRoster(
    linkedClassId === undefined || isMissing ? profile.data?.classId : undefined,
    weekKey,
  );
  const roster = own.data ?? linked.data;
  const rosterStudent = roster?.students.find((student) => student.id === id);
  const student = rosterStudent ?? profile.data;
  const failed = [linked, profile, own].find(({ error }) => error);
  return {
    data:
      roster && student && !isRefusal(profile.error)
        ? { student, roster, rosterStudent }
        : undefined,
    error: failed?.error,
    refetch: () => failed?.refetch(),
  };
}

interface Timeline {
  query: UseInfiniteQueryResult<InfiniteData<ReplyOf<'getTimeline'>>>;
  entries: TimelineEntry[] | undefined;
}

/** The server's pages, with what this phone knows better laid over them. */
export function useTimeline(studentId: string): Timeline {
  const { api, queries, records, outbox } = useAccount();
  const { departmentId } = useMembership();
  useSyncExternalStore(records.subscribe, records.version);
  const query = useInfiniteQuery({
    queryKey: offlineKeys.timeline(departmentId, studentId),
    queryFn: ({ pageParam }) =>
      api.call('getTimeline', {
        params: { id: studentId },
        query: { before: pageParam || undefined },
      }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextBefore,
  });
  const pages = query.data?.pages;

  const answers = new Map<WeekKey, RecordState>();
  for (const { write } of outbox.sendable()) {
    if (write.studentId === studentId) answers.set(write.weekKey, BLANK_RECORD);
  }
  const fetched = pages?.flatMap((page) => page.entries) ?? [];
  for (const answer of [...fetched, ...cachedRecords(queries, departmentId, studentId)]) {
    if (answer.revision > (answers.get(answer.weekKey)?.revision ?? 0))
      answers.set(answer.weekKey, answer);
  }

  // A week below the last page would hide the gap above it, unless that page cannot be had.
  const oldestShown = query.error ? '' : (pages?.at(-1)?.nextBefore ?? '');
  const entries = [...answers]
    .map(([weekKey, answer]) => ({
      ...records.view({ studentId, weekKey }, answer),
      weekKey,
    }))
    .filter(({ attendance, memo }) => attendance !== 'unrecorded' || memo !== '')
    .filter(({ weekKey }) => weekKey >= oldestShown)
    .sort((a, b) => (a.weekKey < b.weekKey ? 1 : -1));
  const isUnknown = isRefusal(query.error) || (!pages && entries.length === 0);
  return { query, entries: isUnknown ? undefined : entries };
}
