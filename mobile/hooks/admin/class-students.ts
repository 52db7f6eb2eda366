import { LIMITS, type ReplyOf, type RequestOf, type Student } from '@ministry-records/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useReread } from '@/hooks/records/department-refresh';
import { useAccount, useMembership } from '@/hooks/session/account';
import { useChange, type Change } from '@/hooks/session/mutations';
import { usePages, type Pages } from '@/hooks/session/pages';
import { departmentKey } from '@/services/cache/cache-keys';

export type FoundStudent = ReplyOf<'findStudents'>['students'][number];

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
    { queryKey: departmentKey(departmentId, 'classStudents', id), meta },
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

export function useDepartmentHasRecords(): boolean | undefined {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  return useQuery({
    queryKey: departmentKey(id, 'hasRecords'),
    queryFn: async () =>
      (await api.call('findStudents', { params: { id }, query: { limit: 1 } }))
        .departmentHasRecords,
    staleTime: 0,
  }).data;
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

export function useEraseStudent(id: string): Change<void> {
  const account = useAccount();
  return useChange(
    async () => {
      await account.api.call('eraseStudent', { params: { id } });
      await account.forgetStudents([id]);
    },
    useReread('rosters', 'briefings'),
  );
}
