import { hasText } from '@ministry-records/core';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useRecord } from '@/hooks/records/records';
import { personName } from '@/lib/person-name';
import type { RecordPlace } from '@/services/records/write/record-write';

interface MemoBylineProps {
  place: RecordPlace;
  showsVersions: boolean;
  onShowVersions: (shown: boolean) => void;
}

/** Who wrote the memo, and the way to its earlier versions. Empty until there has been a memo. */
export const MemoByline = memo(function MemoByline({
  place,
  showsVersions,
  onShowVersions,
}: MemoBylineProps): ReactElement {
  const { t } = useTranslation();
  const record = useRecord(place.studentId, place.weekKey);
  const name = personName(t, record.memoAuthorName);
  return (
    <View className="min-h-11 max-w-full flex-row flex-wrap items-center gap-x-3">
      {record.memoAuthorName !== null && (
        <>
          <Pressable
            role="button"
            aria-expanded={showsVersions}
            onPress={() => onShowVersions(!showsVersions)}
            className="min-h-11 justify-center active:opacity-60"
          >
            <Text capped variant="label" tone="action">
              {t('student.versions.title')}
            </Text>
          </Pressable>
          <Text capped testID="memo-author" variant="small" tone="quiet" className="max-w-full">
            {t(hasText(record.memo) ? 'student.writtenBy' : 'student.emptiedBy', {
              name,
            })}
          </Text>
        </>
      )}
    </View>
  );
});
