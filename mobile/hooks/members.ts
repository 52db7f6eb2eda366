import type { Member } from '@ministry-records/core';
import { departmentKey } from '@/services/cache/cache-keys';
import { useAccount, useMembership } from './account';
import { useChange, type Change } from './changes';
import { useDepartmentRefresh } from './department-refresh';
import { usePages, type Pages } from './pages';

export function useMembers(): Pages<Member> {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  return usePages(
    'members',
    (cursor) => api.call('listMembers', { params: { id }, query: { cursor } }),
    { queryKey: departmentKey(id, 'members') },
  );
}

export function useApproveMembership(): Change<string> {
  const { api } = useAccount();
  return useChange(
    (id) => api.call('approveMembership', { params: { id }, body: { status: 'active' } }),
    useDepartmentRefresh(),
  );
}

/** Removes a member, or with one's own membership leaves. */
export function useEndMembership(): Change<string> {
  const { api } = useAccount();
  return useChange((id) => api.call('endMembership', { params: { id } }), useDepartmentRefresh());
}
