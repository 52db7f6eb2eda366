import { Redirect, useLocalSearchParams } from 'expo-router';
import { useLayoutEffect, type ReactElement } from 'react';
import { session } from '@/stores/session';
import { usePinMemory } from '@/stores/sign-up';

/** Keeps an invitation's link until she gets where it leads, and takes its key out of the address. */
export default function JoinLinkScreen(): ReactElement | null {
  const { churchId, key, as } = useLocalSearchParams<{
    churchId: string;
    key?: string;
    as?: 'minister';
  }>();
  const isKept = usePinMemory((memory) => memory.isFollowingLink);
  useLayoutEffect(() => {
    usePinMemory.setState({ church: null, link: { churchId, key, as }, isFollowingLink: true });
  }, [churchId, key, as]);
  return isKept ? <Redirect href={session.account ? '/connecting' : '/welcome'} /> : null;
}
