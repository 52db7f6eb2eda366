import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ClassPicker } from '@/components/sign-up/class-picker';
import { returnToPin } from '@/hooks/sign-up/class-pick';
import { useSignUpSteps } from '@/stores/sign-up';

export default function PickScreen(): ReactElement | null {
  // This screen takes the PIN and the ticket, so they are gone once it closes.
  const [verified] = useState(() => useSignUpSteps.getState().verified);
  useEffect(() => useSignUpSteps.setState({ verified: null }), []);
  useFocusEffect(
    useCallback(() => {
      if (!verified) returnToPin();
    }, [verified]),
  );
  return verified && <ClassPicker verified={verified} />;
}
