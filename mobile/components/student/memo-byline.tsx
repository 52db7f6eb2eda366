import { hasText, type MemoText } from '@ministry-records/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, View } from 'react-native';
import { Caption, CopyButton, RetryNotice, Text, TextButton } from '@/components/ui';
import { useMayTakeDown, useMemoVersions } from '@/hooks/records/memo-versions';
import { useRecord } from '@/hooks/records/records';
import { useAccount } from '@/hooks/session/account';
import { useWords } from '@/hooks/ui/dates';
import { toastFailure } from '@/hooks/ui/error-text';
import { personName, writerNames } from '@/lib/person-name';
import type { RecordTarget } from '@/services/records/write/record-write';
import { confirmDestructive } from '@/stores/dialog';

interface MemoVersionsProps {
  target: RecordTarget;
  /** Missing for someone who may only read. */
  onPutBack?: (text: string) => void;
}

/** The texts that this memo had before, which she wrote or replaced. A minister sees them all. */
function MemoVersions({ target, onPutBack }: MemoVersionsProps): ReactElement {
  const { t, moment } = useWords();
  const { sync } = useAccount();
  const { versions, query } = useMemoVersions(target);
  const mayDelete = useMayTakeDown();
  const deleteLabel = t('student.versions.delete');

  async function askToDelete(text: MemoText): Promise<void> {
    if (await confirmDestructive(t('student.versions.deleteTitle'), text.memo, deleteLabel))
      await sync.deleteText(target, text).catch(toastFailure).finally(query.refetch);
  }

  return (
    <View className="gap-2 pb-3">
      {versions.map((version) => (
        <View key={version.id} testID="memo-version" className="rounded-input bg-ground pt-2.5">
          <Caption
            capped
            className="px-3"
          >{`${personName(t, version.authorName)} · ${moment(version.writtenAt)}`}</Caption>
          <Text selectable className="px-3">
            {version.memo}
          </Text>
          <View className="flex-row flex-wrap justify-end">
            {mayDelete(version) && (
              <TextButton
                capped

                tone="danger"
                label={deleteLabel}
                onPress={() => askToDelete(version)}
              />
            )}
            {onPutBack ? (
              <TextButton
                capped

                label={t('student.versions.putBack')}
                onPress={() => onPutBack(version.memo)}
              />
            ) : (
              <CopyButton text={version.memo} />
            )}
          </View>
        </View>
      ))}
      {query.error ? (
        <RetryNotice query={query} />
      ) : query.data ? (
        <Caption>
          {t(versions.length > 0 ? 'student.versions.hint' : 'student.versions.none')}
        </Caption>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} />
      )}
    </View>
  );
}

/** Who wrote the memo, and the way to its earlier versions. Empty until there has been a memo. */
export const MemoByline = memo(function MemoByline(props: MemoVersionsProps): ReactElement | null {
  const { target, onPutBack } = props;
  const { t } = useTranslation();
  const [showsVersions, setShowsVersions] = useState(false);
  const record = useRecord(target.studentId, target.weekKey);
  const name = writerNames(t, record);
  if (record.memoAuthorName === null) return null;
  const putBack = (text: string): void => {
    onPutBack?.(text);
    setShowsVersions(false);
  };
  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Caption capped testID="memo-author" className="max-w-full">
          {t(hasText(record.memo) ? 'student.writtenBy' : 'student.emptiedBy', { name })}
        </Caption>
        <Pressable
          role="button"
          aria-expanded={showsVersions}
          onPress={() => setShowsVersions(!showsVersions)}
          className="min-h-11 justify-center active:opacity-60"
        >
          <Text capped variant="label" tone="action">
            {t('student.versions.title')}
          </Text>
        </Pressable>
      </View>
      {showsVersions && <MemoVersions target={target} onPutBack={onPutBack && putBack} />}
    </>
  );
});
