import { shownName } from '@ministry-records/core';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { rememberChurch, type PinChurch } from '@/hooks/sign-up/churches';
import { usePinEntry, type PinEntry } from '@/hooks/sign-up/pin-entry';
import { useAnnouncement } from '@/hooks/ui/announce';
import { feelTap } from '@/lib/haptics';
import { LockCountdown } from './main-action';
import { PinBoxes } from './pin-boxes';

const ROWS = ['123', '456', '789'];
const TALL_PHONE = 760;

function Keypad({ entry }: { entry: PinEntry }): ReactElement {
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
        {key(t('signUp.pin.delete'), <Icon as="delete" size={26} />, () =>
          change(digits.slice(0, -1)),
        )}
      </View>
    </View>
  );
}

const CHURCH_ROW = 'flex-row items-center justify-center gap-2';

function ChurchLine({ name, canChange }: { name: string; canChange: boolean }): ReactElement {
  const { t } = useTranslation();
  const label = (
    <>
      <Icon as="church" tone="brand" size={20} />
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

type VerdictProps = { entry: PinEntry };

function Verdict({ entry: { lockedFor, problem, busy } }: VerdictProps): ReactElement | null {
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
