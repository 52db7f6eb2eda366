import {
  FIELD_PROBLEMS,
  LIMITS,
  tidyCode,
  type JoinOffer,
  type Membership,
} from '@ministry-records/core';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/session/account';
import { failureMessage, problemMessage } from '@/hooks/ui/error-text';
import { feelSuccess } from '@/lib/haptics';
import { flashMessage } from '@/lib/toast';
import { failureCode, type FailureCode } from '@/services/api/api-error';
import { useSignUpSteps } from '@/stores/sign-up';
import type { PinChurch } from './churches';
import { useFinishJoining } from './finish-joining';
import { usePinLock } from './pin-lock';
import { useSubmission } from './submission';

/** After any other failure the PIN stays in the boxes, to be sent again. */
const VERDICTS: FailureCode[] = ['pin_locked', 'pin_not_recognised', 'department_archived'];

export interface PinEntry {
  digits: string;
  busy: boolean;
  problem: string | null;
  lockedFor: string | null;
  /** Goes up with each wrong PIN. */
  refusals: number;
  /** Takes the field's whole new text, from a key of ours, a keyboard or a paste. */
  change: (text: string) => void;
  /** Present when the PIN got no verdict, and so is still in the boxes. */
  retry: (() => void) | undefined;
}

/** A whole PIN pasted after a few digits replaces them, and typing after a whole PIN starts anew. */
function digitsMeant(text: string, before: string): string {
  const digits = tidyCode(text).replace(/\D/g, '');
  const added = digits.startsWith(before) ? digits.slice(before.length) : '';
  const startsAnew = added && [added.length, before.length].includes(LIMITS.pinDigits);
  return startsAnew ? added : digits;
}

export function usePinEntry({ church, invitationKey, reread }: PinChurch): PinEntry {
  const { t } = useTranslation();
  const account = useAccount();
  const navigation = useNavigation();
  const finishJoining = useFinishJoining();
  const { timeLeft, noteLock } = usePinLock();
  const prompt = useSignUpSteps((steps) => steps.prompt);
  const [digits, setDigits] = useState('');
  const [problem, setProblem] = useState<string | null>(null);
  const [refusals, setRefusals] = useState(0);

  /** Asks the server before believing it, since she may have been removed a moment ago. */
  async function membershipIn(departmentId: string): Promise<Membership | undefined> {
    const find = (): Membership | undefined =>
      account.me
        .getCurrentResult()
        .data?.memberships.find((held) => held.departmentId === departmentId);
    if (find()) await account.rereadMe();
    return find();
  }

  async function showOffer(pin: string, offer: JoinOffer): Promise<void> {
    const held = await membershipIn(offer.department.id);
    setDigits('');
    // She may have gone back, or on to the invite code, while the server was answering.
    if (!navigation.isFocused()) return;
    if (held) {
      if (held.status === 'active')
        flashMessage('success', t('signUp.pin.alreadyIn', { name: held.departmentName }));
      return finishJoining(held);
    }
    feelSuccess();
    useSignUpSteps.setState({ verified: { pin, invitationKey, offer }, prompt: null });
    router.push('/pick');
  }

  const { submit, busy } = useSubmission(
    async (pin: string) => {
      setProblem(null);
      const body = { pin, churchId: church?.id, invitationKey };
      await showOffer(pin, await account.api.call('verifyPin', { body }).catch(noteLock));
    },
    (error) => {
      const code = failureCode(error);
      if (code === 'church_required') reread();
      if (code !== 'pin_locked') setProblem(failureMessage(error));
      if (!VERDICTS.includes(code)) return;
      setDigits('');
      setRefusals((count) => count + 1);
    },
  );

  const promptedProblem = prompt && 'problem' in prompt ? prompt.problem : null;
  const isWhole = digits.length === LIMITS.pinDigits;
  const isChecking = busy || (isWhole && !problem);

  function change(text: string): void {
    if (isChecking || timeLeft) return;
    const meant = digitsMeant(text, digits);
    if (meant === digits) return;
    if (promptedProblem) useSignUpSteps.setState({ prompt: null });
    const isTooLong = meant.length > LIMITS.pinDigits;
    setDigits(isTooLong ? '' : meant);
    setProblem(isTooLong ? problemMessage(FIELD_PROBLEMS.pin) : null);
    if (meant.length === LIMITS.pinDigits) submit(meant);
  }

  return {
    digits,
    busy: isChecking,
    problem: problem ?? promptedProblem,
    lockedFor: timeLeft,
    refusals,
    change,
    retry: isWhole && !isChecking ? () => submit(digits) : undefined,
  };
}
