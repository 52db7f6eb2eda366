import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@ministry-records/core';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FIELD_HINTS, thenNext, thenSend } from '@/components/sign-up/field-hints';
import { Frame } from '@/components/sign-up/frame';
import { MainAction } from '@/components/sign-up/main-action';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { FormField } from '@/components/ui/text-field';
import { chooseLocale, useLocale } from '@/hooks/language';
import { signIn } from '@/hooks/sign-up/credentials';
import { useFormSubmission } from '@/hooks/sign-up/submission';
import { session } from '@/stores/session';
import { useSignUpSteps } from '@/stores/sign-up';

export default function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const otherLocale = useLocale() === 'ko' ? 'en' : 'ko';
  const form = useForm({
    resolver: zodResolver(endpoints.signIn.body),
    defaultValues: { email: '', password: '' },
  });
  const submission = useFormSubmission(form, signIn, { wrong_credentials: 'password' });

  function open(path: '/create-account' | '/reset-password'): void {
    useSignUpSteps.setState({ email: form.getValues('email') });
    router.navigate(path);
  }

  return (
    <Frame
      emblem={NotebookPen}
      title={t('common.appName')}
      subtitle={t('signUp.welcome.tagline')}
      action={<MainAction label={t('signUp.welcome.signIn')} {...submission} />}
      links={
        <View className="gap-1">
          <Button
            variant="outline"
            tone="brand"
            label={t('signUp.create.title')}
            onPress={() => open('/create-account')}
            className="min-h-14"
          />
          <View className="flex-row flex-wrap justify-center">
            <Button
              variant="plain"
              tone="brand"
              label={t('signUp.welcome.forgot')}
              onPress={() => open('/reset-password')}
              className="max-w-full"
            />
            <Button
              variant="plain"
              tone="brand"
              label={t('signUp.welcome.otherLanguage')}
              onPress={() => {
                form.clearErrors();
                chooseLocale(otherLocale);
              }}
            />
          </View>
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
    </Frame>
  );
}
