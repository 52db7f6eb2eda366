import type { Membership } from '@ministry-records/core';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/account';
import { flashMessage } from '@/lib/toast';
import { confirmDestructive } from '@/stores/dialog';
import { useSignUpSteps } from '@/stores/sign-up';
import { useFinishJoining } from './finish-joining';
import { useSubmission } from './submission';

const ASK_EVERY_MS = 4000;

interface Approval {
  withdraw: () => Promise<void>;
  busy: boolean;
  error: unknown;
}

/** Follows a pending join to its end: approved, declined or withdrawn. */
export function useApproval({ id, departmentName }: Membership): Approval {
  const { t } = useTranslation();
  const account = useAccount();
  const polled = useQuery({ ...account.me.options, refetchInterval: ASK_EVERY_MS });
  const wasWithdrawn = useRef(false);
  useFinishJoining();

  // A subscription, because the guard closes this screen before it could render the news.
  useEffect(
    () =>
      account.me.subscribe(({ data }) => {
        if (!data || wasWithdrawn.current) return;
        if (data.memberships.some((held) => held.id === id)) return;
        const problem = t('signUp.waiting.declined');
        if (data.memberships.length > 0) flashMessage('error', problem);
        else useSignUpSteps.setState({ prompt: { problem } });
      }),
    [account, id, t],
  );

  const { submit, busy, error } = useSubmission<undefined>(async () => {
    wasWithdrawn.current = true;
    await account.api.call('endMembership', { params: { id } });
    await account.rereadMe();
  });

  return {
    withdraw: async () => {
      const title = t('signUp.waiting.withdrawTitle', { name: departmentName });
      const hint = t('signUp.waiting.withdrawHint');
      if (await confirmDestructive(title, hint, t('signUp.waiting.withdraw'))) submit(undefined);
    },
    busy,
    error: error ?? polled.error,
  };
}
