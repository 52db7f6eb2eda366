import type { MemoText } from '@ministry-records/core';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { CopyButton } from '@/components/sync/copy-button';
import { Button } from '@/components/ui/button';
import { RetryNotice } from '@/components/ui/load-state';
import { Text } from '@/components/ui/text';
import { useMayTakeDown, useMemoVersions } from '@/hooks/records/memo-versions';
import { useAccount } from '@/hooks/session/account';
import { useWords } from '@/hooks/ui/dates';
import { toastFailure } from '@/hooks/ui/error-text';
import { personName } from '@/lib/person-name';
import type { RecordTarget } from '@/services/records/write/record-write';
import { confirmDestructive } from '@/stores/dialog';

interface MemoVersionsProps {
  target: RecordTarget;
  /** Missing for someone who may only read. */
  onPutBack?: (text: string) => void;
}

/** The texts that this memo had before, which she wrote or replaced. A minister sees them all. */
export function MemoVersions({ target, onPutBack }: MemoVersionsProps): ReactElement {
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
          <Text capped variant="small" tone="quiet" className="px-3">
            {`${personName(t, version.authorName)} · ${moment(version.writtenAt)}`}
          </Text>
          <Text selectable className="px-3">
            {version.memo}
          </Text>
          <View className="flex-row flex-wrap justify-end">
            {mayDelete(version) && (
              <Button
                capped
                variant="plain"
                tone="danger"
                label={deleteLabel}
                onPress={() => askToDelete(version)}
              />
            )}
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
      {query.error ? (
        <RetryNotice query={query} />
      ) : query.data ? (
        <Text variant="small" tone="quiet">
          {t(versions.length > 0 ? 'student.versions.hint' : 'student.versions.none')}
        </Text>
      ) : (
        <ActivityIndicator aria-label={t('common.loading')} />
      )}
    </View>
  );
}
