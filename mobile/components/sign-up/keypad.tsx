import Delete from 'lucide-react-native/icons/delete';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { PinEntry } from '@/hooks/sign-up/pin-entry';
import { feelTap } from '@/lib/haptics';

const ROWS = ['123', '456', '789'];
const TALL_PHONE = 760;

export function Keypad({ entry }: { entry: PinEntry }): ReactElement {
  const { digits, lockedFor, change, retry } = entry;
  const { t } = useTranslation();
  const size = useWindowDimensions().height < TALL_PHONE ? 'min-h-12' : 'min-h-16';

  function key(label: string, face: ReactNode, onPress: () => void): ReactElement {
    return (
      <Pressable
        key={label}
        role="button"
        aria-label={label}
        disabled={lockedFor !== null}
        onPress={() => {
          feelTap();
          onPress();
        }}
        className={`${size} flex-1 items-center justify-center rounded-card bg-well active:bg-brand-soft ${lockedFor ? 'opacity-40' : 'opacity-100'}`}
      >
        {face}
      </Pressable>
    );
  }

  const digitKey = (digit: string): ReactElement =>
    key(digit, <Text variant="title">{digit}</Text>, () => change(digits + digit));

  const retryFace = (
    <Text variant="label" tone="brand" className="max-w-full text-center">
      {t('common.retry')}
    </Text>
  );

  return (
    <View className="gap-2">
      {ROWS.map((row) => (
        <View key={row} className="flex-row gap-2">
          {row.split('').map(digitKey)}
        </View>
      ))}
      <View className="flex-row gap-2">
        {retry ? key(t('common.retry'), retryFace, retry) : <View className="flex-1" />}
        {digitKey('0')}
        {key(t('signUp.pin.delete'), <Icon as={Delete} size={26} />, () =>
          change(digits.slice(0, -1)),
        )}
      </View>
    </View>
  );
}
