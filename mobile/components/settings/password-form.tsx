import type { ReactElement, ReactNode } from 'react';
import { FailureOrCountdown } from '@/components/sign-up/main-action';
import { Screen, ScrollBody, SubmitBar } from '@/components/ui';
import type { Submission } from '@/hooks/sign-up/submission';

interface PasswordFormProps {
  title: string;
  action: string;
  tone?: 'danger';
  submission: Submission<void>;
  children: ReactNode;
}

/** A screen for a change to the account that she proves with her password. */
export function PasswordForm(props: PasswordFormProps): ReactElement {
  const { title, action, tone, submission, children } = props;
  const footer = (
    <SubmitBar label={action} tone={tone} busy={submission.busy} onPress={submission.submit}>
      <FailureOrCountdown error={submission.error} />
    </SubmitBar>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
