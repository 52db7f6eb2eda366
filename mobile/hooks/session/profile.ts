import type { LostMembership, Me, RequestOf } from '@ministry-records/core';
import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUnsentCount } from '@/hooks/records/outbox';
import { leaveScreen } from '@/lib/navigation';
import { flashMessage } from '@/lib/toast';
import { ME_KEY } from '@/services/cache/cache-keys';
import type { Account } from '@/services/session/account';
import { succeeds } from '@/services/session/storage';
import { confirmDestructive } from '@/stores/dialog';
import { session } from '@/stores/session';
import { useAccount, useMe } from './account';
import type { Change } from './mutations';

/** Shows a change to `me` without waiting to read it again. */
export async function amendMe({ queries }: Account, change: (me: Me) => Me): Promise<void> {
  // A read that began before the change would put the old values back.
  await queries.cancelQueries({ queryKey: ME_KEY });
  queries.setQueryData<Me>(ME_KEY, (me) => me && change(me));
}

export function useUpdateProfile(): Change<RequestOf<'updateMe'>['body']> {
  const account = useAccount();
  return useMutation({
    mutationFn: async (body) => {
      const updated = await account.api.call('updateMe', { body });
      await amendMe(account, () => updated);
    },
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
    await amendMe(account, (me) => ({ ...me, email: body.email ?? me.email }));
    flashMessage('success', doneMessage);
    if (navigation.isFocused()) leaveScreen();
  };
}

export function useEraseAccount(): (body: RequestOf<'eraseAccount'>['body']) => Promise<void> {
  const { t } = useTranslation();
  const { api } = useAccount();
  const unsent = useUnsentCount();
  return async (body) => {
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
    amendMe(account, (me) => ({
      ...me,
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
