import type { Me, Membership } from '@ministry-records/core';
import type { Href } from 'expo-router';
import { createContext, useContext, useSyncExternalStore, type Context } from 'react';
import { useStore } from 'zustand';
import { isOpenTo, type Account } from '@/services/session/account';
import { usePreferences } from '@/stores/preferences';
import { session } from '@/stores/session';
import { usePinMemory } from '@/stores/sign-up';

export const AccountContext = createContext<Account | null>(null);
export const MeContext = createContext<Me | null>(null);
export const MembershipContext = createContext<Membership | null>(null);

// The root layout's guards keep a screen from rendering without what it needs.
function useGuarded<Value>(context: Context<Value | null>): Value {
  const value = useContext(context);
  if (value === null) throw new Error('This screen is outside its guard in app/_layout.');
  return value;
}

export const useAccount = (): Account => useGuarded(AccountContext);

export const useMe = (): Me => useGuarded(MeContext);

/** The department being shown. */
export const useMembership = (): Membership => useGuarded(MembershipContext);

export interface SignInState {
  account: Account | null;
  me: Me | null;
  membership: Membership | null;
}

const watchNothing = (): (() => void) => () => undefined;

/** The first screen that the guards of app/_layout leave open. */
export function useStartScreen(): Href {
  const { account, me, membership } = useSignInState();
  const isFollowingLink = usePinMemory((memory) => memory.isFollowingLink);
  if (!account) return '/welcome';
  if (!me || isFollowingLink) return '/connecting';
  return membership ? '/' : me.memberships.length > 0 ? '/waiting' : '/pin';
}

/** How far this phone has come: signed in, known to the server, in a department. */
export function useSignInState(): SignInState {
  const account = useStore(session.state, (state) => state.account);
  const me = useSyncExternalStore(
    account?.me.subscribe ?? watchNothing,
    () => account?.me.getCurrentResult().data ?? null,
  );
  const chosenId = usePreferences((preferences) => preferences.departmentId);
  const active = me?.memberships.filter(({ status }) => status === 'active') ?? [];
  const membership =
    active.find(({ departmentId }) => departmentId === chosenId) ??
    active.find(isOpenTo) ??
    active[0] ??
    null;
  return { account, me, membership };
}
