import { Redirect, useLocalSearchParams, type Href } from 'expo-router';
import { useLayoutEffect, type ReactElement } from 'react';
import { useSignInState, type SignInState } from '@/hooks/session/account';
import { followChurchLink } from '@/hooks/sign-up/churches';

function nextScreen({ account, me, membership }: SignInState, churchId: string): Href {
  if (!account) return '/welcome';
  if (!me) return '/connecting';
  if (!membership) return me.memberships.length > 0 ? '/waiting' : '/pin';
  // Teachers go on opening the app from the same message for years.
  return me.memberships.some((held) => held.churchId === churchId) ? '/' : '/pin';
}

/** Where an invitation's link and QR code lead. */
export default function JoinLinkScreen(): ReactElement {
  const { churchId } = useLocalSearchParams<{ churchId: string }>();
  useLayoutEffect(() => followChurchLink(churchId), [churchId]);
  return <Redirect href={nextScreen(useSignInState(), churchId)} />;
}
