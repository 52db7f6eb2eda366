import '../global.css';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { AppProviders } from '@/components/navigation/app-providers';
import { useSignInState } from '@/hooks/session/account';
import { useSendLocale } from '@/hooks/session/language';
import { useLaunch } from '@/hooks/session/launch';
import { watchBrowserExits } from '@/lib/web/browser-exits';
import { usePinMemory } from '@/stores/sign-up';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/crash-screen';

void SplashScreen.preventAutoHideAsync();
watchBrowserExits();

/** A link to a screen whose guard is shut lands on the first open one, so no step can be skipped. */
function GuardedScreens(): ReactElement {
  const signIn = useSignInState();
  const { account, me, membership } = signIn;
  const isWaiting = me?.memberships.some(({ status }) => status === 'pending') ?? false;
  const isFollowingLink = usePinMemory((memory) => memory.isFollowingLink);
  useSendLocale(account);
  useEffect(() => SplashScreen.hide(), []);
  return (
    <AppProviders {...signIn}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={account !== null && (me === null || isFollowingLink)}>
          <Stack.Screen name="(auth)/connecting" />
        </Stack.Protected>
        <Stack.Protected guard={membership !== null}>
          <Stack.Screen name="(member)" />
        </Stack.Protected>
        <Stack.Protected guard={isWaiting}>
          <Stack.Screen name="(auth)/waiting" />
        </Stack.Protected>
        <Stack.Protected guard={me !== null}>
          <Stack.Screen name="(auth)/pin" />
          <Stack.Screen name="(auth)/pick" />
          <Stack.Screen name="(auth)/invite" />
          <Stack.Screen name="account" />
        </Stack.Protected>
        <Stack.Protected guard={account === null}>
          <Stack.Screen name="(auth)/welcome" />
          <Stack.Screen name="(auth)/create-account" />
        </Stack.Protected>
        <Stack.Screen name="(auth)/reset-password" />
        <Stack.Screen name="join/[churchId]" />
      </Stack>
    </AppProviders>
  );
}

export default function RootLayout(): ReactElement | null {
  return useLaunch() ? <GuardedScreens /> : null;
}
