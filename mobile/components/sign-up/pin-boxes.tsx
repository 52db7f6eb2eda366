import { LIMITS } from '@ministry-records/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { Shake, Text } from '@/components/ui';
import { useLostMemberships } from '@/hooks/session/profile';
import type { PinEntry } from '@/hooks/sign-up/pin-entry';
import { catchStrayKeys } from '@/lib/web/stray-keys';

const BOXES = Array.from({ length: LIMITS.pinDigits }, (_, index) => index);

export function PinBoxes({ entry }: { entry: PinEntry }): ReactElement {
  const { digits, problem, lockedFor, refusals, change } = entry;
  const { t } = useTranslation();

  const field = useRef<TextInput>(null);
  // Taking the focus would scroll a notice above the boxes out of sight.
  const hasNotice = useLostMemberships().lost.length > 0;
  useFocusEffect(
    useCallback(() => {
      const focusField = (): void => field.current?.focus();
      if (!hasNotice) focusField();
      return Platform.OS === 'web' ? catchStrayKeys(focusField) : undefined;
    }, [hasNotice]),
  );

  function borderAt(index: number): string {
    if (lockedFor) return 'border border-line';
    if (problem && !digits) return 'border border-danger';
    return index === digits.length ? 'border-2 border-brand' : 'border border-outline';
  }

  return (
    <View className="self-center">
      <Shake value={refusals}>
        <View aria-hidden testID="pin-boxes" className="flex-row gap-2.5">
          {BOXES.map((index) => (
            <View
              key={index}
              className={`min-h-15 w-14 items-center justify-center rounded-card ${borderAt(index)}`}
            >
              <Text variant="title">{digits[index] ?? ' '}</Text>
            </View>
          ))}
        </View>
      </Shake>
      {/* Unseen over the boxes, for a hardware keyboard, Paste and screen readers. iOS sends no
          touches to a view that is wholly transparent. */}
      <TextInput
        ref={field}
        aria-label={t('signUp.pin.field')}
        value={digits}
        onChangeText={change}
        inputMode="none"
        autoComplete="off"
        autoCorrect={false}
        className="absolute inset-0 text-base text-transparent opacity-[0.02] web:outline-none"
      />
    </View>
  );
}
