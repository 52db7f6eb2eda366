import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, type InviteOffer, type RequestOf } from '@ministry-records/core';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountField } from '@/components/sign-up/account-field';
import { Frame } from '@/components/sign-up/frame';
import { LockCountdown, MainAction } from '@/components/sign-up/main-action';
import { Notice } from '@/components/ui';
import { useAccount, useMe, useStartScreen } from '@/hooks/session/account';
import { useFinishJoining } from '@/hooks/sign-up/finish-joining';
import { usePinLock } from '@/hooks/sign-up/pin-lock';
import { useFormSubmission } from '@/hooks/sign-up/submission';
import { flashMessage } from '@/lib/toast';
import { failureCode } from '@/services/api/api-error';
import { confirmDepartmentName } from '@/stores/confirm-department-name';

export default function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const start = useStartScreen();
  const { api } = useAccount();
  const { memberships } = useMe();
  const finishJoining = useFinishJoining();
  const { timeLeft: lockedFor, noteLock } = usePinLock();
  // Set once a right code has turned out to start a department.
  const [offer, setOffer] = useState<InviteOffer | null>(null);
  const form = useForm({
    resolver: zodResolver(endpoints.redeemInvite.body),
    defaultValues: { code: '' },
  });
  const submission = useFormSubmission(form, redeem, { invite_not_recognised: 'code' });
  useEffect(() => form.setValue('departmentName', offer ? '' : undefined), [form, offer]);

  async function redeem(body: RequestOf<'redeemInvite'>['body']): Promise<void> {
    if (!(await confirmDepartmentName(body.departmentName, offer?.departmentNames))) return;
    try {
      const held = await api.call('redeemInvite', { body });
      if (memberships.some(({ id, role }) => id === held.id && role === 'minister'))
        flashMessage('success', t('signUp.invite.alreadyMinister'));
      finishJoining(held);
    } catch (error) {
      if (failureCode(error) === 'invite_not_recognised') setOffer(null);
      if (failureCode(error) !== 'department_name_required') noteLock(error);
      setOffer(await api.call('checkInvite', { body }).catch(noteLock));
    }
  }

  function stepBack(): void {
    if (offer) setOffer(null);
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
