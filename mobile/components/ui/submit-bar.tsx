import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { codeMessage } from '@/hooks/ui/error-text';
import { failureCode, type FailureCode } from '@/services/api/api-error';
import { useConnection } from '@/stores/connection';
import { Button } from './button';
import { Notice } from './notice';

/** Why a form that is not queued cannot be sent now, or was not. */
export function SendProblem({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  if (!error)
    return online ? null : (
      <Notice capped tone="absent" icon="wifiOff" text={t('errors.offline')} />
    );
  const code = failureCode(error);
  const explanations: Partial<Record<FailureCode, string>> = {
    offline: t(online ? 'forms.unconfirmed' : 'forms.notQueued'),
    id_taken: t('forms.earlierArrived'),
  };
  return <Notice capped tone="danger" text={explanations[code] ?? codeMessage(code)} />;
}

interface SubmitBarProps extends ComponentProps<typeof Button> {
  /** The request that the button makes. */
  change?: { error: unknown; isPending: boolean };
  children?: ReactNode;
}

/** A form's footer, which keeps its button and its failure in sight above the keyboard. */
export function SubmitBar({ change, children, ...button }: SubmitBarProps): ReactElement {
  return (
    <View className="gap-2 px-4 py-3">
      {change && <SendProblem error={change.error} />}
      {children}
      <Button capped busy={change?.isPending} {...button} />
    </View>
  );
}
