import { memoField } from '@ministry-records/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefusedCard } from '@/components/sync/refused-card';
import { DiscardButton, UnsavedCard } from '@/components/sync/unsaved-card';
import { Button } from '@/components/ui/button';
import { NothingHere } from '@/components/ui/nothing-here';
import { ScrollScreen } from '@/components/ui/screen';
import { useRefusedWrites, useUnsendableDrafts } from '@/hooks/records/outbox';
import { useAccount } from '@/hooks/session/account';
import { problemMessage } from '@/hooks/ui/error-text';
import { openStudent } from '@/lib/navigation';
import { idOf, type RecordTarget } from '@/services/records/write/record-write';
import { chooseDepartment } from '@/stores/preferences';

function openWeek(target: RecordTarget): void {
  chooseDepartment(target.departmentId);
  openStudent(target.studentId, target);
}

export default function NotSavedScreen(): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const refused = useRefusedWrites();
  const unsendable = useUnsendableDrafts();

  return (
    <ScrollScreen title={t('sync.notSaved.title')}>
      {unsendable.map((write) => (
        <UnsavedCard
          key={idOf(write)}
          target={write}
          text={write.value}
          reason={problemMessage(memoField.safeParse(write.value).error?.issues[0]?.message ?? '')}
        >
          <Button variant="plain" label={t('sync.notSaved.edit')} onPress={() => openWeek(write)} />
          <DiscardButton onDiscard={() => drafts.discard(write)} />
        </UnsavedCard>
      ))}
      {refused.map((entry) => (
        <RefusedCard key={entry.id} refused={entry} />
      ))}

      {refused.length + unsendable.length === 0 && (
        <NothingHere icon={CircleCheck} title={t('sync.notSaved.empty')} />
      )}
    </ScrollScreen>
  );
}
