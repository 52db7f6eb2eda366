import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { useAccount } from '@/hooks/account';
import { codeMessage } from '@/hooks/messages';
import { useClassMovedTo } from '@/hooks/outbox';
import { flashMessage } from '@/lib/toast';
import type { QueuedWrite } from '@/services/records/record-write';
import { DiscardButton, UnsavedCard } from './unsaved-card';

export function RefusedCard({ refused }: { refused: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { id, write, refusal = '' } = refused;
  const className = useClassMovedTo(write);
  const reasonFor = (code: string): string =>
    code === 'read_only' && className ? t('sync.notSaved.moved', { className }) : codeMessage(code);

  async function retry(): Promise<void> {
    void outbox.retry(id);
    const code = await outbox.outcomeOf(id);
    if (code) flashMessage('error', t('sync.notSaved.refusedAgain', { reason: reasonFor(code) }));
  }

  return (
    <UnsavedCard
      place={write}
      text={write.field === 'memo' ? write.value : t(`records.attendance.${write.value}`)}
      reason={reasonFor(refusal)}
    >
      <Button variant="plain" label={t('sync.notSaved.retry')} onPress={retry} />
      <DiscardButton onDiscard={() => outbox.remove([refused])} />
    </UnsavedCard>
  );
}
