import type { InviteOffer, RequestOf } from '@ministry-records/core';
import i18next from 'i18next';
import { useState } from 'react';
import { useAccount, useMe } from '@/hooks/session/account';
import { flashMessage } from '@/lib/toast';
import { failureCode } from '@/services/api/api-error';
import { confirmDepartmentName } from '@/stores/confirm-department-name';
import { useFinishJoining } from './finish-joining';
import { usePinLock } from './pin-lock';

interface InviteSteps {
  /** Set once a right code has turned out to start a department. */
  offer: InviteOffer | null;
  redeem: (body: RequestOf<'redeemInvite'>['body']) => Promise<void>;
  backToCode: () => void;
  lockedFor: string | null;
}

export function useInviteSteps(): InviteSteps {
  const { api } = useAccount();
  const { memberships } = useMe();
  const finishJoining = useFinishJoining();
  const { timeLeft, noteLock } = usePinLock();
  const [offer, setOffer] = useState<InviteOffer | null>(null);

  async function redeem({
    code,
    departmentName,
  }: RequestOf<'redeemInvite'>['body']): Promise<void> {
    if (!(await confirmDepartmentName(departmentName, offer?.departmentNames))) return;
    try {
      const held = await api.call('redeemInvite', { body: { code, departmentName } });
      if (memberships.some(({ id, role }) => id === held.id && role === 'minister'))
        flashMessage('success', i18next.t('signUp.invite.alreadyMinister'));
      finishJoining(held);
    } catch (error) {
      if (failureCode(error) === 'invite_not_recognised') setOffer(null);
      if (failureCode(error) !== 'department_name_required') noteLock(error);
      setOffer(await api.call('checkInvite', { body: { code } }).catch(noteLock));
    }
  }

  return { offer, redeem, backToCode: () => setOffer(null), lockedFor: timeLeft };
}
