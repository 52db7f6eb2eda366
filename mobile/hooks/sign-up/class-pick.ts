import type { JoinOffer, Membership } from '@ministry-records/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useAccount } from '@/hooks/session/account';
import { failureMessage } from '@/hooks/ui/error-text';
import { ApiError, failureCode, type FailureCode } from '@/services/api/api-error';
import type { Account } from '@/services/session/account';
import { usePinMemory, useSignUpSteps, type PinPrompt, type VerifiedPin } from '@/stores/sign-up';
import { useFinishJoining } from './finish-joining';
import { usePinLock } from './pin-lock';
import { useSubmission } from './submission';

const NEEDS_PIN_AGAIN: FailureCode[] = ['pin_changed', 'ticket_invalid', 'no_access'];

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
async function join(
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

interface ClassPick {
  classes: JoinOffer['classes'];
  /** Null is "No class yet", and undefined is no choice so far. */
  classId: string | null | undefined;
  choose: (classId: string | null) => void;
  confirm: () => void;
  busy: boolean;
  error: unknown;
}

export function useClassPick(verified: VerifiedPin): ClassPick {
  const account = useAccount();
  const finishJoining = useFinishJoining();
  const { noteLock } = usePinLock();
  const [classes, setClasses] = useState(verified.offer.classes);
  const [chosenId, setChosenId] = useState<string | null>();
  const classId = classes.length === 0 ? null : chosenId;

  const { submit, busy, error, forgetError } = useSubmission(
    async (id: string | null) => finishJoining(await join(account, verified, id).catch(noteLock)),
    (failure) => {
      const code = failureCode(failure);
      if (code === 'pin_locked') returnToPin();
      if (NEEDS_PIN_AGAIN.includes(code)) returnToPin({ problem: failureMessage(failure) });
      if (code !== 'class_archived') return;
      setClasses(classes.filter(({ id }) => id !== classId));
      setChosenId(undefined);
    },
  );

  return {
    classes,
    classId,
    choose: (id) => {
      if (busy) return;
      forgetError();
      setChosenId(id);
    },
    confirm: () => classId !== undefined && submit(classId),
    busy,
    error,
  };
}
