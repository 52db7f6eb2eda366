import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ClassPicker } from '@/components/sign-up/class-picker';
import { returnToPin } from '@/hooks/sign-up/class-pick';
import { useSignUpSteps } from '@/stores/sign-up';

export default function PickScreen(): ReactElement | null {
  // This screen takes the PIN and the ticket, so they are gone once it closes.
  const [admission] = useState(() => useSignUpSteps.getState().admission);
  useEffect(() => useSignUpSteps.setState({ admission: null }), []);
  useFocusEffect(
    useCallback(() => {
      if (!admission) returnToPin();
    }, [admission]),
  );
  return admission && <ClassPicker admission={admission} />;
}
