import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform } from 'react-native';
import { leaveScreen } from '@/lib/navigation';
import { holdBrowserExits } from '@/lib/web/browser-exits';
import { ask } from '@/stores/dialog';

/**
 * Asks before the screen closes over unsaved input. Returns the way out once it has been saved.
 * A form that has a draft on disk gives `discardDraft`, and may then be left with the draft kept.
 */
export function useLeaveGuard(
  hasUnsaved: boolean,
  discardDraft?: () => void,
): (navigate?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSaved = useRef(false);

  function askHowToLeave(): Promise<string | null> {
    const discard = { answer: 'discard', label: t('forms.leave'), destructive: true };
    return ask(
      discardDraft
        ? {
            title: t('forms.unsentTitle'),
            message: t('forms.unsentHint'),

            choices: [{ answer: 'keep', label: t('forms.keepDraft') }, discard],
          }
        : { title: t('forms.leaveTitle'), message: t('forms.leaveHint'), choices: [discard] },
    );
  }

  usePreventRemove(hasUnsaved, async ({ data }) => {
    Keyboard.dismiss();
    const answer = isSaved.current ? 'keep' : await askHowToLeave();
    if (answer === 'discard') discardDraft?.();
    // An action meant for an outer stack is dropped there if it names this screen as its source.
    if (answer) navigation.dispatch({ source: undefined, ...data.action });
  });

  useEffect(() => {
    if (!hasUnsaved || Platform.OS !== 'web') return;
    return holdBrowserExits(navigation.isFocused, leaveScreen);
  }, [hasUnsaved, navigation]);

  return (navigate = leaveScreen) => {
    isSaved.current = true;
    navigate();
  };
}
