import type { RequestOf, Student } from '@ministry-records/core';
import { departmentKey } from '@/services/cache/cache-keys';
import { useAccount, useMembership } from './account';
import { useChange, useCreation, type Change } from './changes';
import { useDepartmentRefresh } from './department-refresh';
import { usePages, type Pages } from './pages';

export function useClassStudents(id: string): Pages<Student> {
  const { api } = useAccount();
  const { departmentId } = useMembership();
  return usePages(
    'students',
    (cursor) => api.call('listStudents', { params: { id }, query: { cursor } }),
    { queryKey: departmentKey(departmentId, 'classStudents', id) },
  );
}

export function useCreateStudent(): Change<RequestOf<'createStudent'>['body'], Student> {
  const { api } = useAccount();
  return useCreation(async (body, isRetry) => {
    const student = await api.call('createStudent', { body });
    if (!isRetry) return student;
    // The server knows a retry by its name alone, and the other details may have been edited since.
    const { id, ...details } = body;
    return api.call('updateStudent', { params: { id }, body: details });
  }, useDepartmentRefresh());
}

export function useUpdateStudent(id: string): Change<RequestOf<'updateStudent'>['body']> {
  const { api } = useAccount();
  return useChange(
    (body) => api.call('updateStudent', { params: { id }, body }),
    useDepartmentRefresh(),
  );
}
