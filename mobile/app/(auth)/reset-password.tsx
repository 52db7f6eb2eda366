import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@ministry-records/core';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountField } from '@/components/sign-up/account-field';
import { Frame } from '@/components/sign-up/frame';
import { MainAction } from '@/components/sign-up/main-action';
import { useStartScreen } from '@/hooks/session/account';
import { resetPassword, typablePasswordField } from '@/hooks/sign-up/credentials';
import { useFormSubmission } from '@/hooks/sign-up/submission';
import { useSignUpSteps } from '@/stores/sign-up';

const fields = endpoints.resetPassword.body.extend({ password: typablePasswordField });

export default function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useSignUpSteps((steps) => steps.email);
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { email, code: '', password: '' },
  });

  const start = useStartScreen();
  // It is open to someone who is signed in too, so no guard closes it.
  const [isDone, setDone] = useState(false);
  useEffect(() => {
    if (isDone) router.dismissTo(start);
  }, [isDone, start]);
  const submission = useFormSubmission(
    form,
    (body) => resetPassword(body).then(() => setDone(true)),
    { reset_code_invalid: 'code' },
  );
  return (
    <Frame
      title={t('signUp.reset.title')}
      subtitle={t('signUp.reset.subtitle')}
      onBack={() => router.dismissTo(start)}
      action={<MainAction label={t('signUp.reset.action')} {...submission} />}
    >
      <AccountField form={form} name="email" kind="email" next="code" />
      <AccountField form={form} name="code" kind="resetCode" next="password" />
      <AccountField form={form} name="password" kind="newPassword" next={submission.submit} />
    </Frame>
  );
}
