import type { Membership } from '@ministry-records/core';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccountLinks, InviteCodeLink } from '@/components/sign-up/account-links';
import { Frame } from '@/components/sign-up/frame';
import { LostMemberships } from '@/components/sign-up/lost-memberships';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { MembershipContext, useMe } from '@/hooks/session/account';
import { useApproval } from '@/hooks/sign-up/approval';
import { leaveScreen } from '@/lib/navigation';

function PendingJoin({ membership }: { membership: Membership }): ReactElement {
  const { t } = useTranslation();
  const { churchName, departmentName, className } = membership;
  const { withdraw, busy, error } = useApproval(membership);
  return (
    <>
      <View className="rounded-input bg-brand-soft p-4">
        <Text variant="heading">{[departmentName, className].filter(Boolean).join(' · ')}</Text>
        <Text tone="quiet">{churchName}</Text>
      </View>
      <Text>{t('signUp.waiting.hint')}</Text>
      <FailureNotice error={error} />
      <Button
        variant="plain"
        tone="brand"
        label={t('signUp.waiting.withdraw')}
        busy={busy}
        onPress={withdraw}
      />
    </>
  );
}

export default function WaitingScreen(): ReactElement {
  const { t } = useTranslation();
  const isMember = useContext(MembershipContext) !== null;
  const pending = useMe().memberships.filter(({ status }) => status === 'pending');
  return (
    <Frame
      emblem={Hourglass}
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
