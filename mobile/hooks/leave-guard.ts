import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { holdBrowserExits } from '@/lib/browser-exits';
import { goBack } from '@/lib/navigation';
import { confirmDestructive } from '@/stores/dialog';

/** Asks before the screen closes over unsaved input. Returns the way out once it has been saved. */
export function useLeaveGuard(hasUnsaved: boolean): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsaved, async ({ data }) => {
    Keyboard.dismiss();
    const mayLeave =
      isSaved.current ||
      (await confirmDestructive(t('forms.leaveTitle'), t('forms.leaveHint'), t('forms.leave')));
    // An action meant for an outer stack is dropped there if it names this screen as its source.
    if (mayLeave) navigation.dispatch({ source: undefined, ...data.action });
  });

  useEffect(() => {
    if (!hasUnsaved || Platform.OS !== 'web') return;
    return holdBrowserExits(navigation.isFocused, goBack);
  }, [hasUnsaved, navigation]);

  return (navigate = goBack) => {
    isSaved.current = true;
    navigate();
  };
}
