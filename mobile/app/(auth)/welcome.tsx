import type { ReactElement } from 'react';
import { FirstVisit } from '@/components/sign-up/first-visit';
import { SignInForm } from '@/components/sign-up/sign-in-form';
import { usePreferences } from '@/stores/preferences';
import { useSignUpSteps } from '@/stores/sign-up';

export default function WelcomeScreen(): ReactElement {
  const hasAccount = usePreferences((preferences) => preferences.hasSignedIn);
  const wantsForm = useSignUpSteps((steps) => steps.wantsToSignIn);
  return hasAccount || wantsForm ? <SignInForm /> : <FirstVisit />;
}
