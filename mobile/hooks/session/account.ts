import type { Me, Membership } from '@ministry-records/core';
import { createContext, useContext, useSyncExternalStore, type Context } from 'react';
import { isOpenTo, type Account } from '@/services/session/account';
import { watchNothing } from '@/services/session/observable';
import { usePreferences } from '@/stores/preferences';
import { session } from '@/stores/session';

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

/** How far this phone has come: signed in, known to the server, in a department. */
export function useSignInState(): SignInState {
  const account = useSyncExternalStore(session.subscribe, () => session.account);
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
