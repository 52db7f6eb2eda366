import {
  addWeeks,
  laterOf,
  LIMITS,
  nameKey,
  type FoundStudent,
  type Membership,
  type ReplyOf,
  type RequestOf,
  type Student,
  type WeekKey,
} from '@ministry-records/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useReread } from '@/hooks/records/department-refresh';
import { useCurrentWeek } from '@/hooks/records/week';
import { useAccount, useMe, useMembership } from '@/hooks/session/account';
import { useChange, type Change } from '@/hooks/session/mutations';
import { usePages, type Pages } from '@/hooks/session/pages';
import { departmentKey } from '@/services/cache/cache-keys';
import { isOpenTo } from '@/services/session/account';

const TYPING_PAUSE_MS = 200;
const meta = { topic: 'rosters' } as const;

/** Selecting a whole class, or checking a pasted list, needs every page. */
async function everyPage<Page extends { students: unknown[]; nextCursor: string | null }>(
  fetchPage: (query: { cursor?: string; limit: number }) => Promise<Page>,
  cursor?: string,
): Promise<Page> {
  const page = await fetchPage({ cursor, limit: LIMITS.largestPage });
  if (!page.nextCursor) return page;
  const rest = await everyPage(fetchPage, page.nextCursor);
  return { ...rest, students: [...page.students, ...rest.students] };
}

export function useClassStudents(id: string): Pages<Student> {
  const { api } = useAccount();
  const { departmentId } = useMembership();
  return usePages(
    'students',
    () => everyPage((query) => api.call('listStudents', { params: { id }, query })),
    { queryKey: departmentKey(departmentId, 'classStudents', id), meta, staleTime: 0 },
  );
}

export function useDepartmentStudents(): UseQueryResult<FoundStudent[]> {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  return useQuery({
    queryKey: departmentKey(id, 'students'),
    queryFn: async () =>
      (await everyPage((query) => api.call('findStudents', { params: { id }, query }))).students,
    staleTime: 0,
    meta,
  });
}

/** A teacher's mark changes these, and no topic says so, so each form asks afresh. */
export function useDepartmentDates(): Omit<ReplyOf<'findStudents'>, 'students'> | undefined {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  return useQuery({
    queryKey: departmentKey(id, 'dates'),
    queryFn: () => api.call('findStudents', { params: { id }, query: { limit: 1 } }),
    staleTime: 0,
  }).data;
}

/** The Sunday from which a change holds: the one that she chooses, or else the usual one. */
export function useFromWeek(students: Student[] = []): [WeekKey, (week: WeekKey) => void] {
  const thisWeek = useCurrentWeek();
  const usual = useDepartmentDates()?.usualFromWeek ?? thisWeek;
  const [chosen, choose] = useState<WeekKey>();
  return [
    chosen ?? (students.some((one) => one.markedThisWeek) ? addWeeks(thisWeek, 1) : usual),
    choose,
  ];
}

/** The marks that these students have from a Sunday on, which archiving them would drop. */
export function useMarksFrom(
  students: Student[],
  from: WeekKey,
): { count: number; lastWeek: WeekKey; isKnown: boolean } {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  const { data } = useQuery({
    queryKey: departmentKey(id, 'marks', from),
    queryFn: () => api.call('countMarks', { params: { id }, query: { from } }),
    enabled: students.length > 0,
    gcTime: 0,
    meta,
  });
  const ids = new Set(students.map((student) => student.id));
  const marks = data?.marks.filter(({ studentId }) => ids.has(studentId)) ?? [];
  return {
    count: marks.reduce((sum, { count }) => sum + count, 0),
    lastWeek: marks.reduce((latest, { lastWeek }) => laterOf(latest, lastWeek), from),
    isKnown: data !== undefined || students.length === 0,
  };
}

/** Asks once the typing pauses. */
export function useStudentSearch(typed: string): Pages<FoundStudent> {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  // A Korean keyboard shows the next syllable's first letter alone, which is in no name.
  const wanted = [...typed.trim().replace(/[ㄱ-ㅣ]$/, '')].slice(0, LIMITS.name).join('');
  const [q, setQ] = useState(wanted);
  useEffect(() => {
    const timer = setTimeout(() => setQ(wanted), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [wanted]);
  return usePages(
    'students',
    (cursor) => api.call('findStudents', { params: { id }, query: { q, cursor } }),
    { queryKey: departmentKey(id, 'studentSearch', q), meta },
  );
}

export function useCreateStudent(): Change<RequestOf<'createStudent'>['body'], Student> {
  const { api } = useAccount();
  return useChange((body) => api.call('createStudent', { body }), useReread('rosters'));
}

export function useCreateStudents(): Change<
  Omit<RequestOf<'createStudents'>['body'], 'departmentId'>
> {
  const { api } = useAccount();
  const { departmentId } = useMembership();
  return useChange(
    (batch) => api.call('createStudents', { body: { ...batch, departmentId } }),
    useReread('rosters'),
  );
}

export function useUpdateStudent(id: string): Change<RequestOf<'updateStudent'>['body']> {
  const { api } = useAccount();
  return useChange(
    (body) => api.call('updateStudent', { params: { id }, body }),
    useReread('rosters'),
  );
}

export function useMoveStudents(): Change<RequestOf<'moveStudents'>['body']> {
  const { api } = useAccount();
  return useChange((body) => api.call('moveStudents', { body }), useReread('rosters'));
}

/** Those with her name and birth year in the other departments that the caller ministers. */
export function useSameChildElsewhere({
  id,
  departmentId,
  name,
  birthYear,
}: Student): UseQueryResult<(FoundStudent & { departmentName: string })[]> {
  const { api } = useAccount();
  const { churchId } = useMembership();
  const others = useMe().memberships.filter(
    (held) =>
      isOpenTo(held) &&
      held.role === 'minister' &&
      held.churchId === churchId &&
      held.departmentId !== departmentId,
  );
  const findIn = async (
    held: Membership,
  ): Promise<(FoundStudent & { departmentName: string })[]> => {
    const params = { id: held.departmentId };
    const { students } = await everyPage((page) =>
      api.call('findStudents', { params, query: { ...page, q: name } }),
    );
    return students
      .filter((other) => nameKey(other.name) === nameKey(name) && other.birthYear === birthYear)
      .map((other) => ({ ...other, departmentName: held.departmentName }));
  };
  return useQuery({
    queryKey: departmentKey(departmentId, 'elsewhere', id),
    queryFn: async () => (await Promise.all(others.map(findIn))).flat(),
    gcTime: 0,
  });
}

export function useEraseStudents(): Change<string[]> {
  const account = useAccount();
  return useChange(
    async (ids) => {
      for (const id of ids) await account.api.call('eraseStudent', { params: { id } });
      await account.forgetStudents(ids);
    },
    useReread('rosters', 'briefings'),
  );
}
