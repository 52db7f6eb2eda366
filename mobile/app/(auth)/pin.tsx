import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountLinks, InviteCodeLink, PhoneAppLink } from '@/components/sign-up/account-links';
import { ChurchList } from '@/components/sign-up/church-list';
import { Frame } from '@/components/sign-up/frame';
import { LostMemberships } from '@/components/sign-up/lost-memberships';
import { PinPad } from '@/components/sign-up/pin-pad';
import { Button, LoadState, Notice } from '@/components/ui';
import { useMe, useStartScreen } from '@/hooks/session/account';
import { rememberChurch, usePinChurch } from '@/hooks/sign-up/churches';
import { useSignUpSteps } from '@/stores/sign-up';

export default function PinScreen(): ReactElement {
  const { t } = useTranslation();
  const start = useStartScreen();
  const isMember = useMe().memberships.length > 0;
  const lookup = usePinChurch();
  const prompt = useSignUpSteps((steps) => steps.prompt);
  useEffect(() => () => useSignUpSteps.setState({ prompt: null }), []);

  const name = prompt && 'departmentName' in prompt ? prompt.departmentName : lookup.invited?.name;
  const subtitle = name ? t('signUp.pin.subtitleFor', { name }) : t('signUp.pin.subtitle');
  const isChoosing = lookup.step === 'choose';
  return (
    <Frame
      key={lookup.step}
      step={2}
      title={t(isChoosing ? 'signUp.church.title' : 'signUp.pin.title')}
      subtitle={isChoosing ? t('signUp.church.subtitle') : subtitle}
      onBack={
        isMember ? () => (router.canGoBack() ? router.back() : router.replace(start)) : undefined
      }
      corner={!isMember && <AccountLinks />}
      links={
        <>
          <InviteCodeLink />
          <PhoneAppLink />
        </>
      }
    >
      {!isMember && <LostMemberships />}
      {lookup.step === 'loading' && <LoadState query={{ error: null, refetch: lookup.reread }} />}
      {lookup.step === 'noChurch' && (
        <>
          <Notice text={t('signUp.church.none')} />
          <Button tone="brand" label={t('common.retry')} onPress={lookup.reread} />
        </>
      )}
      {lookup.step === 'closed' && (
        <>
          <Notice text={t('signUp.church.closed')} />
          <Button
            tone="brand"
            label={t('signUp.church.title')}
            onPress={() => rememberChurch(null)}
          />
        </>
      )}
      {isChoosing && <ChurchList />}
      {lookup.step === 'enter' && <PinPad lookup={lookup} />}
    </Frame>
  );
}
