import type { Membership } from '@ministry-records/core';
import { useQuery } from '@tanstack/react-query';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountLinks, InviteCodeLink } from '@/components/sign-up/account-links';
import { Frame } from '@/components/sign-up/frame';
import { LostMemberships } from '@/components/sign-up/lost-memberships';
import { FailureNotice, Text, TextButton } from '@/components/ui';
import { MembershipContext, useAccount, useMe } from '@/hooks/session/account';
import { useFinishJoining } from '@/hooks/sign-up/finish-joining';
import { toastFailure } from '@/hooks/ui/error-text';
import { leaveScreen } from '@/lib/navigation';
import { confirmDestructive } from '@/stores/dialog';

const ASK_EVERY_MS = 4000;

/** Follows a request to its end: approved, declined or withdrawn. */
function PendingJoin({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { id, churchName, departmentName, className } = membership;
  const account = useAccount();
  const { error } = useQuery({ ...account.me.options, refetchInterval: ASK_EVERY_MS });
  const label = t('signUp.waiting.withdraw');
  useFinishJoining();

  async function withdraw(): Promise<void> {
    const title = t('signUp.waiting.withdrawTitle', { name: departmentName });
    if (!(await confirmDestructive(title, t('signUp.waiting.withdrawHint'), label))) return;
    const request = { params: { id }, query: { only: 'pending' } } as const;
    await account.api.call('endMembership', request).catch(toastFailure);
    await account.rereadMe();
  }

  return (
    <>
      <View className="rounded-input bg-brand-soft p-4">
        <Text variant="heading">{[departmentName, className].filter(Boolean).join(' · ')}</Text>
        <Text tone="quiet">{churchName}</Text>
      </View>
      <Text>{t('signUp.waiting.hint')}</Text>
      <FailureNotice error={error} />
      <TextButton tone="brand" label={label} onPress={withdraw} />
    </>
  );
}

export default function WaitingScreen(): ReactElement {
  const { t } = useTranslation();
  const isMember = useContext(MembershipContext) !== null;
  const pending = useMe().memberships.filter(({ status }) => status === 'pending');
  return (
    <Frame
      emblem="hourglass"
      title={t('signUp.waiting.title')}
      subtitle={t('signUp.waiting.subtitle')}
      onBack={isMember ? leaveScreen : undefined}
      corner={!isMember && <AccountLinks />}
      links={<InviteCodeLink />}
    >
      {!isMember && <LostMemberships />}
      {pending.map((membership) => (
        <PendingJoin key={membership.id} membership={membership} />
      ))}
    </Frame>
  );
}
