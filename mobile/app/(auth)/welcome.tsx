import { useState, type ReactElement } from 'react';
import { FirstVisit } from '@/components/sign-up/first-visit';
import { SignInForm } from '@/components/sign-up/sign-in-form';
import { usePreferences } from '@/stores/preferences';

export default function WelcomeScreen(): ReactElement {
  const [showsForm, setShowsForm] = useState(() => usePreferences.getState().hasSignedIn);
  return showsForm ? <SignInForm /> : <FirstVisit onSignIn={() => setShowsForm(true)} />;
}
