import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice, Notice } from '@/components/ui/notice';
import { failureCode } from '@/services/api/api-error';
import { useConnection } from '@/stores/connection';

/** Why a form that is not queued cannot be sent now, or was not. */
export function SendProblem({ error }: { error: unknown }): ReactElement {
  const { t } = useTranslation();
  const online = useConnection((connection) => connection.online);
  const code = error ? failureCode(error) : undefined;
  if (!online && error) return <Notice tone="danger" icon={WifiOff} text={t('forms.notQueued')} />;
  if (!online) return <Notice tone="absent" icon={WifiOff} text={t('errors.offline')} />;
  if (code === 'offline') return <Notice tone="danger" text={t('forms.unconfirmed')} />;
  if (code === 'id_taken') return <Notice tone="danger" text={t('forms.earlierArrived')} />;
  return <FailureNotice error={error} />;
}
