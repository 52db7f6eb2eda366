import { hasText } from '@ministry-records/core';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useRecord } from '@/hooks/records/records';
import { writerNames } from '@/lib/person-name';
import type { RecordTarget } from '@/services/records/write/record-write';
import { MemoVersions } from './memo-versions';

interface MemoBylineProps {
  target: RecordTarget;
  /** Missing for someone who may only read. */
  onPutBack?: (text: string) => void;
}

/** Who wrote the memo, and the way to its earlier versions. Empty until there has been a memo. */
export const MemoByline = memo(function MemoByline({
  target,
  onPutBack,
}: MemoBylineProps): ReactElement | null {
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
        <Text capped testID="memo-author" variant="small" tone="quiet" className="max-w-full">
          {t(hasText(record.memo) ? 'student.writtenBy' : 'student.emptiedBy', { name })}
        </Text>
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
