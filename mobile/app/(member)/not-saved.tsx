import { memoField } from '@ministry-records/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { UnsavedCard } from '@/components/sync/unsaved-card';
import { NothingHere } from '@/components/ui/nothing-here';
import { Screen, ScrollBody } from '@/components/ui/screen';
import { useAccount } from '@/hooks/account';
import { codeMessage, problemMessage } from '@/hooks/messages';
import { useRefusedWrites, useUnsendableDrafts } from '@/hooks/outbox';
import { openStudent } from '@/lib/navigation';
import { idOf } from '@/services/records/record-write';

export default function NotSavedScreen(): ReactElement {
  const { t } = useTranslation();
  const { outbox, drafts } = useAccount();
  const refused = useRefusedWrites();
  const unsendable = useUnsendableDrafts();
  return (
    <Screen title={t('sync.notSaved.title')}>
      <ScrollBody>
        {unsendable.map((write) => (
          <UnsavedCard
            key={idOf(write)}
            write={write}
            reason={problemMessage(
              memoField.safeParse(write.value).error?.issues[0]?.message ?? '',
            )}
            remedy={{
              label: t('sync.notSaved.edit'),
              onPress: () => openStudent(write.studentId, write),
            }}
            onDiscard={() => drafts.discard(write)}
          />
        ))}
        {refused.map((entry) => (
          <UnsavedCard
            key={entry.id}
            write={entry.write}
            reason={codeMessage(entry.refusal ?? '')}
            remedy={{ label: t('sync.notSaved.retry'), onPress: () => void outbox.retry(entry) }}
            onDiscard={() => outbox.remove(entry)}
          />
        ))}
        {refused.length + unsendable.length === 0 && (
          <NothingHere icon={CircleCheck} title={t('sync.notSaved.empty')} />
        )}
      </ScrollBody>
    </Screen>
  );
}
