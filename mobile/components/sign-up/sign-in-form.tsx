import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@ministry-records/core';
import { router } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Notice, TextButton } from '@/components/ui';
import { useLocale } from '@/hooks/session/language';
import { signIn } from '@/hooks/sign-up/credentials';
import { useFormSubmission } from '@/hooks/sign-up/submission';
import { session } from '@/stores/session';
import { useSignUpSteps } from '@/stores/sign-up';
import { AccountField } from './account-field';
import { MainAction } from './main-action';
import { WelcomeFrame } from './welcome-frame';

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { endedBy } = useStore(session.state);
  const email = useSignUpSteps((steps) => steps.email);
  const locale = useLocale();
  const form = useForm({
    resolver: zodResolver(endpoints.signIn.body),
    values: { email, password: '' },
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
          <TextButton
            tone="brand"
            label={t('signUp.welcome.forgot')}
            onPress={() => open('/reset-password')}
          />
          <TextButton
            tone="brand"
            label={t('signUp.create.title')}
            onPress={() => open('/create-account')}
          />
        </View>
      }
    >
      {endedBy && <Notice text={t(`signUp.welcome.${endedBy}`)} />}
      <AccountField form={form} name="email" kind="email" next="password" />
      <AccountField form={form} name="password" kind="password" next={submission.submit} />
    </WelcomeFrame>
  );
}
