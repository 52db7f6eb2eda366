import type { ClassDuties, FormerMember, Member, ReplyOf, RequestOf } from '@ministry-records/core';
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

/** Approves her request, or changes her class. */
export function useUpdateMember(id: string): Change<RequestOf<'approveMembership'>['body']> {
  const { api } = useAccount();
  return useChange(
    (body) => api.call('approveMembership', { params: { id }, body }),
    useReread('members', 'rosters'),
  );
}

/** Removes a member, or with `only` declines a request. */
export function useEndMembership(id: string): Change<RequestOf<'endMembership'>['query']> {
  const { api } = useAccount();
  return useChange(
    (query) => api.call('endMembership', { params: { id }, query }),
    useReread('members', 'rosters'),
  );
}

export function useLeaveDepartment(id: string, departmentId: string): Change<undefined> {
  const account = useAccount();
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
      // She has no right to write in the old class once she has left it.
      await account.sender.sendEverything();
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
