import type { Membership } from '@ministry-records/core';
import { useFocusEffect, useNavigation } from 'expo-router';
import i18next from 'i18next';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAccount, useMe } from '@/hooks/session/account';
import { feelSuccess } from '@/lib/haptics';
import { flashMessage } from '@/lib/toast';
import { chooseDepartment } from '@/stores/preferences';
import { usePinMemory } from '@/stores/sign-up';

const isAmong = (memberships: Membership[], { id, status, role }: Membership): boolean =>
  memberships.some((held) => held.id === id && held.status === status && held.role === role);

/**
 * Leaves sign-up for Home, or for the waiting screen, with no step left behind Back. It does so
 * when handed a membership, and also when one turns up by itself: after an approval or a lost reply.
 */
export function useFinishJoining(): (membership: Membership) => void {
  const account = useAccount();
  const { memberships } = useMe();
  const navigation = useNavigation();
  const [joined, setJoined] = useState<Membership | null>(null);

  const isTold = useRef(false);

  const enter = useCallback((membership: Membership) => {
    if (membership.status === 'active') chooseDepartment(membership.departmentId);
    usePinMemory.setState({ link: null });
    setJoined(membership);
  }, []);

  useFocusEffect(
    useCallback(() => {
      const before = account.me.getCurrentResult().data?.memberships ?? [];
      return account.me.subscribe(({ data }) => {
        const gained = data?.memberships.find((membership) => !isAmong(before, membership));
        if (!gained) return;
        const name = gained.className ?? gained.departmentName;
        if (gained.status === 'active' && !isTold.current)
          flashMessage('success', i18next.t('signUp.pick.joined', { name }));
        enter(gained);
      });
    }, [account, enter]),
  );

  // The guards open only once `me` holds the membership.
  useEffect(() => {
    if (!joined || !isAmong(memberships, joined)) return;
    const names = [
      ...(memberships.some(({ status }) => status === 'active') ? ['(member)'] : []),
      ...(joined.status === 'pending' ? ['(auth)/waiting'] : []),
    ];
    const routes = names.map((name) => ({ name }));
    // Keeping the rest of the stack's state lets a browser drop the steps from its history too.
    navigation.dispatch((stack) => ({
      type: 'RESET',
      payload: { ...stack, index: routes.length - 1, routes },
    }));
  }, [joined, memberships, navigation]);

  return (membership) => {
    isTold.current = true;
    feelSuccess();
    enter(membership);
    // The reply is proof enough, so a signal lost just now strands nobody.
    void account.showMembership(membership).then(() => account.rereadMe());
  };
}
