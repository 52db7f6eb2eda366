import { memoField } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Caption,
  Card,
  CopyButton,
  NothingHere,
  ScrollScreen,
  Text,
  TextButton,
} from '@/components/ui';
import { useNotSaved } from '@/hooks/records/records';
import { useAccount } from '@/hooks/session/account';
import { useWatched } from '@/hooks/session/watched';
import { useWords } from '@/hooks/ui/dates';
import { codeMessage, problemMessage } from '@/hooks/ui/error-text';
import { openStudent } from '@/lib/navigation';
import { flashMessage } from '@/lib/toast';
import type { ShownRoster } from '@/services/records/read/rosters';
import {
  idOf,
  type QueuedWrite,
  type RecordTarget,
  type RecordWrite,
} from '@/services/records/write/record-write';
import { succeeds } from '@/services/session/storage';
import { confirmDestructive } from '@/stores/dialog';
import { chooseDepartment } from '@/stores/preferences';

interface UnsavedCardProps {
  write: RecordWrite;
  reason: string;
  /** The way to get it saved after all. */
  remedy: { label: string; onPress: () => void };
  onDiscard: () => unknown;
}

function UnsavedCard({ write, reason, remedy, onDiscard }: UnsavedCardProps): ReactElement {
  const { t, day } = useWords();
  const text = write.field === 'memo' ? write.value : t(`records.attendance.${write.value}`);
  const label = t('sync.notSaved.discard');

  async function discard(): Promise<void> {
    const title = t('sync.notSaved.discardTitle');
    if (await confirmDestructive(title, t('sync.notSaved.discardHint'), label)) onDiscard();
  }

  return (
    <Card className="gap-1 px-4 pb-1 pt-4">
      <Text variant="strong">{`${write.studentName} · ${day(write.weekKey)}`}</Text>
      <Caption tone="danger">{reason}</Caption>
      <Text selectable>{text || t('sync.notSaved.emptiedMemo')}</Text>
      <View className="flex-row flex-wrap justify-end">
        <CopyButton text={text} />
        <TextButton {...remedy} />
        <TextButton tone="danger" label={label} onPress={discard} />
      </View>
    </Card>
  );
}

function RefusedCard({ refused }: { refused: QueuedWrite }): ReactElement {
  const { t } = useTranslation();
  const { outbox, sender } = useAccount();
  const { id, write, refusal = '' } = refused;
  const isMovedTo = ({ weekKey, classId, students }: ShownRoster): boolean =>
    weekKey === write.weekKey &&
    classId !== write.classId &&
    students.some((student) => student.id === write.studentId);
  const className = useWatched(['answers'], ({ store }) =>
    store.rosters.all().find(isMovedTo),
  )?.className;
  const reasonFor = (code: string): string =>
    code === 'read_only' && className ? t('sync.notSaved.moved', { className }) : codeMessage(code);

  async function retry(): Promise<void> {
    await succeeds(outbox.retry(id).then(() => sender.sendEverything()));
    const code = outbox.refusals().find((entry) => entry.id === id)?.refusal;
    if (code) flashMessage('error', t('sync.notSaved.refusedAgain', { reason: reasonFor(code) }));
  }

  return (
    <UnsavedCard
      write={write}
      reason={reasonFor(refusal)}
      remedy={{ label: t('sync.notSaved.retry'), onPress: retry }}
      onDiscard={() => outbox.remove([refused])}
    />
  );
}

function openWeek(target: RecordTarget): void {
  chooseDepartment(target.departmentId);
  openStudent(target.studentId, target);
}

export default function NotSavedScreen(): ReactElement {
  const { t } = useTranslation();
  const { drafts } = useAccount();
  const { refused, unsendable } = useNotSaved();
  return (
    <ScrollScreen title={t('sync.notSaved.title')}>
      {unsendable.map((write) => (
        <UnsavedCard
          key={idOf(write)}
          write={write}
          reason={problemMessage(memoField.safeParse(write.value).error?.issues[0]?.message ?? '')}
          remedy={{ label: t('sync.notSaved.edit'), onPress: () => openWeek(write) }}
          onDiscard={() => drafts.discard(write)}
        />
      ))}
      {refused.map((entry) => (
        <RefusedCard key={entry.id} refused={entry} />
      ))}
      {refused.length + unsendable.length === 0 && (
        <NothingHere icon="circleCheck" title={t('sync.notSaved.empty')} />
      )}
    </ScrollScreen>
  );
}
