import { shownName } from '@ministry-records/core';
import Church from 'lucide-react-native/icons/church';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { rememberChurch, type PinChurch } from '@/hooks/sign-up/churches';
import { usePinEntry, type PinEntry } from '@/hooks/sign-up/pin-entry';
import { useAnnouncement } from '@/hooks/ui/announce';
import { Keypad } from './keypad';
import { LockCountdown } from './lock-countdown';
import { PinBoxes } from './pin-boxes';

const CHURCH_ROW = 'flex-row items-center justify-center gap-2';

function ChurchLine({ name, canChange }: { name: string; canChange: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = (
    <>
      <Icon as={Church} tone="brand" size={20} />
      <Text variant="strong" className="min-w-0 shrink">
        {name}
      </Text>
    </>
  );
  if (!canChange) return <View className={CHURCH_ROW}>{label}</View>;
  return (
    <Pressable
      role="button"
      aria-label={t('signUp.church.changeLabel', { name })}
      onPress={() => rememberChurch(null)}
      className={`${CHURCH_ROW} -my-2.5 min-h-11 active:opacity-70`}
    >
      {label}
      <Text variant="label" tone="brand" className="underline">
        {t('signUp.church.change')}
      </Text>
    </Pressable>
  );
}

function Verdict({
  entry: { lockedFor, problem, busy },
}: {
  entry: PinEntry;
}): ReactElement | null {
  const { t } = useTranslation();
  useAnnouncement(busy ? t('signUp.pin.checking') : null);
  if (lockedFor) return <LockCountdown time={lockedFor} />;
  if (busy) {
    return (
      <Text role="status" tone="quiet" className="text-center">
        {t('signUp.pin.checking')}
      </Text>
    );
  }
  return problem ? (
    <Text role="alert" variant="strong" tone="danger" className="text-center">
      {problem}
    </Text>
  ) : null;
}

export function PinPad({ lookup }: { lookup: PinChurch }): ReactElement {
  const entry = usePinEntry(lookup);
  return (
    <>
      {!!lookup.church?.name && (
        <ChurchLine name={shownName(lookup.church)} canChange={lookup.canChange} />
      )}
      <View>
        <PinBoxes entry={entry} />
        <View className="min-h-10 justify-center py-2">
          <Verdict entry={entry} />
        </View>
        <Keypad entry={entry} />
      </View>
    </>
  );
}
