import type { MemoVersion } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { CopyButton } from '@/components/sync/copy-button';
import { Button } from '@/components/ui/button';
import { FailureNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { useMemoVersions } from '@/hooks/records/memo-editor';
import { useDateWords } from '@/hooks/ui/dates';
import { personName } from '@/lib/person-name';
import type { RecordPlace } from '@/services/records/write/record-write';
import { confirmDestructive } from '@/stores/dialog';

interface MemoVersionsProps {
  place: RecordPlace;
  /** Missing for someone who may only read. */
  onPutBack?: (text: string) => void;
}

/** The texts that this memo had before, which only their authors and the ministers can see. */
export function MemoVersions({ place, onPutBack }: MemoVersionsProps): ReactElement {
  const { t } = useTranslation();
  const { moment } = useDateWords();
  const { versions, error, refetch, remove } = useMemoVersions(place);
  const deleteLabel = t('student.versions.delete');

  async function askToDelete({ id, memo }: MemoVersion): Promise<void> {
    if (await confirmDestructive(t('student.versions.deleteTitle'), memo, deleteLabel))
      remove.mutate(id);
  }

  return (
    <View className="gap-2">
      {versions?.map((version) => (
        <View key={version.id} testID="memo-version" className="rounded-input bg-ground pt-2.5">
          <Text capped variant="small" tone="quiet" className="px-3">
            {`${personName(t, version.authorName)} · ${moment(version.writtenAt)}`}
          </Text>
          <Text selectable className="px-3">
            {version.memo}
          </Text>
          <View className="flex-row flex-wrap justify-between">
            <Button
              capped
              variant="plain"
              tone="danger"
              label={deleteLabel}
              onPress={() => askToDelete(version)}
            />
            {onPutBack ? (
              <Button
                capped
                variant="plain"
                label={t('student.versions.putBack')}
                onPress={() => onPutBack(version.memo)}
              />
            ) : (
              <CopyButton text={version.memo} />
            )}
          </View>
        </View>
      ))}
      {error ? (
        <>
          <FailureNotice error={error} />
          <Button variant="plain" label={t('common.retry')} onPress={refetch} />
        </>
      ) : versions ? (
        <Text variant="small" tone="quiet">
          {t(versions.length > 0 ? 'student.versions.hint' : 'student.versions.none')}
        </Text>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} />
      )}
    </View>
  );
}
