import type { Membership } from '@ministry-records/core';
import { router } from 'expo-router';
import { ApiError, failureCode } from '@/services/api/api-error';
import type { Account } from '@/services/session/account';
import { usePinMemory, useSignUpSteps, type PinPrompt, type VerifiedPin } from '@/stores/sign-up';

export function returnToPin(prompt: PinPrompt | null = null): void {
  useSignUpSteps.setState({ prompt });
  // With her link's key, no other department's PIN would be recognised.
  if (prompt && 'departmentName' in prompt)
    usePinMemory.setState(({ link }) => ({ link: link && { churchId: link.churchId } }));
  router.dismissTo('/pin');
}

async function renewTicket({ api }: Account, { offer, ...entered }: VerifiedPin): Promise<string> {
  const renewed = await api
    .call('verifyPin', { body: { ...entered, churchId: offer.church.id } })
    .catch((error: unknown) => {
      if (failureCode(error) !== 'pin_not_recognised') throw error;
    });
  if (renewed?.department.id !== offer.department.id) throw new ApiError('pin_changed');
  return renewed.joinTicket;
}

/** Someone who was called away for ten minutes need not type the PIN again. */
export async function joinClass(
  account: Account,
  verified: VerifiedPin,
  classId: string | null,
): Promise<Membership> {
  const send = (joinTicket: string): Promise<Membership> =>
    account.api.call('join', { body: { joinTicket, classId } });
  const joined = await send(verified.offer.joinTicket).catch(async (error: unknown) => {
    if (failureCode(error) !== 'ticket_expired') throw error;
    return send(await renewTicket(account, verified));
  });
  if (joined.classId === classId) return joined;
  // An earlier try, whose reply was lost, has joined her to the class that she chose then.
  return account.api.call('approveMembership', { params: { id: joined.id }, body: { classId } });
}
