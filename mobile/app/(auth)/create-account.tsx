import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@ministry-records/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccountField } from '@/components/sign-up/account-field';
import { Frame } from '@/components/sign-up/frame';
import { MainAction } from '@/components/sign-up/main-action';
import { Button } from '@/components/ui';
import { useLocale } from '@/hooks/session/language';
import { createAccount, typablePasswordField } from '@/hooks/sign-up/credentials';
import { useFormSubmission } from '@/hooks/sign-up/submission';
import { useSignUpSteps } from '@/stores/sign-up';

const fields = endpoints.register.body.extend({ password: typablePasswordField });

export default function CreateAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const email = useSignUpSteps((steps) => steps.email);

  const form = useForm({
    resolver: zodResolver(fields),
    defaultValues: { displayName: '', email, password: '' },
  });
  const submission = useFormSubmission(form, (typed) => createAccount({ ...typed, locale }), {
    email_taken: 'email',
  });

  function signInInstead(): void {
    useSignUpSteps.setState({ email: form.getValues('email'), wantsToSignIn: true });
    router.dismissTo('/welcome');
  }

  return (
    <Frame
      step={1}
      title={t('signUp.create.title')}
      subtitle={t('signUp.create.subtitle')}
      onBack={() => router.dismissTo('/welcome')}
      action={<MainAction label={t('signUp.create.title')} {...submission} />}
    >
      <AccountField form={form} name="displayName" kind="name" next="email" />
      <AccountField form={form} name="email" kind="email" next="password" />
      {form.formState.errors.email?.type === 'email_taken' && (
        <Button
          variant="outline"
          tone="brand"
          label={t('signUp.welcome.signIn')}
          onPress={signInInstead}
        />
      )}
      <AccountField
        form={form}
        name="password"
        kind="newPassword"
        next={submission.submit}
        label={t('signUp.fields.password')}
      />
    </Frame>
  );
}
