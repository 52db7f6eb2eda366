import type { ClassDuties, FormerMember, Member, ReplyOf } from '@ministry-records/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useReread } from '@/hooks/records/department-refresh';
import { useAccount, useMembership } from '@/hooks/session/account';
import { useChange, type Change } from '@/hooks/session/mutations';
import { usePages, type Pages } from '@/hooks/session/pages';
import { amendMe } from '@/hooks/session/profile';
import { departmentKey } from '@/services/cache/cache-keys';

export function useDepartmentPeople(): Pages<Member> {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  return usePages(
    'members',
    (cursor) => api.call('listMembers', { params: { id }, query: { cursor } }),
    { queryKey: departmentKey(id, 'members'), meta: { topic: 'members' } },
  );
}

export function useFormerMembers(): Pages<FormerMember> {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  return usePages(
    'members',
    (cursor) => api.call('listFormerMembers', { params: { id }, query: { cursor } }),
    { queryKey: departmentKey(id, 'former-members'), meta: { topic: 'members' } },
  );
}

/** "소망반 · Substitute in 기쁨반", or nothing for someone with no class. */
export function useDutyWords(): (classes: ClassDuties) => string {
  const { t } = useTranslation();
  return (classes) =>
    classes
      .map(({ name, duty }) => (duty === 'teacher' ? name : t('members.list.substitute', { name })))
      .join(' · ');
}

export function useApproveMembership(): Change<string> {
  const { api } = useAccount();
  return useChange(
    (id) => api.call('approveMembership', { params: { id }, body: { status: 'active' } }),
    useReread('members', 'rosters'),
  );
}

/** Removes a member, or declines a request. */
export function useEndMembership(): Change<string> {
  const { api } = useAccount();
  return useChange(
    (id) => api.call('endMembership', { params: { id } }),
    useReread('members', 'rosters'),
  );
}

export function useLeaveDepartment(): Change<undefined> {
  const account = useAccount();
  const { id, departmentId } = useMembership();
  return useChange(async () => {
    await account.api.call('endMembership', { params: { id } });
    await account.forgetDepartment(departmentId);
  }, useReread('members'));
}

export function useOwnClassChoices(): UseQueryResult<ReplyOf<'listClassChoices'>> {
  const { api } = useAccount();
  const { id, departmentId } = useMembership();
  return useQuery({
    queryKey: departmentKey(departmentId, 'class-choices'),
    queryFn: () => api.call('listClassChoices', { params: { id } }),
    meta: { topic: 'rosters' },
    // Her first record ends the choice, and no topic says so.
    gcTime: 0,
  });
}

export function useChangeOwnClass(): Change<string | null> {
  const account = useAccount();
  const { id } = useMembership();
  return useChange(
    async (classId) => {
      const body = { classId };
      const changed = await account.api.call('approveMembership', { params: { id }, body });
      await amendMe(account, (me) => ({
        ...me,
        memberships: me.memberships.map((held) => (held.id === id ? changed : held)),
      }));
    },
    useReread('members', 'rosters'),
  );
}

const rereadNothing = (): void => undefined;

export function useMakeResetCode(id: string): Change<undefined, string> {
  const { api } = useAccount();
  return useChange(
    async () => (await api.call('makeResetCode', { params: { id } })).code,
    rereadNothing,
  );
}

export function useInviteMinister(): Change<undefined, string> {
  const { api } = useAccount();
  const { departmentId: id } = useMembership();
  return useChange(
    async () => (await api.call('inviteMinister', { params: { id } })).inviteCode,
    rereadNothing,
  );
}
