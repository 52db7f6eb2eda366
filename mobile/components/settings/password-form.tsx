import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { FailureOrCountdown } from '@/components/sign-up/main-action';
import { Button } from '@/components/ui/button';
import { Screen, ScrollBody } from '@/components/ui/screen';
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
    <View className="gap-2 px-4 py-3">
      <FailureOrCountdown error={submission.error} />
      <Button
        capped
        label={action}
        tone={tone}
        busy={submission.busy}
        onPress={submission.submit}
      />
    </View>
  );
  return (
    <Screen title={title} footer={footer}>
      <ScrollBody>{children}</ScrollBody>
    </Screen>
  );
}
