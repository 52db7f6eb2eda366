import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@ministry-records/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FIELD_HINTS, thenNext, thenSend } from '@/components/sign-up/field-hints';
import { Frame } from '@/components/sign-up/frame';
import { MainAction } from '@/components/sign-up/main-action';
import { FormField } from '@/components/ui/text-field';
import { usePasswordReset } from '@/hooks/sign-up/credentials';
import { typablePasswordField } from '@/hooks/sign-up/new-password';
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
  const { reset, mayHaveWorked } = usePasswordReset();
  const submission = useFormSubmission(
    form,
    reset,
    { reset_code_invalid: 'code' },
    { reset_code_invalid: () => (mayHaveWorked() ? t('signUp.reset.mayHaveWorked') : undefined) },
  );
  return (
    <Frame
      title={t('signUp.reset.title')}
      subtitle={t('signUp.reset.subtitle')}
      onBack={() => router.dismissTo('/welcome')}
      action={<MainAction label={t('signUp.reset.action')} {...submission} />}
    >
      <FormField
        control={form.control}
        name="email"
        label={t('signUp.fields.email')}
        {...FIELD_HINTS.email}
        {...thenNext(() => form.setFocus('code'))}
      />
      <FormField
        control={form.control}
        name="code"
        label={t('signUp.fields.resetCode')}
        hint={t('signUp.fields.codeHint')}
        {...FIELD_HINTS.code}
        {...thenNext(() => form.setFocus('password'))}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('signUp.fields.newPassword')}
        hint={t('signUp.fields.passwordHint')}
        {...FIELD_HINTS.newPassword}
        {...thenSend(submission.submit)}
      />
    </Frame>
  );
}
