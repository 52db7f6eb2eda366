import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FailureNotice, Icon, Text } from '@/components/ui';
import { lockEnd, useTimeLeft } from '@/hooks/sign-up/pin-lock';

/** A timer and not an alert, so that a screen reader does not call out every second. */
export function LockCountdown({ time }: { time: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="timer" className="flex-row items-center justify-center gap-1.5">
      <Icon as="lock" tone="danger" size={18} />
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

/** Why the last try failed. A lock counts down, and then goes. */
export function FailureOrCountdown({ error }: { error: unknown }): ReactElement | null {
  const until = lockEnd(error);
  const timeLeft = useTimeLeft(until);
  if (!until) return <FailureNotice error={error} />;
  return timeLeft ? <LockCountdown time={timeLeft} /> : null;
}

interface MainActionProps {
  label: string;
  submit: () => void;
  busy: boolean;
  error: unknown;
  disabled?: boolean;
}

/** A step's main button, which is also its retry, under why the last try failed. */
export function MainAction(props: MainActionProps): ReactElement {
  const { label, submit, busy, error, disabled } = props;
  return (
    <>
      <FailureOrCountdown error={error} />
      <Button capped tone="brand" label={label} onPress={submit} busy={busy} disabled={disabled} />
    </>
  );
}
