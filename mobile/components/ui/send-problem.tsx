import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { codeMessage } from '@/hooks/ui/error-text';
import { failureCode, type FailureCode } from '@/services/api/api-error';
import { useConnection } from '@/stores/connection';
import { Notice } from './notice';

/** Why a form that is not queued cannot be sent now, or was not. */
export function SendProblem({ error }: { error: unknown }): ReactElement | null {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  if (!error)
    return online ? null : (
      <Notice capped tone="absent" icon={WifiOff} text={t('errors.offline')} />
    );
  const code = failureCode(error);
  const explanations: Partial<Record<FailureCode, string>> = {
    offline: t(online ? 'forms.unconfirmed' : 'forms.notQueued'),
    id_taken: t('forms.earlierArrived'),
  };
  return <Notice capped tone="danger" text={explanations[code] ?? codeMessage(code)} />;
}
