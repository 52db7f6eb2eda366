import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useClassMovedTo } from '@/hooks/records/outbox';
import { useAccount } from '@/hooks/session/account';
import { codeMessage } from '@/hooks/ui/error-text';
import { flashMessage } from '@/lib/toast';
import type { QueuedWrite } from '@/services/records/write/record-write';
import { succeeds } from '@/services/session/storage';
import { DiscardButton, UnsavedCard } from './unsaved-card';

export function RefusedCard({ refused }: { refused: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const { outbox, sender } = useAccount();
  const { id, write, refusal = '' } = refused;
  const className = useClassMovedTo(write);
  const reasonFor = (code: string): string =>
    code === 'read_only' && className ? t('sync.notSaved.moved', { className }) : codeMessage(code);

  async function retry(): Promise<void> {
    await succeeds(outbox.retry(id).then(() => sender.sendEverything()));
    const code = outbox.refusals().find((entry) => entry.id === id)?.refusal;
    if (code) flashMessage('error', t('sync.notSaved.refusedAgain', { reason: reasonFor(code) }));
  }

  return (
    <UnsavedCard
      target={write}
      text={write.field === 'memo' ? write.value : t(`records.attendance.${write.value}`)}
      reason={reasonFor(refusal)}
    >
      <Button variant="plain" label={t('sync.notSaved.retry')} onPress={retry} />
      <DiscardButton onDiscard={() => outbox.remove([refused])} />
    </UnsavedCard>
  );
}
