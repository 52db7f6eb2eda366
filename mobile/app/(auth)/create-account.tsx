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
import { useLocale } from '@/hooks/language';
import { useCreateAccount } from '@/hooks/sign-up/credentials';
import { typablePasswordField } from '@/hooks/sign-up/new-password';
import { useFormSubmission } from '@/hooks/sign-up/submission';
import { useSignUpSteps } from '@/stores/sign-up';

const fields = endpoints.register.body.extend({ password: typablePasswordField });

export default function CreateAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const email = useSignUpSteps((steps) => steps.email);
  const createAccount = useCreateAccount();
  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { displayName: '', email, password: '' },
  });
  const submission = useFormSubmission(form, (typed) => createAccount({ ...typed, locale }), {
    email_taken: 'email',
  });
  return (
    <Frame
      step={1}
      title={t('signUp.create.title')}
      subtitle={t('signUp.create.subtitle')}
      onBack={() => router.dismissTo('/welcome')}
      action={<MainAction label={t('signUp.create.title')} {...submission} />}
    >
      <FormField
        control={form.control}
        name="displayName"
        label={t('signUp.fields.name')}
        hint={t('signUp.fields.nameHint')}
        {...FIELD_HINTS.name}
        {...thenNext(() => form.setFocus('email'))}
      />
      <FormField
        control={form.control}
        name="email"
        label={t('signUp.fields.email')}
        {...FIELD_HINTS.email}
        {...thenNext(() => form.setFocus('password'))}
      />
      <FormField
        control={form.control}
        name="password"
        label={t('signUp.fields.password')}
        hint={t('signUp.fields.passwordHint')}
        {...FIELD_HINTS.newPassword}
        {...thenSend(submission.submit)}
      />
    </Frame>
  );
}
