import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { DialogHost, ToastHost } from '@/components/ui';
import {
  AccountContext,
  MeContext,
  MembershipContext,
  type SignInState,
} from '@/hooks/session/account';
import { useColors } from '@/hooks/ui/colors';

const signedOutQueries = new QueryClient({
  defaultOptions: {
    queries: { gcTime: Infinity },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function AppProviders({
  children,
  ...signIn
}: PropsWithChildren<SignInState>): ReactElement {
  const base = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = useColors();
  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.ground } }}>
      <QueryClientProvider client={signIn.account?.queries ?? signedOutQueries}>
        <StatusBar style="auto" />
        <AccountContext value={signIn.account}>
          <MeContext value={signIn.me}>
            <MembershipContext value={signIn.membership}>{children}</MembershipContext>
          </MeContext>
        </AccountContext>
        <DialogHost />
        <ToastHost />
      </QueryClientProvider>
    </ThemeProvider>
  );
}
