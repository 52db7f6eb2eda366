import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

/** A timer and not an alert, so that a screen reader does not call out every second. */
export function LockCountdown({ time }: { time: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="timer" className="flex-row items-center justify-center gap-1.5">
      <Icon as={Lock} tone="danger" size={18} />
      <Text
        variant="label"
        tone="danger"
        className="shrink"
        style={{ fontVariant: ['tabular-nums'] }}
      >
        {t('signUp.pin.locked', { time })}
      </Text>
    </View>
  );
}
