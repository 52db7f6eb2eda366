import { LIMITS, tidyName, type ListedChurch } from '@ministry-records/core';
import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/hooks/session/account';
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
export function useChurchById(id: string | null): UseQueryResult<ListedChurch> {
  return useQuery({
    queryKey: ['church', id],
    queryFn: id ? () => device.transport('getChurch', { params: { id } }) : skipToken,
    retry: false,
  });
}

export function useLinkedChurch(): UseQueryResult<ListedChurch> {
  return useChurchById(usePinMemory((memory) => memory.linkedChurchId));
}

/** The server lists one page of churches, so a full page may be hiding more. */
export const mayHaveMore = (churches: ListedChurch[]): boolean =>
  churches.length >= LIMITS.listPage;

export function rememberChurch(church: ListedChurch | null): void {
  usePinMemory.setState({ church, linkedChurchId: null });
}

export function followChurchLink(linkedChurchId: string): void {
  usePinMemory.setState({ church: null, linkedChurchId });
}

export interface PinChurch {
  step: 'loading' | 'noChurch' | 'choose' | 'enter';
  /** Null at 'enter' when the list could not be fetched. The server then says if it needs one. */
  church: ListedChurch | null;
  canChange: boolean;
  reread: () => void;
}

/** The church in which a PIN will be looked up. */
export function usePinChurch(): PinChurch {
  const { data: listed, isFetched, refetch } = useChurchSearch();
  const linked = useLinkedChurch();
  const chosen = usePinMemory((memory) => memory.church);
  const remembered = linked.data ?? chosen;
  const reread = (): void => void Promise.all([refetch(), linked.isError && linked.refetch()]);

  if (linked.isLoading && !linked.isFetched) {
    return { step: 'loading', church: null, canChange: false, reread };
  }
  if (!listed) {
    const step = remembered || isFetched ? 'enter' : 'loading';
    return { step, church: remembered, canChange: false, reread };
  }
  if (listed.length <= 1) {
    const church = listed[0] ?? null;
    return { step: church ? 'enter' : 'noChurch', church, canChange: false, reread };
  }
  const church =
    listed.find(({ id }) => id === remembered?.id) ?? (mayHaveMore(listed) ? remembered : null);
  return { step: church ? 'enter' : 'choose', church, canChange: true, reread };
}
