import { useTranslation } from 'react-i18next';
import { toastFailure } from '@/hooks/ui/error-text';
import { ask } from '@/stores/dialog';
import { session } from '@/stores/session';
import { useAccount } from './account';

/** Asks first what to do with unsent writes, if there are any. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { work } = useAccount();
  return async () => {
    const count = work.count();
    if (count === 0) return session.signOut('keep').catch(toastFailure);
    const answer = await ask({
      title: t('common.signOut.unsent', { count }),
      message: t('common.signOut.unsentHint'),
      choices: [
        { answer: 'keep', label: t('common.signOut.keep') },
        { answer: 'discard', label: t('common.signOut.discard'), destructive: true },
      ],
    });
    if (answer) await session.signOut(answer).catch(toastFailure);
  };
}
