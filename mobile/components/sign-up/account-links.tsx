import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useSignOut } from '@/hooks/session/sign-out';
import { CornerLink } from './heading';

export function SignOutLink(): ReactElement {
  const { t } = useTranslation();
  return <CornerLink label={t('common.signOut.action')} onPress={useSignOut()} />;
}

/** For someone with no department, who has no Settings. */
export function AccountLinks(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <CornerLink label={t('settings.account')} onPress={() => router.navigate('/account')} />
      <SignOutLink />
    </>
  );
}

export function InviteCodeLink(): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      variant="plain"
      tone="brand"
      label={t('signUp.pin.haveInvite')}
      onPress={() => router.navigate('/invite')}
    />
  );
}
