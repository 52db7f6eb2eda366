import type { InviteOffer, RequestOf } from '@ministry-records/core';
import { useState } from 'react';
import { confirmDepartmentName } from '@/components/admin/confirm-department-name';
import { useAccount } from '@/hooks/session/account';
import { failureCode } from '@/services/api/api-error';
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
  const finishJoining = useFinishJoining();
  const { timeLeft, noteLock } = usePinLock();
  const [offer, setOffer] = useState<InviteOffer | null>(null);

  async function redeem({
    code,
    departmentName,
  }: RequestOf<'redeemInvite'>['body']): Promise<void> {
    if (!(await confirmDepartmentName(departmentName, offer?.departmentNames))) return;
    try {
      finishJoining(await api.call('redeemInvite', { body: { code, departmentName } }));
    } catch (error) {
      if (failureCode(error) === 'invite_not_recognised') setOffer(null);
      if (failureCode(error) !== 'department_name_required') noteLock(error);
      setOffer(await api.call('checkInvite', { body: { code } }).catch(noteLock));
    }
  }

  return { offer, redeem, backToCode: () => setOffer(null), lockedFor: timeLeft };
}
