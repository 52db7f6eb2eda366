import type { ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/notice';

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
      <FailureNotice error={error} />
      <Button tone="brand" label={label} onPress={submit} busy={busy} disabled={disabled} />
    </>
  );
}
