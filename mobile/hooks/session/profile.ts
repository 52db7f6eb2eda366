import type { LostMembership, RequestOf } from '@ministry-records/core';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toastFailure } from '@/hooks/ui/error-text';
import { leaveScreen } from '@/lib/navigation';
import { flashMessage } from '@/lib/toast';
import { succeeds } from '@/services/session/storage';
import { ask, confirmDestructive } from '@/stores/dialog';
import { session } from '@/stores/session';
import { useAccount, useMe, useMembership } from './account';
import { useChange, useRead, type Change, type Read } from './requests';

export function useUpdateProfile(): Change<RequestOf<'updateMe'>['body']> {
  const account = useAccount();
  return useChange(async (body) => {
    const updated = await account.api.call('updateMe', { body });
    await account.amendMe(() => updated);
  });
}

/** Closes the screen once the server has the change. */
export function useChangeCredentials(
  doneMessage: string,
): (body: RequestOf<'changeCredentials'>['body']) => Promise<void> {
  const account = useAccount();
  const navigation = useNavigation();
  return async (body) => {
    await account.api.replaceTokens((call) => call('changeCredentials', { body }));
    await account.amendMe((me) => ({ email: body.email ?? me.email }));
    flashMessage('success', doneMessage);
    if (navigation.isFocused()) leaveScreen();
  };
}

export function useEraseAccount(): (body: RequestOf<'eraseAccount'>['body']) => Promise<void> {
  const { t } = useTranslation();
  const { api, work } = useAccount();
  return async (body) => {
    const unsent = work.count();
    const consequences = [
      t('settings.erase.goes'),
      ...(unsent > 0 ? [t('settings.unsentLost', { count: unsent })] : []),
      t('settings.erase.backups'),
    ].join('\n\n');
    const label = t('settings.erase.confirm');
    if (!(await confirmDestructive(t('settings.erase.question'), consequences, label))) return;
    await api.call('eraseAccount', { body });
    await session.signOut('discard');
    flashMessage('success', t('settings.erase.done'));
  };
}

export function useLostMemberships(): { lost: LostMembership[]; dismiss: (id: string) => void } {
  const account = useAccount();
  const { lostMemberships: lost } = useMe();
  const hide = (id: string): Promise<void> =>
    account.amendMe((me) => ({
      lostMemberships: me.lostMemberships.filter((each) => each.id !== id),
    }));
  return {
    lost,
    // With no connection it is hidden for now, and shown once more later.
    dismiss: (id) => {
      void hide(id);
      void succeeds(
        account.api.call('dismissLostMembership', { params: { id } }).then(() => hide(id)),
      );
    },
  };
}

/** Her first record ends the choice, and no topic says so. */
export const useOwnClassChoices = (): Read<'listClassChoices'> =>
  useRead(
    'listClassChoices',
    { params: { id: useMembership().id } },
    { topic: 'rosters', staleTime: 0 },
  );

export function useChangeOwnClass(): Change<string | null> {
  const account = useAccount();
  const params = { id: useMembership().id };
  return useChange(async (classId) => {
    // She has no right to write in the old class once she has left it.
    await account.sender.sendEverything();
    await account.showMembership(
      await account.api.call('approveMembership', { params, body: { classId } }),
    );
  });
}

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
