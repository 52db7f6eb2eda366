import { useContext, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountLinks, InviteCodeLink } from '@/components/sign-up/account-links';
import { ChurchList } from '@/components/sign-up/church-list';
import { Frame } from '@/components/sign-up/frame';
import { LostMemberships } from '@/components/sign-up/lost-memberships';
import { PinPad } from '@/components/sign-up/pin-pad';
import { Button } from '@/components/ui/button';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { MembershipContext } from '@/hooks/session/account';
import { usePinChurch } from '@/hooks/sign-up/churches';
import { leaveScreen } from '@/lib/navigation';
import { useSignUpSteps } from '@/stores/sign-up';

export default function PinScreen(): ReactElement {
  const { t } = useTranslation();
  const isMember = useContext(MembershipContext) !== null;
  const place = usePinChurch();
  const prompt = useSignUpSteps((steps) => steps.prompt);
  useEffect(() => () => useSignUpSteps.setState({ prompt: null }), []);

  const subtitle =
    prompt && 'departmentName' in prompt
      ? t('signUp.pin.subtitleFor', { name: prompt.departmentName })
      : t('signUp.pin.subtitle');
  const isChoosing = place.step === 'choose';
  return (
    <Frame
      key={place.step}
      step={2}
      title={t(isChoosing ? 'signUp.church.title' : 'signUp.pin.title')}
      subtitle={isChoosing ? t('signUp.church.subtitle') : subtitle}
      onBack={isMember ? leaveScreen : undefined}
      corner={!isMember && <AccountLinks />}
      links={<InviteCodeLink />}
    >
      {!isMember && <LostMemberships />}
      {place.step === 'loading' && <LoadState query={{ error: null, refetch: place.reread }} />}
      {place.step === 'noChurch' && (
        <>
          <Notice text={t('signUp.church.none')} />
          <Button tone="brand" label={t('common.retry')} onPress={place.reread} />
        </>
      )}
      {isChoosing && <ChurchList />}
      {place.step === 'enter' && <PinPad place={place} />}
    </Frame>
  );
}
