import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/notice';
import { lockEnd, useTimeLeft } from '@/hooks/sign-up/time-left';
import { LockCountdown } from './lock-countdown';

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
export function MainAction({
  label,
  submit,
  busy,
  error,
  disabled,
}: MainActionProps): ReactElement {
  return (
    <>
      <FailureOrCountdown error={error} />
      <Button capped tone="brand" label={label} onPress={submit} busy={busy} disabled={disabled} />
    </>
  );
}
