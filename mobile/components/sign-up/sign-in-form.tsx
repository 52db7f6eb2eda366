import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@ministry-records/core';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { FormField } from '@/components/ui/text-field';
import { useLocale } from '@/hooks/language';
import { signIn } from '@/hooks/sign-up/credentials';
import { useFormSubmission } from '@/hooks/sign-up/submission';
import { session } from '@/stores/session';
import { useSignUpSteps } from '@/stores/sign-up';
import { FIELD_HINTS, thenNext, thenSend } from './field-hints';
import { MainAction } from './main-action';
import { WelcomeFrame } from './welcome-frame';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const form = useForm({
    resolver: zodResolver(endpoints.signIn.body),
    defaultValues: { email: useSignUpSteps.getState().email, password: '' },
  });
  const submission = useFormSubmission(form, signIn, { wrong_credentials: 'password' });
  // A field's error is already in words, and so in the language before.
  useEffect(() => form.clearErrors(), [form, locale]);

  function open(path: '/create-account' | '/reset-password'): void {
    useSignUpSteps.setState({ email: form.getValues('email') });
    router.navigate(path);
  }

  return (
    <WelcomeFrame
      action={<MainAction label={t('signUp.welcome.signIn')} {...submission} />}
      links={
        <View className="flex-row flex-wrap justify-center">
          <Button variant="plain" tone="brand" label={t('signUp.welcome.forgot')} onPress={() => open('/reset-password')} className="max-w-full" />
          <Button variant="plain" tone="brand" label={t('signUp.create.title')} onPress={() => open('/create-account')} className="max-w-full" />
        </View>
      }
    >
      {session.expired && <Notice text={t('signUp.welcome.expired')} />}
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
        {...FIELD_HINTS.password}
        {...thenSend(submission.submit)}
      />
    </WelcomeFrame>
  );
}
