import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@ministry-records/core';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountField } from '@/components/sign-up/account-field';
import { Frame } from '@/components/sign-up/frame';
import { LockCountdown } from '@/components/sign-up/lock-countdown';
import { MainAction } from '@/components/sign-up/main-action';
import { Notice } from '@/components/ui/notice';
import { useStartScreen } from '@/hooks/session/account';
import { useInviteSteps } from '@/hooks/sign-up/invite';
import { useFormSubmission } from '@/hooks/sign-up/submission';

export default function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const start = useStartScreen();
  const { offer, redeem, backToCode, lockedFor } = useInviteSteps();
  const form = useForm({
    resolver: zodResolver(endpoints.redeemInvite.body),
    defaultValues: { code: '' },
  });
  const submission = useFormSubmission(form, redeem, { invite_not_recognised: 'code' });
  useEffect(() => form.setValue('departmentName', offer ? '' : undefined), [form, offer]);

  function stepBack(): void {
    if (offer) backToCode();
    else if (router.canGoBack()) router.back();
    else router.replace(start);
  }

  return (
    <Frame
      title={t(offer ? 'signUp.invite.nameTitle' : 'signUp.invite.title')}
      subtitle={
        offer
          ? t('signUp.invite.nameSubtitle', { name: offer.church.name })
          : t('signUp.invite.subtitle')
      }
      onBack={stepBack}
      action={
        <>
          {lockedFor && <LockCountdown time={lockedFor} />}
          <MainAction
            {...submission}
            label={t(offer ? 'signUp.invite.nameAction' : 'signUp.invite.action')}
            error={lockedFor ? null : submission.error}
            disabled={lockedFor !== null}
          />
        </>
      }
    >
      {offer && offer.departmentNames.length > 0 && (
        <Notice text={t('signUp.invite.existing', { names: offer.departmentNames.join(', ') })} />
      )}
      <AccountField
        key={offer ? 'name' : 'code'}
        form={form}
        name={offer ? 'departmentName' : 'code'}
        kind={offer ? 'departmentName' : 'inviteCode'}
        next={submission.submit}
        autoFocus
      />
    </Frame>
  );
}
