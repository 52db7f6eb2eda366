import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { TextButton } from '@/components/ui';
import { useSignOut } from '@/hooks/session/profile';
import { useLinkedChurch } from '@/hooks/sign-up/churches';
import { joinPath } from '@/lib/links';
import { usePinMemory } from '@/stores/sign-up';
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
  return <TextButton tone="brand" label={t('signUp.pin.haveInvite')} href="/invite" />;
}

/** In a browser, hands her link to the phone app, where the operator says that there is one. */
export function PhoneAppLink(): ReactElement | null {
  const { t } = useTranslation();
  const link = usePinMemory((memory) => memory.link);
  if (!useLinkedChurch().data?.hasPhoneApp || !link || Platform.OS !== 'web') return null;
  return (
    <TextButton
      tone="brand"
      label={t('install.openInApp')}
      onPress={() => Linking.openURL(`ministry-records:/${joinPath(link)}`)}
    />
  );
}
