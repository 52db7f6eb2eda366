import {
  LIMITS,
  tidyName,
  type ListedChurch,
  type Named,
  type ReplyOf,
} from '@ministry-records/core';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount, useMe } from '@/hooks/session/account';
import type { JoinLink } from '@/lib/links';
import { isRefusal } from '@/services/api/api-error';
import { device } from '@/stores/device';
import { usePinMemory } from '@/stores/sign-up';

export function useChurchSearch(typed = ''): UseQueryResult<ListedChurch[]> {
  const { api } = useAccount();
  const q = tidyName(typed);
  return useQuery({
    queryKey: ['churches', q],
    queryFn: async () => (await api.call('listChurches', { query: { q } })).churches,
    placeholderData: keepPreviousData,
  });
}

/** It needs no sign-in. */
export function useChurchOfLink(link: JoinLink | null): UseQueryResult<ReplyOf<'getChurch'>> {
  const request = link && { params: { id: link.churchId }, query: { key: link.key ?? undefined } };
  return useQuery({
    queryKey: ['church', request],
    queryFn: request ? () => device.transport('getChurch', request) : skipToken,
    retry: false,
    retryOnMount: false,
  });
}

export const useLinkedChurch = (): UseQueryResult<ReplyOf<'getChurch'>> =>
  useChurchOfLink(usePinMemory((memory) => memory.link));

/** The server lists one page of churches, so a full page may be hiding more. */
export const mayHaveMore = (churches: ListedChurch[]): boolean =>
  churches.length >= LIMITS.listPage;

export function rememberChurch(church: ListedChurch | null): void {
  usePinMemory.setState({ church, link: null });
}

export interface PinChurch {
  step: 'loading' | 'closed' | 'noChurch' | 'choose' | 'enter';
  /** Null at 'enter' when the list could not be fetched. The server then says if it needs one. */
  church: ListedChurch | null;
  canChange: boolean;
  /** The department that her link invites her to, unless she is in it already. */
  invited?: Named;
  invitationKey?: string;
  reread: () => void;
}

/** The church in which a PIN will be looked up. */
export function usePinChurch(): PinChurch {
  const { data: listed, isFetched, refetch } = useChurchSearch();
  const linked = useLinkedChurch();
  const chosen = usePinMemory((memory) => memory.church);
  const link = usePinMemory((memory) => memory.link);
  const { memberships } = useMe();
  const reread = (): void => void Promise.all([refetch(), linked.isError && linked.refetch()]);

  if (linked.isLoading && !linked.isFetched) {
    return { step: 'loading', church: null, canChange: false, reread };
  }
  if (isRefusal(linked.error)) return { step: 'closed', church: null, canChange: false, reread };
  if (link) {
    const { department, ...church } = linked.data ?? { id: link.churchId, name: '', nameTag: '' };
    const isIn = memberships.some(({ departmentId }) => departmentId === department?.id);
    const invitation = isIn ? {} : { invited: department, invitationKey: link.key ?? undefined };
    return {
      step: 'enter',
      church,
      canChange: !!invitation.invited || (listed?.length ?? 0) > 1,
      reread,
      ...invitation,
    };
  }
  if (!listed) {
    const step = chosen || isFetched ? 'enter' : 'loading';
    return { step, church: chosen, canChange: false, reread };
  }
  if (listed.length <= 1) {
    const church = listed[0] ?? null;
    return { step: church ? 'enter' : 'noChurch', church, canChange: false, reread };
  }
  const church =
    listed.find(({ id }) => id === chosen?.id) ?? (mayHaveMore(listed) ? chosen : null);
  return { step: church ? 'enter' : 'choose', church, canChange: true, reread };
}
