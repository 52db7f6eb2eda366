import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SignInForm } from '@/components/sign-up/sign-in-form';
import { WelcomeFrame } from '@/components/sign-up/welcome-frame';
import { Button, Text, TextButton } from '@/components/ui';
import { usePreferences } from '@/stores/preferences';
import { useSignUpSteps } from '@/stores/sign-up';

const STEPS = ['account', 'pin', 'class'] as const;

/** It has no fields, since a newcomer would fill them in and be told that her password is wrong. */
function FirstVisit(): ReactElement {
  const { t } = useTranslation();
  return (
    <WelcomeFrame
      action={
        <Button capped tone="brand" label={t('signUp.create.title')} href="/create-account" />
      }
      links={
        <View className="flex-row flex-wrap items-center justify-center">
          <Text tone="quiet" className="max-w-full text-center">
            {t('signUp.welcome.haveAccount')}
          </Text>
          <TextButton
            tone="brand"
            label={t('signUp.welcome.signIn')}
            onPress={() => useSignUpSteps.setState({ wantsToSignIn: true })}
          />
        </View>
      }
    >
      <View role="list" className="gap-3 pb-2 pt-1">
        {STEPS.map((step, index) => (
          <View key={step} role="listitem" className="flex-row items-center gap-3">
            <View className="h-9 w-9 items-center justify-center rounded-full bg-brand-soft">
              <Text capped variant="strong" tone="brand">
                {index + 1}
              </Text>
            </View>
            <Text className="min-w-0 flex-1">{t(`signUp.welcome.steps.${step}`)}</Text>
          </View>
        ))}
      </View>
    </WelcomeFrame>
  );
}

export default function WelcomeScreen(): ReactElement {
  const hasAccount = usePreferences((preferences) => preferences.hasSignedIn);
  const wantsForm = useSignUpSteps((steps) => steps.wantsToSignIn);
  return hasAccount || wantsForm ? <SignInForm /> : <FirstVisit />;
}
