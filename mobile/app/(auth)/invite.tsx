import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@ministry-records/core';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FIELD_HINTS, thenSend } from '@/components/sign-up/field-hints';
import { Frame } from '@/components/sign-up/frame';
import { LockCountdown } from '@/components/sign-up/lock-countdown';
import { MainAction } from '@/components/sign-up/main-action';
import { FormField } from '@/components/ui/text-field';
import { useAccount } from '@/hooks/account';
import { useFinishJoining } from '@/hooks/sign-up/finish-joining';
import { usePinLock } from '@/hooks/sign-up/pin-lock';
import { useFormSubmission } from '@/hooks/sign-up/submission';
import { failureCode } from '@/services/api/api-error';

export default function InviteScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useAccount();
  const arrive = useFinishJoining();
  const { timeLeft, noteLock } = usePinLock();
  const [needsName, setNeedsName] = useState(false);
  const form = useForm({
    resolver: zodResolver(endpoints.redeemInvite.body),
    defaultValues: { code: '' },
  });
  const submission = useFormSubmission(
    form,
    (body) =>
      api.call('redeemInvite', { body }).then(arrive, (error: unknown) => {
        if (failureCode(error) !== 'department_name_required') noteLock(error);
        form.setValue('departmentName', '');
        setNeedsName(true);
      }),
    { invite_not_recognised: 'code' },
  );
  return (
    <Frame
      title={t(needsName ? 'signUp.invite.nameTitle' : 'signUp.invite.title')}
      subtitle={t(needsName ? 'signUp.invite.nameSubtitle' : 'signUp.invite.subtitle')}
      onBack={() => router.dismissTo('/pin')}
      action={
        <>
          {timeLeft && <LockCountdown time={timeLeft} />}
          <MainAction
            {...submission}
            label={t(needsName ? 'signUp.invite.nameAction' : 'signUp.invite.action')}
            error={failureCode(submission.error) === 'pin_locked' ? null : submission.error}
            disabled={timeLeft !== null}
          />
        </>
      }
    >
      <FormField
        control={form.control}
        name="code"
        label={t('signUp.fields.inviteCode')}
        hint={t('signUp.fields.codeHint')}
        autoFocus
        {...FIELD_HINTS.code}
        {...thenSend(submission.submit)}
      />
      {needsName && (
        <FormField
          control={form.control}
          name="departmentName"
          label={t('signUp.fields.departmentName')}
          hint={t('signUp.fields.departmentHint')}
          autoFocus
          {...thenSend(submission.submit)}
        />
      )}
    </Frame>
  );
}
