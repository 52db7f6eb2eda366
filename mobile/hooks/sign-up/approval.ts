import type { Membership } from '@ministry-records/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/hooks/session/account';
import { toastFailure } from '@/hooks/ui/error-text';
import { confirmDestructive } from '@/stores/dialog';
import { useFinishJoining } from './finish-joining';
import { useSubmission } from './submission';

const ASK_EVERY_MS = 4000;

interface Approval {
  withdraw: () => Promise<void>;
  busy: boolean;
  /** Why the server cannot be asked just now. */
  error: unknown;
}

/** Follows a pending join to its end: approved, declined or withdrawn. */
export function useApproval({ id, departmentName }: Membership): Approval {
  const { t } = useTranslation();
  const account = useAccount();
  const { error } = useQuery({ ...account.me.options, refetchInterval: ASK_EVERY_MS });
  useFinishJoining();

  const { submit, busy } = useSubmission<undefined>(async () => {
    await account.api.call('endMembership', { params: { id }, query: { only: 'pending' } });
    await account.rereadMe();
  }, toastFailure);

  return {
    withdraw: async () => {
      const title = t('signUp.waiting.withdrawTitle', { name: departmentName });
      const hint = t('signUp.waiting.withdrawHint');
      if (await confirmDestructive(title, hint, t('signUp.waiting.withdraw'))) submit(undefined);
    },
    busy,
    error,
  };
}
