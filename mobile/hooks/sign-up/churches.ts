import { LIMITS, tidyName, type Named } from '@ministry-records/core';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '@/hooks/account';
import { usePinMemory } from '@/stores/sign-up';

export function useChurches(typed = ''): UseQueryResult<Named[]> {
  const { api } = useAccount();
  const q = tidyName(typed);
  return useQuery({
    queryKey: ['churches', q],
    queryFn: async () => (await api.call('listChurches', { query: { q } })).churches,
    placeholderData: keepPreviousData,
  });
}

/** The server lists one page of churches, so a full page may be hiding more. */
export const mayHaveMore = (churches: Named[]): boolean => churches.length >= LIMITS.listPage;

export function rememberChurch(church: Named | null): void {
  usePinMemory.setState({ church });
}

export interface PinChurch {
  step: 'loading' | 'noChurch' | 'choose' | 'enter';
  /** Null at 'enter' when the list could not be fetched. The server then says if it needs one. */
  church: Named | null;
  canChange: boolean;
  reread: () => void;
}

/** The church in which a PIN will be looked up. */
export function usePinChurch(): PinChurch {
  const { data: listed, isFetched, refetch } = useChurches();
  const remembered = usePinMemory((memory) => memory.church);
  const reread = (): void => void refetch();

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
